import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
} from "react"
import { BackHandler, Platform, StyleSheet, View } from "react-native"
import { useStore } from "zustand"
import { createOverlayStore, type OverlayStore } from "@/store/overlay-store"

const OverlayStoreContext = createContext<OverlayStore | null>(null)

export function useOverlayStore(): OverlayStore {
  const store = use(OverlayStoreContext)
  if (!store) throw new Error("useOverlayStore requires an OverlayHost")
  return store
}

/**
 * Draws sheets and dialogs above its children. A native Modal would sit above
 * the app lock and the toasts, and iOS presents only one at a time.
 */
export function OverlayHost({ children }: PropsWithChildren) {
  const [store] = useState(createOverlayStore)
  const entries = [...useStore(store, (state) => state.entries)]
  const [topId] = entries.findLast(([, entry]) => !entry.isHidden) ?? []

  useEffect(() => {
    if (topId === undefined || Platform.OS !== "android") return
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        store.getState().entries.get(topId)?.onRequestClose()
        return true
      },
    )
    return () => subscription.remove()
  }, [store, topId])

  return (
    <OverlayStoreContext value={store}>
      <View className="flex-1">
        <View
          collapsable={false}
          aria-hidden={topId !== undefined}
          className="flex-1"
        >
          {children}
        </View>
        {entries.map(([id, { element, onRequestClose, isHidden }]) => (
          <View
            key={id}
            collapsable={false}
            aria-hidden={id !== topId}
            onAccessibilityEscape={onRequestClose}
            style={[StyleSheet.absoluteFill, isHidden && { display: "none" }]}
          >
            {element}
          </View>
        ))}
      </View>
    </OverlayStoreContext>
  )
}
