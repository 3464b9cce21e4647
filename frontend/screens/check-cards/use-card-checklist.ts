import { useState } from "react"
import { checkScannedQr, type CardCheck } from "@/lib/card-check"
import { useAdapters } from "@/providers/adapters-provider"
import { useCurrentUser } from "@/services/api/account"
import type { Card } from "@/services/api/cards"
import { useScannedTexts } from "./use-scanned-texts"

function isWarning({ kind }: CardCheck<Card>): boolean {
  return kind !== "own_card" && kind !== "own_upi"
}

export type Checklist = ReturnType<typeof useCardChecklist>

/** Stores only what was scanned, so results follow changes to `cards`. */
export function useCardChecklist(cards: Card[]) {
  const { publicBaseUrl } = useCurrentUser()
  const { haptics } = useAdapters()
  const { scannedTexts, appendText, clearTexts } = useScannedTexts()
  // A result from an earlier visit would seem to describe the QR in view.
  const [hasNewScan, setHasNewScan] = useState(false)

  const checkText = (text: string) => checkScannedQr(text, cards, publicBaseUrl)
  const checks = scannedTexts.map(checkText)
  const checkedIds = new Set(
    checks.flatMap((check) => (check.kind === "own_card" ? check.card.id : [])),
  )

  return {
    latestCheck: hasNewScan ? checks.at(-1) : undefined,
    isStarted: checks.length > 0,
    checkedIds,
    isComplete: checkedIds.size === cards.length,
    warningCount: checks.filter(isWarning).length,
    recordScan(text: string) {
      haptics.play(isWarning(checkText(text)) ? "error" : "success")
      appendText(text)
      setHasNewScan(true)
    },
    restartChecklist: clearTexts,
  }
}
