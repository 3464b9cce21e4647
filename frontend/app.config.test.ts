import { execFileSync } from "node:child_process"
import { existsSync, readFileSync } from "node:fs"
import path from "node:path"
import createAppConfig from "./app.config"
import { dependencies } from "./package.json"

describe("extra.apiUrl", () => {
  afterEach(() => jest.restoreAllMocks())

  function createConfig(environment) {
    jest.replaceProperty(process, "env", environment)
    return createAppConfig({ config: {} })
  }

  it("comes from API_URL", () => {
    const environment = { NODE_ENV: "production", API_URL: "https://a.in" }

    expect(createConfig(environment).extra.apiUrl).toBe("https://a.in")
  })

  it("is optional in a development build", () => {
    expect(createConfig({ NODE_ENV: "development" }).extra).toEqual({})
  })

  it.each([undefined, "", "http://a.in"])(
    "fails a release build when API_URL is %j",
    (API_URL) => {
      expect(() => createConfig({ NODE_ENV: "production", API_URL })).toThrow(
        /needs API_URL/,
      )
    },
  )
})

describe("permissions", () => {
  let manifest
  let infoPlist
  let entitlements

  beforeAll(() => {
    const output = execFileSync(
      process.execPath,
      [
        require.resolve("expo/bin/cli"),
        "config",
        "--type=introspect",
        "--json",
      ],
      { cwd: __dirname, env: { ...process.env, EXPO_OFFLINE: "1" } },
    )
    const { android, ios } = JSON.parse(output)._internal.modResults
    manifest = android.manifest.manifest
    infoPlist = ios.infoPlist
    entitlements = ios.entitlements
  })

  function listManifestPermissions(isRemoved) {
    return manifest["uses-permission"]
      .filter(({ $ }) => ($["tools:node"] === "remove") === isRemoved)
      .map(({ $ }) => $["android:name"])
  }

  /** Gradle merges these into the manifest, so introspection omits them. */
  function listLibraryPermissions(packageName) {
    const manifestPath = path.join(
      __dirname,
      "../node_modules",
      packageName,
      "android/src/main/AndroidManifest.xml",
    )
    if (!existsSync(manifestPath)) return []
    const matches = readFileSync(manifestPath, "utf8").matchAll(
      /<uses-permission[^>]*android:name="([^"]+)"/g,
    )
    return [...matches].map(([, name]) => name)
  }

  it("requests only what the app uses on Android", () => {
    const blockedPermissions = listManifestPermissions(true)
    const permissions = [
      ...listManifestPermissions(false),
      ...Object.keys(dependencies).flatMap(listLibraryPermissions),
    ]
      .filter((name) => !blockedPermissions.includes(name))
      .map((name) => name.replace("android.permission.", ""))

    expect([...new Set(permissions)].sort()).toEqual([
      "ACCESS_NETWORK_STATE",
      "ACCESS_WIFI_STATE",
      "CAMERA",
      // expo-screen-capture crashes at start-up on Android 14 without it.
      "DETECT_SCREEN_CAPTURE",
      "INTERNET",
      "NFC",
      "POST_NOTIFICATIONS",
      "RECEIVE_BOOT_COMPLETED",
      "USE_BIOMETRIC",
      "USE_FINGERPRINT",
      "VIBRATE",
      // expo-image-picker needs it for the camera on Android 9 and earlier.
      "WRITE_EXTERNAL_STORAGE",
    ])
  })

  it("does not require NFC hardware on Android", () => {
    expect(manifest["uses-feature"]).toContainEqual({
      $: {
        "android:name": "android.hardware.nfc",
        "android:required": "false",
      },
    })
  })

  it("has Google Play install the text recognition model with the app", () => {
    expect(manifest.application[0]["meta-data"]).toContainEqual({
      $: {
        "android:name": "com.google.mlkit.vision.DEPENDENCIES",
        "android:value": "barcode_ui,ocr",
        "tools:replace": "android:value",
      },
    })
  })

  it("lists the NDEF application that iOS selects on Type 4 tags", () => {
    expect(
      infoPlist[
        "com.apple.developer.nfc.readersession.iso7816.select-identifiers"
      ],
    ).toEqual(["D2760000850101"])
  })

  it("explains each iOS permission in the app's own words", () => {
    const descriptions = Object.entries(infoPlist).filter(([key]) =>
      key.endsWith("UsageDescription"),
    )
    const ownText = expect.stringMatching(/^TapSetu uses /)

    expect(Object.fromEntries(descriptions)).toEqual({
      NFCReaderUsageDescription: ownText,
      NSCameraUsageDescription: ownText,
      NSFaceIDUsageDescription: ownText,
      NSPhotoLibraryUsageDescription: ownText,
      // expo-dev-client removes its entry from a release build.
      NSLocalNetworkUsageDescription: expect.stringMatching(/^Expo Dev/),
    })
  })

  it("omits the NDEF entitlement that the App Store rejects", () => {
    expect(
      entitlements["com.apple.developer.nfc.readersession.formats"],
    ).toEqual(["TAG"])
  })
})
