import type { ComponentType } from 'react';
import type { PermissionService } from './permission-service.ts';

export interface QrScannerProps {
  onScan: (text: string) => void;
}

export interface CameraService extends PermissionService {
  /** Fills its parent with the camera's view, and calls `onScan` repeatedly while a QR code is visible. */
  QrScanner: ComponentType<QrScannerProps>;
}
