import { act, fireEvent, screen } from "@testing-library/react-native"

/** Does not await the handler, which may itself be waiting for a dialog. */
export async function pressButton(name) {
  const button = await screen.findByRole("button", { name })
  await act(async () => void fireEvent.press(button))
}

/** Presses a button that is already rendered, and flushes no async update. */
export function pressButtonSync(name) {
  fireEvent.press(screen.getByRole("button", { name }))
}

export async function fillField(label, text) {
  const field = await screen.findByLabelText(label)
  await act(async () => fireEvent.changeText(field, text))
}
