import type { CameraService, QrScannerProps } from '@wallet/mobile/src/device/camera-service.ts';
import decodeQrCode from 'jsqr';
import type { CSSProperties, ReactNode } from 'react';
import { pickImage } from './images.ts';
import { createPermissionService } from './permissions.ts';

const SCANNER_STYLE: CSSProperties = { position: 'absolute', inset: 0, border: 0, cursor: 'pointer' };

async function scanPhoto(): Promise<string[] | null> {
  const context = await pickImage();
  if (!context) {
    return null;
  }
  const image = context.getImageData(0, 0, context.canvas.width, context.canvas.height);
  const code = decodeQrCode(image.data, image.width, image.height);
  return code ? [code.data] : [];
}

/** Stands in for the camera: a click asks for an image of a QR code, and a right click makes the camera fail. */
function QrScanner({ isTorchOn, onScan, onError }: QrScannerProps): ReactNode {
  return (
    <button
      title="Choose an image of a QR code"
      style={{ ...SCANNER_STYLE, background: `radial-gradient(${isTorchOn ? '#a9b1c7' : '#46506b'}, #161b29)` }}
      onContextMenu={onError}
      onClick={() => void scanPhoto().then((texts) => texts?.forEach((text) => onScan(text)))}
    />
  );
}

export const camera: CameraService = { ...createPermissionService('camera'), QrScanner, scanPhoto };
