import Constants from "expo-constants"

const DEVELOPMENT_API_PORT = 4000

/**
 * Returns the build's `API_URL`. Without one, a development build uses the
 * machine that serves its bundle: `metroHost`, as `hostname:port`.
 */
export function getApiUrl(metroHost = Constants.expoConfig?.hostUri): string {
  const configuredUrl: unknown = Constants.expoConfig?.extra?.apiUrl
  if (typeof configuredUrl === "string")
    return configuredUrl.replace(/\/+$/, "")
  if (!metroHost) {
    throw new Error(
      "extra.apiUrl is missing: set API_URL when building the app",
    )
  }
  const { hostname } = new URL(`http://${metroHost}`)
  return `http://${hostname}:${DEVELOPMENT_API_PORT}`
}
