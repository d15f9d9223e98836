import { useEffect } from 'react';
import type { BarcodeCameraProps, BarcodeScanner } from '../../src/services/barcode-scanner';
import { createListenerSet } from './listener-set';

type CameraState = 'working' | 'denied' | 'broken';

export interface FakeBarcodeScanner extends BarcodeScanner {
  setCameraState: (state: CameraState) => void;
  /** The camera reads `text` once: now if it is open, or else when it next opens. */
  presentBarcode: (text: string) => void;
}

export function createFakeBarcodeScanner(): FakeBarcodeScanner {
  const { addListener, emitEvent } = createListenerSet();
  const unreadTexts: string[] = [];
  let cameraState: CameraState = 'working';
  const checkPermission = async (): Promise<boolean> => cameraState !== 'denied';

  function FakeBarcodeCamera({ onScan, onError }: BarcodeCameraProps): null {
    useEffect(() => {
      if (cameraState === 'broken') return onError();
      const readTexts = (): void => unreadTexts.splice(0).forEach((text) => onScan(text));
      readTexts();
      return addListener(readTexts);
    }, [onScan, onError]);
    return null;
  }

  return {
    checkPermission,
    requestPermission: checkPermission,
    BarcodeCamera: FakeBarcodeCamera,
    setCameraState(state) {
      cameraState = state;
    },
    presentBarcode(text) {
      unreadTexts.push(text);
      emitEvent();
    },
  };
}
