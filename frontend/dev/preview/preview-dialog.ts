import { createStore } from "zustand/vanilla"

export type DialogChoice = { label: string; detail?: string; value: string }

type DialogContent = {
  title: string
  choices: DialogChoice[]
  /** Adds a text field with this label, for a value that is not listed. */
  inputLabel?: string
}

export type PreviewDialog = DialogContent & {
  close: (value: string | null) => void
}

export const dialogStore = createStore<PreviewDialog | null>(() => null)

/** Takes the place of a system dialog. Resolves null when it is cancelled. */
export function showDialog(content: DialogContent): Promise<string | null> {
  dialogStore.getState()?.close(null)
  return new Promise((resolve) => {
    function close(value: string | null) {
      dialogStore.setState(null, true)
      resolve(value)
    }
    dialogStore.setState({ ...content, close }, true)
  })
}
