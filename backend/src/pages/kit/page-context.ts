import { createContext, use } from "react"

import type { Language } from "../../rules/languages.ts"
import { getTranslator } from "./translation.ts"

type PageContextValue = { language: Language; styles: string; script?: string }

export const PageContext = createContext<PageContextValue>({
  language: "en",
  styles: "",
})

export function useTranslation() {
  const { language } = use(PageContext)
  return { t: getTranslator(language), language }
}
