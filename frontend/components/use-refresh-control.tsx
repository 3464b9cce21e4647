import { useState } from "react"
import { RefreshControl } from "react-native"
import { useThemeColors } from "@/theme/use-theme-colors"

/** Pull to refresh, spinning only for a pull and not for background fetches. */
export function useRefreshControl(onRefresh: (() => unknown) | undefined) {
  const colors = useThemeColors()
  const [isRefreshing, setIsRefreshing] = useState(false)
  if (!onRefresh) return undefined

  const handleRefresh = async () => {
    setIsRefreshing(true)
    try {
      await onRefresh()
    } finally {
      setIsRefreshing(false)
    }
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  )
}
