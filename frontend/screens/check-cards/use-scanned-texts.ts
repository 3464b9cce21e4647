import { useQueryClient } from "@tanstack/react-query"
import { useRef, useState } from "react"

// The query cache holds the list because it is persisted for each account.
const SCANNED_TEXTS_KEY = ["checked-qr-codes"]

/** An older scan says nothing about what is on the card now. */
const MAX_IDLE_MS = 60 * 60_000

/** The list survives leaving the screen or the app for up to MAX_IDLE_MS. */
export function useScannedTexts() {
  const queryClient = useQueryClient()
  const [scannedTexts, setScannedTexts] = useState(() => {
    const { data = [], dataUpdatedAt = 0 } =
      queryClient.getQueryState<string[]>(SCANNED_TEXTS_KEY) ?? {}
    return Date.now() - dataUpdatedAt < MAX_IDLE_MS ? data : []
  })
  // One camera frame can report two codes before the next render.
  const latestTexts = useRef(scannedTexts)

  function storeTexts(texts: string[]) {
    latestTexts.current = texts
    setScannedTexts(texts)
    queryClient.setQueryData(SCANNED_TEXTS_KEY, texts)
  }

  return {
    scannedTexts,
    /** Moves a repeated `text` to the end. */
    appendText: (text: string) =>
      storeTexts([
        ...latestTexts.current.filter((other) => other !== text),
        text,
      ]),
    clearTexts: () => storeTexts([]),
  }
}
