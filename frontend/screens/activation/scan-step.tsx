import { normalizeCardCode } from "@rules/card-code"
import { useEffect, useEffectEvent, useState } from "react"
import { useTranslation } from "react-i18next"
import { Button } from "@/components/button"
import { ButtonRow } from "@/components/button-row"
import { EmptyState } from "@/components/empty-state"
import { Notice } from "@/components/notice"
import { QrScanner } from "@/components/qr-scanner"
import { Screen } from "@/components/screen"
import { useDestinationSummary } from "@/components/use-destination-summary"
import { useAdapters } from "@/providers/adapters-provider"
import {
  useCardCodeLookup,
  useCards,
  useIsFetchingCards,
  type Card,
  type UnassignedCard,
} from "@/services/api/cards"
import { useIsOffline } from "@/services/api/data-context"
import { CardCodeSheet } from "./card-code-sheet"
import { ScanFailureSheet, type ScanFailure } from "./scan-failure-sheet"

type ScanStepProps = {
  /** Looked up at once, for a card that another screen has scanned. */
  initialCode?: string
  previousCard?: Card
  proposedName: string
  onCardFound: (card: UnassignedCard) => void
  onDone: () => void
}

export function ScanStep({
  initialCode,
  previousCard,
  proposedName,
  onCardFound,
  onDone,
}: ScanStepProps) {
  const { t } = useTranslation()
  const { haptics } = useAdapters()
  const isOffline = useIsOffline()
  const { refetch: refetchCards } = useCards()
  const isFetchingCards = useIsFetchingCards()
  const summarizeDestination = useDestinationSummary()
  const lookup = useCardCodeLookup()
  const [failure, setFailure] = useState<ScanFailure | null>(null)
  const [isTyping, setIsTyping] = useState(false)

  function reportFailure(scanFailure: ScanFailure) {
    haptics.play("error")
    setFailure(scanFailure)
  }

  function lookUpCode(code: string) {
    lookup.mutate(code, {
      onSuccess: onCardFound,
      onError: (error) => reportFailure({ code, error }),
    })
  }

  function handleScan(content: string) {
    const code = normalizeCardCode(content)
    if (!code.ok) return reportFailure({ code: null })
    // The card that was just activated is usually still in front of the camera.
    if (code.value !== previousCard?.code) lookUpCode(code.value)
  }

  const lookUpInitialCode = useEffectEvent(lookUpCode)
  useEffect(() => {
    if (initialCode) lookUpInitialCode(initialCode)
  }, [initialCode])

  const footer = (
    <>
      {previousCard && (
        <Notice
          tone="success"
          title={t("activation.activated", { name: previousCard.name })}
          message={summarizeDestination(previousCard).line}
        />
      )}
      <ButtonRow>
        <Button
          label={
            lookup.isPending
              ? t("activation.checking")
              : t("activation.typeCode")
          }
          icon="keypad-outline"
          variant="secondary"
          isBusy={lookup.isPending}
          onPress={() => setIsTyping(true)}
        />
        {previousCard && <Button label={t("common.done")} onPress={onDone} />}
      </ButtonRow>
    </>
  )

  return (
    <Screen
      title={t("cards.activate")}
      footer={!isOffline && footer}
      isScrollable={isOffline}
    >
      {isOffline ? (
        <EmptyState
          illustration="offline"
          title={t("activation.offline.title")}
          message={t("activation.offline.message")}
          action={{
            label: t("common.retry"),
            icon: "refresh",
            onPress: refetchCards,
            isBusy: isFetchingCards,
          }}
        />
      ) : (
        <QrScanner
          hint={
            previousCard
              ? t("activation.nextInstruction", { name: proposedName })
              : t("activation.instruction")
          }
          isPaused={lookup.isPending || failure !== null || isTyping}
          onScan={handleScan}
        />
      )}
      {failure && (
        <ScanFailureSheet
          failure={failure}
          isRetrying={lookup.isPending}
          onRetry={lookUpCode}
          onClose={() => setFailure(null)}
        />
      )}
      {isTyping && (
        <CardCodeSheet
          onCardFound={onCardFound}
          onClose={() => setIsTyping(false)}
        />
      )}
    </Screen>
  )
}
