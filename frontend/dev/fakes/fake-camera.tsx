import { useEffect } from "react"
import { StyleSheet, View } from "react-native"
import { createStore } from "zustand/vanilla"
import type {
  CameraAdapter,
  QrCameraProps,
} from "@/services/device/types/camera"
import { FakePermission } from "./fake-permission"

const CALLBACKS_PER_SCAN = 5

export class FakeCamera extends FakePermission implements CameraAdapter {
  /** The props of the mounted camera view, or null when there is none. */
  readonly viewStore = createStore<QrCameraProps | null>(() => null)

  QrCamera = createQrCamera((props) => this.viewStore.setState(props, true))

  get isRunning() {
    return this.viewStore.getState() !== null
  }

  get isTorchOn() {
    return this.viewStore.getState()?.isTorchOn ?? false
  }

  /** Reports `content` several times, as consecutive frames do. */
  scan = (content: string) => {
    const { onScan } = this.getMountedView()
    for (let count = 0; count < CALLBACKS_PER_SCAN; count += 1) onScan(content)
  }

  failToStart = () => this.getMountedView().onError()

  private getMountedView() {
    const view = this.viewStore.getState()
    if (!view) throw new Error("No QrCamera is mounted")
    return view
  }
}

function createQrCamera(setView: (props: QrCameraProps | null) => void) {
  return function FakeQrCamera(props: QrCameraProps) {
    useEffect(() => {
      setView(props)
      return () => setView(null)
    }, [props])

    return <View testID="qr-camera" style={StyleSheet.absoluteFill} />
  }
}
