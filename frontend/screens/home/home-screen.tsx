import { useNavigation } from "@react-navigation/native"
import { useQueryClient } from "@tanstack/react-query"
import { useTranslation } from "react-i18next"
import { EmptyState } from "@/components/empty-state"
import { IconButton } from "@/components/icon-button"
import { QueryState } from "@/components/query-state"
import { Screen } from "@/components/screen"
import { getGreetingName } from "@/lib/greeting-name"
import { useCurrentMinute } from "@/lib/use-current-minute"
import { useFormatters } from "@/lib/use-formatters"
import { useCurrentUser } from "@/services/api/account"
import { useCards } from "@/services/api/cards"
import { useUnreadNotificationCount } from "@/services/api/notifications"
import { HomeSummary } from "./home-summary"
import { HomeSkeleton } from "./home-skeleton"
import { StatusTiles } from "./status-tiles"

export function HomeScreen() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const queryClient = useQueryClient()
  const { formatLongDate } = useFormatters()
  const now = useCurrentMinute()
  const cardsQuery = useCards()
  const name = getGreetingName(useCurrentUser().displayName)

  return (
    <Screen
      title={name ? t("home.greetingWithName", { name }) : t("home.greeting")}
      subtitle={formatLongDate(now)}
      headerAction={<NotificationsButton />}
      onRefresh={() => queryClient.refetchQueries({ type: "active" })}
    >
      <QueryState query={cardsQuery} skeleton={<HomeSkeleton />}>
        {(cards) =>
          cards.length > 0 ? (
            <HomeSummary cards={cards} now={now} />
          ) : (
            <>
              <EmptyState
                illustration="cards"
                title={t("home.empty.title")}
                message={t("home.empty.message")}
                action={{
                  label: t("home.empty.action"),
                  icon: "scan-outline",
                  onPress: () => navigation.navigate("ActivateCard"),
                }}
              />
              <StatusTiles now={now} />
            </>
          )
        }
      </QueryState>
    </Screen>
  )
}

function NotificationsButton() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const count = useUnreadNotificationCount()
  const name = t("notifications.title")

  return (
    <IconButton
      icon="notifications-outline"
      variant="surface"
      label={count > 0 ? t("tabs.withUnread", { name, count }) : name}
      badgeCount={count}
      onPress={() => navigation.navigate("Notifications")}
    />
  )
}
