import type { ComponentType } from "react"
import type { PermissionAdapter } from "./permission"

export type QrCameraProps = {
  isTorchOn: boolean
  /** Fires for every frame that holds a QR code, so many times for one code. */
  onScan: (content: string) => void
  /** The camera could not start, for example because another app holds it. */
  onError: () => void
}

export type CameraAdapter = PermissionAdapter & {
  /** Fills its parent. Screens use the `QrScanner` component instead. */
  QrCamera: ComponentType<QrCameraProps>
}
