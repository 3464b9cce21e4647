import { fireEvent, render, screen } from "@testing-library/react-native"
import { hideKeyboard, showKeyboard } from "@/test/keyboard"
import { KeyboardAvoidingArea } from "./keyboard-avoiding-area"

function renderArea() {
  render(<KeyboardAvoidingArea bottomInset={20} />)
  const area = screen.getByTestId("keyboard-avoiding-area")
  fireEvent(area, "layout", { nativeEvent: { layout: { height: 640 } } })
  return area
}

afterEach(hideKeyboard)

it("pads by the height that the keyboard covers, less bottomInset", () => {
  const area = renderArea()

  showKeyboard({ screenY: 340 })

  expect(area).toHaveStyle({ paddingBottom: 280 })
})

it("pads for a keyboard that was open before it mounted", () => {
  showKeyboard({ screenY: 340 })

  const area = renderArea()

  expect(area).toHaveStyle({ paddingBottom: 280 })
})

it("removes the padding when the keyboard hides", () => {
  const area = renderArea()
  showKeyboard({ screenY: 340 })

  hideKeyboard()

  expect(area).toHaveStyle({ paddingBottom: 0 })
})
