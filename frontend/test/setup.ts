import { format } from "node:util"
import { notifyManager } from "@tanstack/react-query"
import { act, configure } from "@testing-library/react-native"
import { Platform } from "react-native"

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
)

// Without a layout engine, FlashList needs sizes to render any row.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const windowLayout = { x: 0, y: 0, width: 400, height: 900 }
  return {
    ...jest.requireActual(
      "@shopify/flash-list/dist/recyclerview/utils/measureLayout",
    ),
    measureParentSize: () => windowLayout,
    measureFirstChildLayout: () => windowLayout,
    measureItemLayout: () => ({ ...windowLayout, height: 60 }),
  }
})

// An icon sets state after loading its font, which would be outside act().
jest.mock("expo-font", () => ({
  ...jest.requireActual("expo-font"),
  isLoaded: () => true,
}))

// A toast hides itself from a timer, also outside act().
jest.mock("react-native-toast-message", () => {
  const library = jest.requireActual("react-native-toast-message")
  const { show } = library.default
  library.default.show = (options) => show({ ...options, autoHide: false })
  return library
})

// React Native's own switch, which makes Animated finish at once.
jest.spyOn(Platform, "isDisableAnimations", "get").mockReturnValue(true)

configure({ asyncUtilTimeout: 10_000 })

// TanStack Query notifies components from a timer, also outside act().
notifyManager.setNotifyFunction((notify) => act(notify))

const consoleMessages: string[] = []

for (const method of ["warn", "error"] as const) {
  console[method] = (...values) => {
    consoleMessages.push(`console.${method}: ${format(...values)}`)
  }
}

afterEach(() => {
  const messages = consoleMessages.splice(0)
  if (messages.length > 0) throw new Error(messages.join("\n\n"))
})
