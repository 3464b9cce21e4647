import { createFakeAdapters } from "@/dev/fakes/fake-adapters"
import { createUriRecord } from "@/lib/ndef"
import { buildCard, createCardRoutes } from "./cards"
import { renderScreen } from "./render"

export const CARD_RECORD = createUriRecord(
  "https://tapsetu.test/n/7KQ4M2XD9RTA",
)
export const MENU_RECORD = createUriRecord("https://example.in/menu")

export function renderTool(Component, { hasSystemSheet, availability } = {}) {
  const adapters = createFakeAdapters()
  adapters.nfc.hasSystemSheet = hasSystemSheet ?? false
  adapters.nfc.setAvailability(availability ?? "enabled")
  const routes = createCardRoutes([buildCard()])
  return renderScreen(Component, { adapters, routes })
}
