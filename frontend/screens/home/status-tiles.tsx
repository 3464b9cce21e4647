import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { IconName } from "@/components/icon"
import { IconCircle } from "@/components/icon-circle"
import { Skeleton } from "@/components/skeleton"
import { Surface } from "@/components/surface"
import { Text } from "@/components/text"
import { TileRow } from "@/components/tile-row"
import { useFormatters } from "@/lib/use-formatters"
import type { Schemas } from "@/services/api/client"
import { useEnquirySummary } from "@/services/api/enquiries"
import { useMembership, type Membership } from "@/services/api/membership"

type StatusTilesProps = { now: Date }

export function StatusTiles({ now }: StatusTilesProps) {
  return (
    <TileRow>
      <EnquiriesTile now={now} />
      <MembershipTile />
    </TileRow>
  )
}

function EnquiriesTile({ now }: StatusTilesProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatTimeAgo } = useFormatters()
  const { data: summary, isError } = useEnquirySummary()

  function describeEnquiries({
    unreadCount,
    latestCreatedAt,
  }: Schemas["EnquirySummary"]): Status {
    if (!latestCreatedAt)
      return {
        value: t("home.enquiries.none"),
        detail: t("home.enquiries.source"),
      }
    return {
      value:
        unreadCount > 0
          ? t("home.enquiries.unread", { count: unreadCount })
          : t("home.enquiries.allRead"),
      detail: t("home.enquiries.latest", {
        time: formatTimeAgo(latestCreatedAt, now),
      }),
    }
  }

  return (
    <StatusTile
      icon="chatbubbles"
      label={t("tabs.Enquiries")}
      isError={isError}
      status={summary && describeEnquiries(summary)}
      onPress={() => navigation.navigate("Tabs", { screen: "Enquiries" })}
    />
  )
}

function MembershipTile() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatDate } = useFormatters()
  const { data: membership, isError } = useMembership()

  function describeMembership(membership: Membership): Status {
    if (membership.state === "none") {
      return {
        value: t("home.membership.none"),
        detail: t("home.membership.learnMore"),
      }
    }
    const date = formatDate(membership.endsAt)
    return {
      value: t(`membership.states.${membership.state}`),
      detail:
        membership.state === "expired"
          ? t("membership.endedOn", { date })
          : t("membership.until", { date }),
      isWarning: membership.state !== "active",
    }
  }

  return (
    <StatusTile
      icon="ribbon"
      label={t("membership.title")}
      isError={isError}
      status={membership && describeMembership(membership)}
      onPress={() => navigation.navigate("Orders")}
    />
  )
}

type Status = { value: string; detail: string; isWarning?: boolean }

type StatusTileProps = {
  icon: IconName
  label: string
  status: Status | undefined
  isError: boolean
  onPress: () => void
}

function StatusTile({
  icon,
  label,
  status,
  isError,
  onPress,
}: StatusTileProps) {
  const { t } = useTranslation()

  return (
    <Surface onPress={onPress} isPadded={false} className="min-h-28 grow p-3.5">
      <View className="mb-1.5 flex-row items-center gap-2">
        <IconCircle icon={icon} size={30} />
        <Text variant="secondary" className="flex-1">
          {label}
        </Text>
      </View>
      {status && (
        <>
          <Text
            variant="screenTitle"
            weight="bold"
            color={status.isWarning ? "danger" : "text"}
          >
            {status.value}
          </Text>
          <Text variant="secondary">{status.detail}</Text>
        </>
      )}
      {!status && isError && (
        <Text variant="secondary">{t("common.loadFailed")}</Text>
      )}
      {!status && !isError && <Skeleton className="mt-1 h-10 rounded-lg" />}
    </Surface>
  )
}
