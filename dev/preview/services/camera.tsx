import type { CameraService, QrScannerProps } from '@wallet/mobile/src/device/camera-service.ts';
import decodeQrCode from 'jsqr';
import type { CSSProperties, ReactNode } from 'react';
import { pickImage } from './images.ts';
import { createPermissionService } from './permissions.ts';

const SCANNER_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  border: 0,
  cursor: 'pointer',
  background: 'radial-gradient(#46506b, #161b29)',
};

/** Stands in for the camera: a click asks for an image of a QR code. */
function QrScanner({ onScan }: QrScannerProps): ReactNode {
  async function scanImage(): Promise<void> {
    const context = await pickImage();
    const image = context?.getImageData(0, 0, context.canvas.width, context.canvas.height);
    const code = image && decodeQrCode(image.data, image.width, image.height);
    if (code) {
      onScan(code.data);
    }
  }
  return <button title="Choose an image of a QR code" style={SCANNER_STYLE} onClick={() => void scanImage()} />;
}

export const camera: CameraService = { ...createPermissionService('camera'), QrScanner };
