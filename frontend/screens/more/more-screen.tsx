import { useNavigation } from "@react-navigation/native"
import { isOrderInProgress } from "@rules/orders"
import { useTranslation } from "react-i18next"
import { Badge } from "@/components/badge"
import { ListGroup } from "@/components/list-group"
import { ListRow } from "@/components/list-row"
import { Screen } from "@/components/screen"
import { formatNumber } from "@/lib/format-number"
import { ORDER_STATUS_TONES } from "@/lib/status-tones"
import { useOrders } from "@/services/api/orders"
import { useUnreadSupportReplyCount } from "@/services/api/support"
import { useSyncedRecords } from "@/services/sync/synced-records"
import { AccountSummary } from "./account-summary"

export function MoreScreen() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const contactCount = useSyncedRecords("contacts").records?.length
  const currentOrder = useOrders().data?.find(({ status }) =>
    isOrderInProgress(status),
  )
  const unreadReplyCount = useUnreadSupportReplyCount()

  return (
    <Screen title={t("tabs.More")}>
      <AccountSummary />
      <ListGroup>
        <ListRow
          icon="stats-chart-outline"
          title={t("insights.title")}
          onPress={() => navigation.navigate("Insights")}
        />
        <ListRow
          icon="people-outline"
          title={t("contacts.title")}
          value={contactCount ? formatNumber(contactCount) : undefined}
          onPress={() => navigation.navigate("Contacts")}
        />
        <ListRow
          icon="cube-outline"
          title={t("orders.title")}
          titleAccessory={
            currentOrder && (
              <Badge
                label={t(`orders.statuses.${currentOrder.status}`)}
                tone={ORDER_STATUS_TONES[currentOrder.status]}
              />
            )
          }
          onPress={() => navigation.navigate("Orders")}
        />
        <ListRow
          icon="scan-outline"
          title={t("tools.title")}
          onPress={() => navigation.navigate("Tools")}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="sparkles-outline"
          title={t("assistant.title")}
          onPress={() => navigation.navigate("Assistant")}
        />
        <ListRow
          icon="help-buoy-outline"
          title={t("support.title")}
          titleAccessory={
            unreadReplyCount > 0 && (
              <Badge
                label={t("support.unreadReplies", { count: unreadReplyCount })}
                tone="green"
              />
            )
          }
          onPress={() => navigation.navigate("Support")}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="settings-outline"
          title={t("settings.title")}
          onPress={() => navigation.navigate("Settings")}
        />
        <ListRow
          icon="shield-checkmark-outline"
          title={t("privacy.title")}
          onPress={() => navigation.navigate("Privacy")}
        />
      </ListGroup>
    </Screen>
  )
}
