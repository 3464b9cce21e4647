import { useState } from "react"
import { useTranslation } from "react-i18next"
import { Button } from "@/components/button"
import { ButtonRow } from "@/components/button-row"
import type { Card } from "@/services/api/cards"
import { useCardEdits } from "../cards/use-card-edits"
import { RenameSheet } from "./rename-sheet"
import { TestCardButton } from "./test-card-button"

export function CardActions({ card }: { card: Card }) {
  const { t } = useTranslation()
  const { pauseCards, resumeCards } = useCardEdits()
  const [isRenaming, setIsRenaming] = useState(false)
  const isPaused = card.state === "paused"

  return (
    <>
      <ButtonRow>
        <TestCardButton card={card} />
        <Button
          label={t("cardDetail.rename")}
          icon="pencil"
          variant="secondary"
          size="small"
          onPress={() => setIsRenaming(true)}
        />
        <Button
          label={isPaused ? t("cards.resume") : t("cards.pause")}
          icon={isPaused ? "play" : "pause"}
          variant="secondary"
          size="small"
          isDisabled={card.suspensionReason !== null}
          onPress={() => (isPaused ? resumeCards([card]) : pauseCards([card]))}
        />
      </ButtonRow>
      {isRenaming && (
        <RenameSheet card={card} onClose={() => setIsRenaming(false)} />
      )}
    </>
  )
}
