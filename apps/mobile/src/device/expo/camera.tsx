import { Camera, CameraView, scanFromURLAsync } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraService, QrScannerProps } from '../camera-service.ts';
import { deleteCachedFile } from './delete-cached-file.ts';
import { createPermissionService } from './permissions.ts';

function QrScanner({ isTorchOn, onScan, onError }: QrScannerProps): ReactNode {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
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
    deleteCachedFile(uri);
  }
}

export const camera: CameraService = {
  ...createPermissionService(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync),
  QrScanner,
  scanPhoto,
};
