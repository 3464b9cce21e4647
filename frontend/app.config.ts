import type { ConfigContext } from "expo/config"

/** Adds the environment's settings to app.json. */
export default function createAppConfig({ config }: ConfigContext) {
  const apiUrl = process.env.API_URL || undefined
  const isRelease = process.env.NODE_ENV === "production"

  if (isRelease && !apiUrl?.startsWith("https://")) {
    throw new Error(
      `A release build needs API_URL set to the server's https:// address; received ${apiUrl ?? "no value"}`,
    )
  }
  return { ...config, extra: { apiUrl } }
}
