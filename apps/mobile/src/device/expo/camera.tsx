import { Camera, CameraView } from 'expo-camera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraService, QrScannerProps } from '../camera-service.ts';
import { createPermissionService } from './permissions.ts';

function QrScanner({ onScan }: QrScannerProps): ReactNode {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}

export const camera: CameraService = {
  ...createPermissionService(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync),
  QrScanner,
};
