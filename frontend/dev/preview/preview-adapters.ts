import { Platform } from "react-native"
import { createHttpTransport } from "@/services/api/api-fetch"
import { getApiUrl } from "@/services/device/api-url"
import { createFeedPushGateway } from "@/services/push/feed-push-gateway"
import { createFakeAdapters, type FakeAdapters } from "../fakes/fake-adapters"
import { bindToBrowser } from "./browser-bindings"
import { promptForBiometric, promptForTestLogin } from "./preview-prompts"

declare global {
  /** The fakes' controls, for the browser console and end-to-end tests. */
  var tapsetuFakes: FakeAdapters
  /** Set before the bundle loads to use another server. */
  var tapsetuApiUrl: string | undefined
}

/** The fakes, answered through `PreviewSystemUi` and backed by the browser. */
export function createPreviewAdapters() {
  const adapters = createFakeAdapters()
  adapters.signInBrowser.authorize = promptForTestLogin
  adapters.biometrics.answerPrompt = promptForBiometric
  adapters.localNotifications.permission = "requestable"

  if (Platform.OS === "web") {
    adapters.apiUrl = globalThis.tapsetuApiUrl ?? getApiUrl(location.host)
    bindToBrowser(adapters)
  } else {
    adapters.apiUrl = getApiUrl()
  }

  globalThis.tapsetuFakes = adapters

  // The feed needs no hardware, so the preview uses the production gateway.
  const http = createHttpTransport(adapters.apiUrl)
  return { ...adapters, push: createFeedPushGateway(adapters, http) }
}
