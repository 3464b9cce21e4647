import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useIsOffline } from "@/services/api/data-context"
import { usePendingEditCount } from "@/services/sync/edit-status"
import { Icon } from "./icon"
import { Text } from "./text"

export function OfflineBanner() {
  const { t } = useTranslation()
  const isOffline = useIsOffline()
  const pendingEditCount = usePendingEditCount()
  if (!isOffline) return null

  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      className="flex-row items-center gap-2 bg-banner px-4 py-2"
    >
      <Icon name="cloud-offline-outline" size={16} color="on-inverse" />
      <Text variant="secondary" color="on-inverse" className="flex-1">
        {pendingEditCount > 0
          ? t("common.offlineWithEdits", { count: pendingEditCount })
          : t("common.offline")}
      </Text>
    </View>
  )
}
