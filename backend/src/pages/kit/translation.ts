import { createInstance, type TFunction } from "i18next"

import type { Language } from "../../rules/languages.ts"
import { resources } from "../locales/resources.ts"

declare module "i18next" {
  interface CustomTypeOptions {
    resources: (typeof resources)["en"]
  }
}

const i18n = createInstance()
await i18n.init({
  resources,
  fallbackLng: "en",
  // React escapes text when it renders.
  interpolation: { escapeValue: false },
})

export function getTranslator(language: Language): TFunction {
  return i18n.getFixedT(language)
}
