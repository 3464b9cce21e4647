import { useNavigation } from "@react-navigation/native"
import { useEffect } from "react"
import { useTranslation } from "react-i18next"
import { Notice } from "@/components/notice"
import { useCardCodeLookup } from "@/services/api/cards"
import { ApiError } from "@/services/api/errors"

/** Warns at once, then asks the server why the card is not in the list. */
export function OtherCardResult({ code }: { code: string }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { mutate: lookUpCode, error, isSuccess } = useCardCodeLookup()
  const errorCode = error instanceof ApiError ? error.code : undefined

  useEffect(() => lookUpCode(code), [lookUpCode, code])

  if (isSuccess) {
    return (
      <Notice
        tone="warning"
        title={t("checkCards.results.unassignedTitle")}
        message={t("checkCards.results.unassigned")}
        action={{
          label: t("cards.activate"),
          onPress: () => navigation.navigate("ActivateCard", { code }),
        }}
      />
    )
  }
  return (
    <Notice
      tone="danger"
      title={t("checkCards.results.otherCardTitle")}
      message={
        errorCode === "owned_other"
          ? t("checkCards.results.otherOwner")
          : t("checkCards.results.otherCard")
      }
    />
  )
}
