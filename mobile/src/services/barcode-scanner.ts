import type { ComponentType } from 'react';

export interface BarcodeCameraProps {
  isTorchOn: boolean;
  /** Called repeatedly while a barcode is in view. */
  onScan: (text: string) => void;
  /** Called if the camera cannot start. */
  onError: () => void;
}

export interface BarcodeScanner {
  /** Resolves to true if the app may use the camera. Shows no prompt. */
  checkPermission: () => Promise<boolean>;
  /** Like `checkPermission`, after the system's prompt if it still offers one. */
  requestPermission: () => Promise<boolean>;
  /** The camera's picture. It fills its parent. */
  BarcodeCamera: ComponentType<BarcodeCameraProps>;
}
