import { AppRoot } from "@/app-root"
import { createTestEnvironment, renderAndRestore } from "./render"

/** Renders the whole app. Slower than renderScreen: it loads every screen. */
export async function renderApp(options) {
  const { api, adapters } = await createTestEnvironment(options)
  const result = await renderAndRestore(
    <AppRoot adapters={adapters} http={api.http} />,
  )
  return { ...result, api, adapters }
}
