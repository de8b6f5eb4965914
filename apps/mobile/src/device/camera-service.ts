import type { ComponentType } from 'react';
import type { PermissionService } from './permission-service.ts';

export interface QrScannerProps {
  isTorchOn: boolean;
  onScan: (text: string) => void;
  /** Called if the camera cannot start, because the phone has none or another app is using it. */
  onError: () => void;
}

export interface CameraService extends PermissionService {
  /** Fills its parent with the camera's view, and calls `onScan` repeatedly while a QR code is visible. */
  QrScanner: ComponentType<QrScannerProps>;
  /** Asks for a photo and returns the text of each QR code in it, or null if the user cancels. Needs no permission. */
  scanPhoto: () => Promise<string[] | null>;
}
