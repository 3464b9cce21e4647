import { useFocusEffect } from "@react-navigation/native"
import { useCallback, useState } from "react"
import { BackHandler } from "react-native"

export type CardSelection = ReturnType<typeof useCardSelection>

/** `selectedIds` is null outside selection mode. Android back leaves it. */
export function useCardSelection() {
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null)
  const isSelecting = selectedIds !== null

  const toggleCard = useCallback((cardId: string) => {
    setSelectedIds((ids) =>
      ids?.includes(cardId)
        ? ids.filter((id) => id !== cardId)
        : [...(ids ?? []), cardId],
    )
  }, [])

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) return
      const subscription = BackHandler.addEventListener(
        "hardwareBackPress",
        () => {
          setSelectedIds(null)
          return true
        },
      )
      return () => subscription.remove()
    }, [isSelecting]),
  )

  return { selectedIds, setSelectedIds, toggleCard }
}
