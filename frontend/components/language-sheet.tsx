import { useTranslation } from "react-i18next"
import { BottomSheet } from "./bottom-sheet"
import { LanguageOptions, type LanguageOptionsProps } from "./language-options"

type LanguageSheetProps = LanguageOptionsProps & {
  isVisible: boolean
  onClose: () => void
}

export function LanguageSheet({
  isVisible,
  onClose,
  value,
  onChange,
}: LanguageSheetProps) {
  const { t } = useTranslation()

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t("common.language")}
    >
      <LanguageOptions
        value={value}
        onChange={(language) => {
          onChange(language)
          onClose()
        }}
      />
    </BottomSheet>
  )
}
