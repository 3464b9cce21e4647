import "./theme/global.css"
import { registerRootComponent } from "expo"
import { preventAutoHideAsync } from "expo-splash-screen"
import type { ReactNode } from "react"
import { createHttpTransport } from "@/services/api/api-fetch"
import type { Adapters } from "@/services/device/adapters"
import { AppRoot } from "./app-root"

/** Starts the app. `overlay` is drawn above it, outside every provider. */
export function registerApp(adapters: Adapters, overlay?: ReactNode) {
  const http = createHttpTransport(adapters.apiUrl)

  // AppRoot hides the splash screen once it has cached data to show.
  void preventAutoHideAsync()
  registerRootComponent(() => (
    <>
      <AppRoot adapters={adapters} http={http} />
      {overlay}
    </>
  ))
}
