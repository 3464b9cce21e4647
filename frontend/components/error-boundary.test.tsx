import { fireEvent, screen } from "@testing-library/react-native"
import { renderWithProviders } from "@/test/render"
import { wrapInErrorBoundary } from "./error-boundary"
import { Text } from "./text"

it("renders a screen that threw again after Retry", async () => {
  // React logs the error that the boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => {})
  const getText = jest.fn(() => {
    throw new Error("render failed")
  })
  const UnstableScreen = () => <Text>{getText()}</Text>
  await renderWithProviders(
    wrapInErrorBoundary({ children: <UnstableScreen /> }),
  )
  getText.mockImplementation(() => "Recovered")

  fireEvent.press(screen.getByRole("button", { name: "Retry" }))

  expect(screen.getByText("Recovered")).toBeOnTheScreen()
})
