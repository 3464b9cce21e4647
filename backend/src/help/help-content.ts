import type { Language } from "../rules/languages.ts"
import bn from "./locales/bn.json" with { type: "json" }
import en from "./locales/en.json" with { type: "json" }
import gu from "./locales/gu.json" with { type: "json" }
import hi from "./locales/hi.json" with { type: "json" }
import kn from "./locales/kn.json" with { type: "json" }
import mr from "./locales/mr.json" with { type: "json" }
import ta from "./locales/ta.json" with { type: "json" }
import te from "./locales/te.json" with { type: "json" }

export type ArticleId = keyof typeof en.articles
export type Concept = keyof typeof en.keywords

export type HelpContent = Omit<typeof en, "keywords"> & {
  /** For each concept, the comma-separated word stems that express it. */
  keywords: Partial<Record<Concept, string>>
}

export const ARTICLE_IDS = Object.keys(en.articles) as ArticleId[]
export const CONCEPTS = Object.keys(en.keywords) as Concept[]

export const HELP_CONTENT: Record<Language, HelpContent> = {
  en,
  hi,
  mr,
  gu,
  ta,
  te,
  bn,
  kn,
}
