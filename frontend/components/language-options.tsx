import { LANGUAGE_NAMES, LANGUAGES, type Language } from "@rules/languages"
import { useTranslation } from "react-i18next"
import { ListGroup } from "./list-group"
import { ListRow } from "./list-row"

export type LanguageOptionsProps = {
  value: Language
  onChange: (language: Language) => void
}

/** Names each language in its own script, and in the current language. */
export function LanguageOptions({ value, onChange }: LanguageOptionsProps) {
  const { t } = useTranslation()

  return (
    <ListGroup>
      {LANGUAGES.map((language) => {
        const ownName = LANGUAGE_NAMES[language]
        const translatedName = t(`common.languages.${language}`)
        return (
          <ListRow
            key={language}
            title={ownName}
            value={translatedName === ownName ? undefined : translatedName}
            selection={{ role: "radio", isSelected: language === value }}
            onPress={() => onChange(language)}
          />
        )
      })}
    </ListGroup>
  )
}
