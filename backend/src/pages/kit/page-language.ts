import type { Request } from "express"

import { isLanguage, LANGUAGES, type Language } from "../../rules/languages.ts"

/** Reads the language from `?lang=`, or else from Accept-Language. */
export function getPageLanguage(request: Request): Language {
  const chosenLanguage = request.query.lang
  if (isLanguage(chosenLanguage)) return chosenLanguage

  const acceptedLanguage = request.acceptsLanguages(...LANGUAGES)
  return isLanguage(acceptedLanguage) ? acceptedLanguage : "en"
}

/** Adds `?lang=` to a path with no query, so the next page keeps it. */
export function addLanguageParameter(path: string, language: Language): string {
  return `${path}?lang=${language}`
}
