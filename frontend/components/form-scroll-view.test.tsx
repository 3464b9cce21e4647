import { fireEvent, render, screen } from "@testing-library/react-native"
import { createRef } from "react"
import { Platform, TextInput } from "react-native"
import { hideKeyboard, showKeyboard } from "@/test/keyboard"
import { FormScrollView } from "./form-scroll-view"

/** Renders a 300 point viewport whose focused input is 50 points high. */
function renderWithFocusedInput(inputTop) {
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue({
    measureLayout: (_, onSuccess) => onSuccess(0, inputTop, 300, 50),
  })
  const ref = createRef()
  render(<FormScrollView ref={ref} />)
  fireEvent(screen.root, "layout", { nativeEvent: { layout: { height: 300 } } })
  return jest.spyOn(ref.current, "scrollTo").mockClear()
}

afterEach(hideKeyboard)

it("does not scroll when the focused input is in view", () => {
  const scrollTo = renderWithFocusedInput(100)

  showKeyboard({ screenY: 340 })

  expect(scrollTo).not.toHaveBeenCalled()
})

if (Platform.OS === "ios") {
  it("scrolls to a focused input that the keyboard has covered", () => {
    const scrollTo = renderWithFocusedInput(400)

    showKeyboard({ screenY: 340 })

    expect(scrollTo).toHaveBeenCalledWith({ y: 182 })
  })
}
