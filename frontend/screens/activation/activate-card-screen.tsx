import { useState } from "react"
import { useTranslation } from "react-i18next"
import { useToast } from "@/components/toast"
import { proposeNextCardName } from "@/lib/next-card-name"
import type { ScreenProps } from "@/navigation/route-params"
import { useAdapters } from "@/providers/adapters-provider"
import { useCards, type Card, type UnassignedCard } from "@/services/api/cards"
import { ScanStep } from "./scan-step"
import { SetupStep } from "./setup-step"
import { SuccessStep } from "./success-step"

type Step =
  | { name: "scan"; initialCode?: string }
  | { name: "setup"; card: UnassignedCard }
  | { name: "success"; card: Card }

export function ActivateCardScreen({
  route,
  navigation,
}: ScreenProps<"ActivateCard">) {
  const { t } = useTranslation()
  const { haptics } = useAdapters()
  const toast = useToast()
  const { data: cards = [] } = useCards()
  const [step, setStep] = useState<Step>({
    name: "scan",
    initialCode: route.params?.code,
  })
  const [activatedCards, setActivatedCards] = useState<Card[]>([])

  const previousCard = activatedCards.at(-1)
  const proposedName = previousCard
    ? proposeNextCardName(
        previousCard.name,
        cards.map(({ name }) => name),
      )
    : ""

  const showScanner = () => setStep({ name: "scan" })
  const showCards = () =>
    navigation.navigate("Tabs", { screen: "Cards" }, { pop: true })

  // After the first card, the scanner returns at once, so that each further
  // card takes one scan and one press.
  function recordActivation(card: Card) {
    setActivatedCards([...activatedCards, card])
    haptics.play("success")
    setStep(previousCard ? { name: "scan" } : { name: "success", card })
  }

  if (step.name === "setup") {
    return (
      <SetupStep
        card={step.card}
        initialName={proposedName}
        initialDestination={previousCard}
        onActivated={recordActivation}
        onScanAgain={showScanner}
      />
    )
  }
  if (step.name === "success") {
    return (
      <SuccessStep
        card={step.card}
        onActivateAnother={showScanner}
        onDone={showCards}
      />
    )
  }
  return (
    <ScanStep
      initialCode={step.initialCode}
      previousCard={previousCard}
      proposedName={proposedName}
      onCardFound={(card) => setStep({ name: "setup", card })}
      onDone={() => {
        toast.showSuccess(
          t("activation.activatedCount", { count: activatedCards.length }),
        )
        showCards()
      }}
    />
  )
}
