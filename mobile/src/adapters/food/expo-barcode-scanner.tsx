import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { BarcodeCameraProps, BarcodeScanner } from '../../services/barcode-scanner';

// JAN is EAN-13 or EAN-8 with a Japanese prefix.
const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] };

function ExpoBarcodeCamera({ isTorchOn, onScan, onError }: BarcodeCameraProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
    />
  );
}

export function createExpoBarcodeScanner(): BarcodeScanner {
  return {
    checkPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
    requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
    BarcodeCamera: ExpoBarcodeCamera,
  };
}
