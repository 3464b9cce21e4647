import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Button } from "@/components/button"
import { Icon } from "@/components/icon"
import { Screen } from "@/components/screen"
import { Surface } from "@/components/surface"
import { Text } from "@/components/text"
import type { Card } from "@/services/api/cards"
import { CardFace } from "../card-detail/card-face"
import { TestCardButton } from "../card-detail/test-card-button"
import { DestinationOverview } from "../destination/destination-overview"

type SuccessStepProps = {
  card: Card
  onActivateAnother: () => void
  onDone: () => void
}

export function SuccessStep({
  card,
  onActivateAnother,
  onDone,
}: SuccessStepProps) {
  const { t } = useTranslation()

  return (
    <Screen
      title={t("cards.activate")}
      footer={
        <>
          <Button
            label={t("activation.another")}
            icon="scan-outline"
            variant="secondary"
            onPress={onActivateAnother}
          />
          <Button label={t("common.done")} onPress={onDone} />
        </>
      }
    >
      <View className="grow justify-center gap-3">
        <View className="items-center gap-1 px-2 pb-3">
          <View className="mb-2 h-20 w-20 items-center justify-center rounded-full bg-success/15">
            <Icon name="checkmark-circle" size={52} color="success" />
          </View>
          <Text role="heading" variant="heading" className="text-center">
            {t("activation.activated", { name: card.name })}
          </Text>
          <Text color="text-muted" className="text-center">
            {t("activation.successMessage")}
          </Text>
        </View>
        <CardFace card={card} />
        <Surface className="gap-3">
          <DestinationOverview
            label={t("cardDetail.opens")}
            destination={card}
          />
          <TestCardButton card={card} />
        </Surface>
      </View>
    </Screen>
  )
}
