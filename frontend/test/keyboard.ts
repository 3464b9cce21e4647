import { act } from "@testing-library/react-native"
import { DeviceEventEmitter } from "react-native"

export function showKeyboard(endCoordinates) {
  act(() => DeviceEventEmitter.emit("keyboardDidShow", { endCoordinates }))
}

export function hideKeyboard() {
  act(() => DeviceEventEmitter.emit("keyboardDidHide", {}))
}
