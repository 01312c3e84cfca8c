import { type BarcodeSettings, CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { QrCameraProps } from './types';

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };

/** Fills its parent and holds the camera while it is mounted. Ask for the permission first. */
export function QrCamera({ onText, onFailure }: QrCameraProps): ReactElement {
  return (
    <CameraView
      facing="back"
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={QR_ONLY}
      onBarcodeScanned={({ data }) => onText(data)}
      onMountError={() => onFailure('noCamera')}
    />
  );
}
