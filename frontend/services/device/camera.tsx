import { Camera, CameraView } from "expo-camera"
import { StyleSheet } from "react-native"
import { toPermissionStatus } from "./permission-status"
import type { CameraAdapter, QrCameraProps } from "./types/camera"

export function createCameraAdapter(): CameraAdapter {
  return {
    getPermission: () =>
      Camera.getCameraPermissionsAsync().then(toPermissionStatus),
    requestPermission: () =>
      Camera.requestCameraPermissionsAsync().then(toPermissionStatus),
    QrCamera,
  }
}

function QrCamera({ isTorchOn, onScan, onError }: QrCameraProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
      // On Android `data` is ML Kit's display text, which for a vCard is only
      // a summary; `raw` holds the content. iOS reports `data` alone.
      onBarcodeScanned={({ raw, data }) => onScan(raw ?? data)}
      onMountError={() => onError()}
    />
  )
}
