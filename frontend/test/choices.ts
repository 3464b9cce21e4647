import { act, fireEvent, screen } from "@testing-library/react-native"

/** Presses a radio button, checkbox or tab once it is on screen. */
export async function pressOption(role, name) {
  const option = await screen.findByRole(role, { name })
  await act(async () => void fireEvent.press(option))
}
