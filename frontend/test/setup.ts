import { format } from "node:util"
import { configure } from "@testing-library/react-native"
import { Platform } from "react-native"

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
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

// An icon renders nothing until its font has loaded.
jest.mock("expo-font", () => ({
  ...jest.requireActual("expo-font"),
  isLoaded: () => true,
}))

// React Native's own switch, which makes Animated finish at once.
jest.spyOn(Platform, "isDisableAnimations", "get").mockReturnValue(true)

configure({ asyncUtilTimeout: 10_000 })

// FlashList, the tab view and toasts set state from real timers, so whether
// React prints this test-only reminder depends on the machine's speed.
const ACT_REMINDER = "inside a test was not wrapped in act(...)"

const consoleMessages: string[] = []

for (const method of ["warn", "error"] as const) {
  console[method] = (...values) => {
    const message = `console.${method}: ${format(...values)}`
    if (!message.includes(ACT_REMINDER)) consoleMessages.push(message)
  }
}

afterEach(() => {
  const messages = consoleMessages.splice(0)
  if (messages.length > 0) throw new Error(messages.join("\n\n"))
})
