import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Button } from "@/components/button"
import { ButtonRow } from "@/components/button-row"
import type { Card } from "@/services/api/cards"
import { DestinationSheet } from "../destination/destination-sheet"
import { useCardEdits } from "./use-card-edits"

type BulkActionsProps = { cards: Card[]; onComplete: () => void }

export function BulkActions({ cards, onComplete }: BulkActionsProps) {
  const { t } = useTranslation()
  const { pauseCards, resumeCards } = useCardEdits()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const activeCards = cards.filter((card) => card.state === "active")
  const pausedCards = cards.filter((card) => card.state === "paused")

  return (
    <View className="gap-2">
      <Button
        label={t("destination.change")}
        isDisabled={cards.length === 0}
        onPress={() => setIsSheetOpen(true)}
      />
      <ButtonRow>
        <Button
          label={t("cards.pause")}
          icon="pause"
          variant="secondary"
          size="small"
          isDisabled={activeCards.length === 0}
          onPress={async () => {
            if (await pauseCards(activeCards)) onComplete()
          }}
        />
        <Button
          label={t("cards.resume")}
          icon="play"
          variant="secondary"
          size="small"
          isDisabled={pausedCards.length === 0}
          onPress={() => {
            resumeCards(pausedCards)
            onComplete()
          }}
        />
      </ButtonRow>
      {isSheetOpen && (
        <DestinationSheet
          cards={cards}
          onSaved={onComplete}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  )
}
