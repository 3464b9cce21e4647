import type { Language } from "@rules/languages"
import type { i18n as I18n } from "i18next"
import { useEffect, useState, type PropsWithChildren } from "react"
import { I18nextProvider, useTranslation } from "react-i18next"
import { createI18n, readLanguage, storeLanguage } from "@/services/i18n"
import { useAdapters } from "./adapters-provider"

/** Renders its children once the stored language has been read. */
export function LanguageProvider({ children }: PropsWithChildren) {
  const adapters = useAdapters()
  const [i18n, setI18n] = useState<I18n>()

  useEffect(() => {
    void readLanguage(adapters).then((language) =>
      setI18n(createI18n(language)),
    )
  }, [adapters])

  if (!i18n) return null
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
}

export function useLanguage() {
  const adapters = useAdapters()
  const { i18n } = useTranslation()

  async function setLanguage(language: Language) {
    await i18n.changeLanguage(language)
    await storeLanguage(adapters, language)
  }

  return { language: i18n.language as Language, setLanguage }
}
