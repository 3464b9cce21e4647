import type { ExpoConfig } from "expo/config"
import appJson from "../app.json"

const { name, slug, version, scheme } = appJson.expo

/** The dev project builds no native code, so it needs no plugin or icon. */
const config: ExpoConfig = {
  name,
  slug,
  version,
  scheme,
  platforms: ["ios", "android", "web"],
  userInterfaceStyle: "automatic",
  extra: { apiUrl: process.env.API_URL || undefined },
}

export default config
