import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { DestinationIcon } from "@/components/destination-icon"
import { ListGroup } from "@/components/list-group"
import { ListRow } from "@/components/list-row"
import { SectionHeader } from "@/components/section-header"
import { Text } from "@/components/text"
import { useDestinationSummary } from "@/components/use-destination-summary"
import { getLiveDestination } from "@/lib/card-destinations"
import { formatNumber } from "@/lib/format-number"
import type { Card } from "@/services/api/cards"

type TopCardProps = {
  card: Card
  tapCount: number
  now: Date
}

export function TopCard({ card, tapCount, now }: TopCardProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const summarizeDestination = useDestinationSummary()
  const destination = getLiveDestination(card, now)

  return (
    <>
      <View className="-mt-1.5">
        <SectionHeader
          title={t("home.topCard")}
          action={{
            label: t("home.allCards"),
            onPress: () => navigation.navigate("Tabs", { screen: "Cards" }),
          }}
        />
      </View>
      <ListGroup>
        <ListRow
          leading={<DestinationIcon type={destination.destType} />}
          title={card.name}
          subtitle={summarizeDestination(destination).line}
          trailing={
            <View className="items-end">
              <Text variant="section" isTabular>
                {formatNumber(tapCount)}
              </Text>
              <Text variant="secondary">
                {t("home.tapUnit", { count: tapCount })}
              </Text>
            </View>
          }
          onPress={() => navigation.navigate("CardDetail", { cardId: card.id })}
        />
      </ListGroup>
    </>
  )
}
