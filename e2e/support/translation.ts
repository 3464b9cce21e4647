import { readFile } from "node:fs/promises"
import { createInstance } from "i18next"

/** Translates the app's keys, so that one scene runs in every language. */
export async function createTranslator(language) {
  const file = new URL(
    `../../frontend/locales/${language}.json`,
    import.meta.url,
  )
  const translation = JSON.parse(await readFile(file, "utf8"))
  return createInstance().init({
    lng: language,
    resources: { [language]: { translation } },
    interpolation: { escapeValue: false },
  })
}
