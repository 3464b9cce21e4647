import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Button } from "@/components/button"
import { ButtonRow } from "@/components/button-row"
import { Text } from "@/components/text"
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
      <Text variant="label" aria-live="polite" className="text-center">
        {t("cards.selection.count", { count: cards.length })}
      </Text>
      <ButtonRow>
        <Button
          label={t("destination.change")}
          size="small"
          isDisabled={cards.length === 0}
          onPress={() => setIsSheetOpen(true)}
        />
        {activeCards.length > 0 && (
          <Button
            label={t("cards.pause")}
            icon="pause"
            variant="secondary"
            size="small"
            onPress={async () => {
              if (await pauseCards(activeCards)) onComplete()
            }}
          />
        )}
        {pausedCards.length > 0 && (
          <Button
            label={t("cards.resume")}
            icon="play"
            variant="secondary"
            size="small"
            onPress={() => {
              resumeCards(pausedCards)
              onComplete()
            }}
          />
        )}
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
