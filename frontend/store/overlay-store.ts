import type { ReactNode } from "react"
import { createStore } from "zustand"

type OverlayEntry = {
  element: ReactNode
  onRequestClose: () => void
  /** A hidden overlay stays mounted, so that its state survives. */
  isHidden: boolean
}

type OverlayState = {
  /** In the order of opening, so the last entry is on top. */
  entries: ReadonlyMap<string, OverlayEntry>
  setEntry: (id: string, entry: OverlayEntry) => void
  removeEntry: (id: string) => void
}

export function createOverlayStore() {
  return createStore<OverlayState>((set) => ({
    entries: new Map(),
    setEntry: (id, entry) =>
      set(({ entries }) => ({ entries: new Map(entries).set(id, entry) })),
    removeEntry: (id) =>
      set(({ entries }) => ({
        entries: new Map([...entries].filter(([entryId]) => entryId !== id)),
      })),
  }))
}

export type OverlayStore = ReturnType<typeof createOverlayStore>
