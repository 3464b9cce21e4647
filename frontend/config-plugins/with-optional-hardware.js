const { withAndroidManifest } = require("expo/config-plugins")

const OPTIONAL_FEATURES = [
  "android.hardware.camera",
  "android.hardware.camera.autofocus",
  "android.hardware.nfc",
]

/** Keeps Google Play from hiding the app on phones without this hardware. */
function withOptionalHardware(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults
    const otherFeatures = (manifest["uses-feature"] ?? []).filter(
      (feature) => !OPTIONAL_FEATURES.includes(feature.$["android:name"]),
    )
    manifest["uses-feature"] = [
      ...otherFeatures,
      ...OPTIONAL_FEATURES.map((name) => ({
        $: { "android:name": name, "android:required": "false" },
      })),
    ]
    return manifestConfig
  })
}

module.exports = withOptionalHardware
