import { Camera, CameraView, scanFromURLAsync } from 'expo-camera';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraService, QrScannerProps } from '../camera-service.ts';
import { createPermissionService } from './permissions.ts';

function QrScanner({ isTorchOn, onScan }: QrScannerProps): ReactNode {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}

async function scanPhoto(): Promise<string[] | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  const uri = assets?.[0]?.uri;
  if (!uri) {
    return null;
  }
  try {
    const codes = await scanFromURLAsync(uri, ['qr']);
    return codes.map(({ data }) => data);
  } finally {
    // The picker made this copy in the app's cache.
    new File(uri).delete();
  }
}

export const camera: CameraService = {
  ...createPermissionService(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync),
  QrScanner,
  scanPhoto,
};
