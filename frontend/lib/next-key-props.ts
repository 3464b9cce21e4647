/** Makes a text input's return key call `focusNext` and keep the keyboard open. */
export function getNextKeyProps(focusNext: () => void) {
  return {
    returnKeyType: "next",
    submitBehavior: "submit",
    onSubmitEditing: focusNext,
  } as const
}
