import {
  NavigationContext,
  NavigationRouteContext,
} from "@react-navigation/native"
import { use, useId, useLayoutEffect, type PropsWithChildren } from "react"
import { Keyboard } from "react-native"
import { useOverlayStore } from "./overlay-host"

type OverlayProps = PropsWithChildren<{
  onRequestClose: () => void
  isHidden?: boolean
}>

/**
 * Renders its children in the nearest OverlayHost. Of the contexts between
 * the two, only navigation's reach the children.
 */
export function Overlay({
  onRequestClose,
  isHidden = false,
  children,
}: OverlayProps) {
  const id = useId()
  const store = useOverlayStore()
  const navigation = use(NavigationContext)
  const route = use(NavigationRouteContext)

  useLayoutEffect(() => {
    Keyboard.dismiss()
    return () => store.getState().removeEntry(id)
  }, [store, id])

  useLayoutEffect(() => {
    const element = (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          {children}
        </NavigationRouteContext>
      </NavigationContext>
    )
    store.getState().setEntry(id, { element, onRequestClose, isHidden })
  })

  return null
}
