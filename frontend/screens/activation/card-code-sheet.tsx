import { normalizeCardCode } from "@rules/card-code"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { BottomSheet } from "@/components/bottom-sheet"
import { Button } from "@/components/button"
import { TextField } from "@/components/text-field"
import { getValidationMessage } from "@/lib/forms"
import { useCardCodeLookup, type UnassignedCard } from "@/services/api/cards"
import { getErrorMessage } from "@/services/api/error-message"

type CardCodeFormProps = { onCardFound: (card: UnassignedCard) => void }

function CardCodeForm({ onCardFound }: CardCodeFormProps) {
  const { t } = useTranslation()
  const lookup = useCardCodeLookup()
  const [text, setText] = useState("")
  const [errorMessage, setErrorMessage] = useState<string>()

  function lookUpCode() {
    const code = normalizeCardCode(text)
    if (!code.ok) return setErrorMessage(getValidationMessage(code.error, t))
    lookup.mutate(code.value, {
      onSuccess: onCardFound,
      onError: (error) => setErrorMessage(getErrorMessage(error, t)),
    })
  }

  return (
    <>
      <TextField
        label={t("activation.codeLabel")}
        hint={t("activation.codeHint")}
        error={errorMessage}
        value={text}
        placeholder="XXXX-XXXX-XXXX"
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
        returnKeyType="go"
        onChangeText={(nextText) => {
          setText(nextText)
          setErrorMessage(undefined)
        }}
        onSubmitEditing={lookUpCode}
      />
      <Button
        label={t("common.continue")}
        onPress={lookUpCode}
        isBusy={lookup.isPending}
      />
    </>
  )
}

type CardCodeSheetProps = CardCodeFormProps & { onClose: () => void }

export function CardCodeSheet({ onCardFound, onClose }: CardCodeSheetProps) {
  const { t } = useTranslation()

  return (
    <BottomSheet isVisible onClose={onClose} title={t("activation.codeTitle")}>
      <CardCodeForm onCardFound={onCardFound} />
    </BottomSheet>
  )
}
