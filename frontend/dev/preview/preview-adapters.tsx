import type { PropsWithChildren } from "react"
import { AppRegistry, Platform } from "react-native"
import type { Adapters } from "@/services/device/adapters"
import { getApiUrl } from "@/services/device/api-url"
import { createFeedPushGateway } from "@/services/push/feed-push-gateway"
import { createFakeAdapters, type FakeAdapters } from "../fakes/fake-adapters"
import { bindToBrowser } from "./browser-bindings"
import { promptForBiometric, promptForTestLogin } from "./preview-prompts"
import { PreviewSystemUi } from "./preview-system-ui"

declare global {
  /** The fakes' controls, for the browser console and end-to-end tests. */
  var tapsetuFakes: FakeAdapters
  /** Set before the bundle loads to use another server. */
  var tapsetuApiUrl: string | undefined
}

/** The fakes, with on-screen controls drawn over the registered app. */
export function createPreviewAdapters(): Adapters {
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

  function SystemUiWrapper({ children }: PropsWithChildren) {
    return <PreviewSystemUi adapters={adapters}>{children}</PreviewSystemUi>
  }
  AppRegistry.setWrapperComponentProvider(() => SystemUiWrapper)
  globalThis.tapsetuFakes = adapters

  // The feed needs no hardware, so the preview uses the production gateway.
  const http = { baseUrl: adapters.apiUrl, fetch }
  return { ...adapters, push: createFeedPushGateway(adapters, http) }
}
