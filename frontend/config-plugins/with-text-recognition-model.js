const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins")

const META_DATA_NAME = "com.google.mlkit.vision.DEPENDENCIES"

/**
 * Has Google Play download the text recognition model with the app. Otherwise
 * the first recognition starts the download and fails. The value replaces
 * expo-camera's, so it repeats `barcode_ui`.
 */
function withTextRecognitionModel(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      manifestConfig.modResults,
    )
    AndroidConfig.Manifest.removeMetaDataItemFromMainApplication(
      application,
      META_DATA_NAME,
    )
    application["meta-data"] = [
      ...(application["meta-data"] ?? []),
      {
        $: {
          "android:name": META_DATA_NAME,
          "android:value": "barcode_ui,ocr",
          "tools:replace": "android:value",
        },
      },
    ]
    return manifestConfig
  })
}

module.exports = withTextRecognitionModel
