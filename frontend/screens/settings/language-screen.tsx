import { useTranslation } from "react-i18next"
import { LanguageOptions } from "@/components/language-options"
import { Screen } from "@/components/screen"
import { Text } from "@/components/text"
import { useLanguage } from "@/providers/language-provider"

export function LanguageScreen() {
  const { t } = useTranslation()
  const { language, setLanguage } = useLanguage()

  return (
    <Screen title={t("common.language")}>
      <LanguageOptions value={language} onChange={setLanguage} />
      <Text variant="secondary" className="px-1">
        {t("settings.languageNote")}
      </Text>
    </Screen>
  )
}
