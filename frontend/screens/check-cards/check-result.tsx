import { useTranslation } from "react-i18next"
import { Notice } from "@/components/notice"
import type { CardCheck } from "@/lib/card-check"
import type { Card } from "@/services/api/cards"
import { OtherCardResult } from "./other-card-result"
import { OwnCardResult } from "./own-card-result"

export function CheckResult({ check }: { check: CardCheck<Card> }) {
  const { t } = useTranslation()

  switch (check.kind) {
    case "own_card":
      return <OwnCardResult card={check.card} />
    case "other_card":
      return <OtherCardResult key={check.code} code={check.code} />
    case "own_upi":
      return (
        <Notice
          title={t("checkCards.results.ownUpiTitle")}
          message={t("checkCards.results.ownUpi", { upiId: check.upiId })}
        />
      )
    case "other_upi":
      return (
        <Notice
          tone="danger"
          title={t("checkCards.results.otherUpiTitle")}
          message={t("checkCards.results.otherUpi", { upiId: check.upiId })}
        />
      )
    case "other_host":
      return (
        <Notice
          tone="danger"
          title={t("checkCards.results.otherHostTitle")}
          message={t("checkCards.results.otherHost", { host: check.host })}
        />
      )
    case "unknown":
      return (
        <Notice
          tone="danger"
          title={t("checkCards.results.unknownTitle")}
          message={t("checkCards.results.unknown")}
        />
      )
  }
}
