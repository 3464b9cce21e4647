// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules"
import { isLanguage, type Language } from "@rules/languages"
import { createInstance, type i18n as I18n } from "i18next"
import { formatNumber } from "@/lib/format-number"
import { RESOURCES } from "@/locales"
import type { Adapters } from "./device/adapters"

const DEFAULT_LANGUAGE = "en"
const LANGUAGE_STORAGE_KEY = "language"

export function createI18n(language: Language): I18n {
  const i18n = createInstance()
  void i18n.init({
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    resources: RESOURCES,
    initAsync: false,
    // Native text is never parsed as HTML.
    interpolation: { escapeValue: false },
  })
  i18n.services.formatter?.add("number", formatNumber)
  return i18n
}

/** Returns the owner's choice, or else the phone's first supported language. */
export async function readLanguage({
  fileStorage,
  locale,
}: Pick<Adapters, "fileStorage" | "locale">): Promise<Language> {
  const storedLanguage = await fileStorage
    .getItem(LANGUAGE_STORAGE_KEY)
    .catch(() => null)
  return (
    [storedLanguage, ...locale.getLanguageCodes()].find(isLanguage) ??
    DEFAULT_LANGUAGE
  )
}

export function storeLanguage(
  { fileStorage }: Pick<Adapters, "fileStorage">,
  language: Language,
): Promise<void> {
  return fileStorage.setItem(LANGUAGE_STORAGE_KEY, language)
}
