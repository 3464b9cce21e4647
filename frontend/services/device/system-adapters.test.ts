import NetInfo from "@react-native-community/netinfo"
import * as Brightness from "expo-brightness"
import { Camera } from "expo-camera"
import Constants from "expo-constants"
import * as Haptics from "expo-haptics"
import * as Linking from "expo-linking"
import { shareAsync } from "expo-sharing"
import { AppState, Platform } from "react-native"
import { getApiUrl } from "./api-url"
import { createAppStateAdapter } from "./app-state"
import { createCameraAdapter } from "./camera"
import { createDisplayAdapter } from "./display"
import { createHapticsAdapter } from "./haptics"
import { createLinksAdapter } from "./links"
import { createNetworkAdapter } from "./network"
import { createSharingAdapter } from "./sharing"

jest.mock("expo-brightness")
jest.mock("expo-haptics")
jest.mock("expo-constants", () => ({ expoConfig: {} }))
jest.mock("expo-linking", () => ({ openURL: jest.fn() }))
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }))
jest.mock("expo-camera", () => ({
  Camera: { getCameraPermissionsAsync: jest.fn() },
  CameraView: "CameraView",
}))
jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}))

beforeEach(() => jest.clearAllMocks())

describe("getApiUrl", () => {
  it.each([
    [{ extra: { apiUrl: "https://a.in/" }, hostUri: "b:8081" }, "https://a.in"],
    [{ hostUri: "192.168.1.7:8081" }, "http://192.168.1.7:4000"],
  ])("reads %j as %s", (expoConfig, expected) => {
    Constants.expoConfig = expoConfig

    expect(getApiUrl()).toBe(expected)
  })

  it("throws without an address or a Metro host", () => {
    Constants.expoConfig = {}

    expect(() => getApiUrl()).toThrow(/API_URL/)
  })
})

describe("network", () => {
  it("reports each change once, and an unknown state as online", () => {
    const listener = jest.fn()
    createNetworkAdapter().subscribe(listener)
    const [emitState] = NetInfo.addEventListener.mock.lastCall

    for (const isConnected of [null, false, false, true]) {
      emitState({ isConnected })
    }

    expect(listener.mock.calls).toEqual([[false], [true]])
  })

  it("does not probe a third-party host", () => {
    createNetworkAdapter()
    const [configuration] = NetInfo.configure.mock.lastCall

    expect(configuration.reachabilityShouldRun()).toBe(false)
  })
})

describe("app state", () => {
  it.each([
    ["active", "active"],
    ["background", "background"],
    ["unknown", "inactive"],
  ])("maps %s to %s", (state, expected) => {
    const listener = jest.fn()
    createAppStateAdapter().subscribe(listener)

    AppState.addEventListener.mock.lastCall[1](state)

    expect(listener).toHaveBeenCalledWith(expected)
  })
})

describe("display", () => {
  const SYSTEM_LEVEL = 0.4
  let level

  beforeEach(() => {
    level = SYSTEM_LEVEL
    Brightness.getBrightnessAsync.mockImplementation(async () => level)
    Brightness.setBrightnessAsync.mockImplementation(async (value) => {
      level = value
    })
    Brightness.restoreSystemBrightnessAsync.mockImplementation(async () => {
      if (Platform.OS === "android") level = SYSTEM_LEVEL
    })
  })

  it("maximises the brightness", async () => {
    await createDisplayAdapter().maximizeBrightness()

    expect(level).toBe(1)
  })

  if (Platform.OS === "android") {
    it("maximises the brightness when the system's level is unreadable", async () => {
      const error = new Error("SettingNotFoundException")
      Brightness.getBrightnessAsync.mockRejectedValue(error)

      await createDisplayAdapter().maximizeBrightness()

      expect(level).toBe(1)
    })
  }

  it.each([
    [["maximizeBrightness", "maximizeBrightness"]],
    [["maximizeBrightness", "restoreBrightness", "maximizeBrightness"]],
    [[]],
  ])("restores the level after the unawaited calls %j", async (methodNames) => {
    const display = createDisplayAdapter()
    const calls = methodNames.map((name) => display[name]())

    await Promise.all([...calls, display.restoreBrightness()])

    expect(level).toBe(SYSTEM_LEVEL)
  })
})

describe("camera", () => {
  const { QrCamera, getPermission } = createCameraAdapter()

  it("reports a permanently denied permission as blocked", async () => {
    const response = { granted: false, canAskAgain: false }
    Camera.getCameraPermissionsAsync.mockResolvedValue(response)

    expect(await getPermission()).toBe("blocked")
  })

  it.each([{ data: "Sunil", raw: "BEGIN:VCARD" }, { data: "BEGIN:VCARD" }])(
    "reports the full content of the barcode %j",
    (barcode) => {
      const onScan = jest.fn()

      QrCamera({ onScan }).props.onBarcodeScanned(barcode)

      expect(onScan).toHaveBeenCalledWith("BEGIN:VCARD")
    },
  )

  it("reports a camera that cannot start", () => {
    const onError = jest.fn()

    QrCamera({ onError }).props.onMountError({ message: "In use" })

    expect(onError).toHaveBeenCalled()
  })
})

describe("links", () => {
  it("resolves false when no app handles the URL", async () => {
    Linking.openURL.mockRejectedValue(new Error("No activity found"))

    expect(await createLinksAdapter().openUrl("upi://pay")).toBe(false)
  })
})

describe("sharing", () => {
  it("shares a file with its type and title", async () => {
    const file = { uri: "file:///taps.csv", mimeType: "text/csv" }

    await createSharingAdapter().shareFile(file, "Taps")

    expect(shareAsync).toHaveBeenCalledWith(file.uri, {
      mimeType: "text/csv",
      dialogTitle: "Taps",
    })
  })
})

describe("haptics", () => {
  it("plays the error feedback without throwing on a failure", () => {
    Haptics.notificationAsync.mockRejectedValue(new Error("No vibrator"))

    createHapticsAdapter().play("error")

    expect(Haptics.notificationAsync).toHaveBeenCalledWith("error")
  })
})
