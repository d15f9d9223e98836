import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../../hooks/use-services';

type CameraStatus = 'requesting' | 'granted' | 'denied' | 'unavailable';

/** Asks for the camera once, and checks again whenever the user returns from the system settings. */
export function useCameraStatus(): { cameraStatus: CameraStatus; reportCameraError: () => void } {
  const { barcodeScanner, device } = useServices();
  const [cameraStatus, setCameraStatus] = useState<CameraStatus>('requesting');
  const reportCameraError = useCallback(() => setCameraStatus('unavailable'), []);

  useEffect(() => {
    function applyPermission(permission: Promise<boolean>): void {
      permission.then((isGranted) => setCameraStatus(isGranted ? 'granted' : 'denied'), reportCameraError);
    }

    applyPermission(barcodeScanner.requestPermission());
    return device.subscribeToForeground(() => applyPermission(barcodeScanner.checkPermission()));
  }, [barcodeScanner, device, reportCameraError]);

  return { cameraStatus, reportCameraError };
}
