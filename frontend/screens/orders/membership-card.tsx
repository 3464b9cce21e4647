import { countRemainingDays } from "@rules/membership"
import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Badge } from "@/components/badge"
import { Button } from "@/components/button"
import { Icon } from "@/components/icon"
import { IconCircle } from "@/components/icon-circle"
import { Surface } from "@/components/surface"
import { Text } from "@/components/text"
import { MEMBERSHIP_STATE_TONES } from "@/lib/status-tones"
import { useFormatters } from "@/lib/use-formatters"
import type { Membership } from "@/services/api/membership"

type ExistingMembership = Exclude<Membership, { state: "none" }>

function MembershipPeriod({ state, endsAt }: ExistingMembership) {
  const { t } = useTranslation()
  const { formatDate } = useFormatters()
  const date = formatDate(endsAt)
  if (state === "expired") {
    return <Text color="on-inverse">{t("membership.endedOn", { date })}</Text>
  }

  const count = countRemainingDays(endsAt, new Date())
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3">
      <Text color="on-inverse">{t("membership.until", { date })}</Text>
      <Text color="primary" weight="semibold" isTabular>
        {count === 0
          ? t("membership.lastDay")
          : t("membership.remainingDays", { count })}
      </Text>
    </View>
  )
}

export function MembershipCard({ membership }: { membership: Membership }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const askSupport = (subject: string) =>
    navigation.navigate("NewSupportRequest", { category: "account", subject })

  if (membership.state === "none") {
    return (
      <Surface className="gap-3">
        <View className="flex-row items-center gap-3">
          <IconCircle icon="ribbon-outline" size={44} />
          <View className="flex-1">
            <Text variant="rowTitle">{t("membership.states.none")}</Text>
            <Text variant="secondary">{t("membership.cardsKeepWorking")}</Text>
          </View>
        </View>
        <Button
          variant="secondary"
          size="small"
          label={t("membership.join")}
          onPress={() => askSupport(t("membership.joinSubject"))}
        />
      </Surface>
    )
  }

  const { state, plan } = membership
  return (
    <View className="gap-3 rounded-card bg-surface-inverse p-5">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="flex-row items-center gap-2">
          <Icon name="ribbon" size={20} color="primary" />
          <Text color="on-inverse-muted">{t("membership.title")}</Text>
        </View>
        <Badge
          label={t(`membership.states.${state}`)}
          tone={MEMBERSHIP_STATE_TONES[state]}
        />
      </View>
      <View>
        <Text role="heading" variant="title" color="on-inverse">
          {plan}
        </Text>
        <MembershipPeriod {...membership} />
      </View>
      {state !== "active" && (
        <>
          <Text variant="secondary" color="on-inverse-muted">
            {t("membership.cardsKeepWorking")}
          </Text>
          <Button
            label={t("membership.renew")}
            onPress={() => askSupport(t("membership.renewSubject"))}
          />
        </>
      )}
    </View>
  )
}
