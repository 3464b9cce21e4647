import { format } from "node:util"
import { cleanupAsync, configure } from "@testing-library/react-native/pure"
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

const consoleMessages: string[] = []

for (const method of ["warn", "error"] as const) {
  console[method] = (...values) => {
    consoleMessages.push(`console.${method}: ${format(...values)}`)
  }
}

afterEach(async () => {
  // The library's own hook yields to the event loop before it unmounts, which
  // lets a pending timer set state outside act(). This hook runs first.
  await cleanupAsync()

  const messages = consoleMessages.splice(0)
  if (messages.length > 0) throw new Error(messages.join("\n\n"))
})
