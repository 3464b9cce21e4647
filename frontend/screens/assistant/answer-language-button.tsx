import { LANGUAGE_NAMES } from "@rules/languages"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { useWindowDimensions } from "react-native"
import { Button } from "@/components/button"
import { IconButton } from "@/components/icon-button"
import type { LanguageOptionsProps } from "@/components/language-options"
import { LanguageSheet } from "@/components/language-sheet"

/** Shows only its icon at a large font size, to leave room for the title. */
export function AnswerLanguageButton({
  value,
  onChange,
}: LanguageOptionsProps) {
  const { t } = useTranslation()
  const { fontScale } = useWindowDimensions()
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const language = LANGUAGE_NAMES[value]
  const label = t("assistant.answerLanguage", { language })
  const buttonProps = {
    variant: "inverse",
    icon: "language",
    onPress: () => setIsSheetVisible(true),
  } as const

  return (
    <>
      {fontScale > 1 ? (
        <IconButton {...buttonProps} label={label} />
      ) : (
        <Button
          {...buttonProps}
          size="small"
          label={language}
          accessibilityLabel={label}
        />
      )}
      <LanguageSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        value={value}
        onChange={onChange}
      />
    </>
  )
}
