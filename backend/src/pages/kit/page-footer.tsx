import { LANGUAGE_NAMES, LANGUAGES } from "../../rules/languages.ts"
import { useTranslation } from "./page-context.ts"
import { addLanguageParameter } from "./page-language.ts"

export function PageFooter({ path }: { path: string }) {
  const { t, language: currentLanguage } = useTranslation()
  return (
    <footer>
      <nav className="languages" aria-label={t("common.language")}>
        {LANGUAGES.map((language) => (
          <a
            key={language}
            href={addLanguageParameter(path, language)}
            lang={language}
            rel="nofollow"
            aria-current={language === currentLanguage ? "true" : undefined}
          >
            {LANGUAGE_NAMES[language]}
          </a>
        ))}
      </nav>
      <p className="credit">
        <span>{t("common.madeWith")}</span>
        <a href={addLanguageParameter("/privacy", currentLanguage)}>
          {t("common.privacy")}
        </a>
      </p>
    </footer>
  )
}
