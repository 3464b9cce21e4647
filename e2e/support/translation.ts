import { readdirSync, readFileSync } from "node:fs"
import { createInstance } from "i18next"

/** Translates the app's keys, so that one scene runs in every language. */
export async function createTranslator(language) {
  const directory = new URL(
    `../../frontend/locales/${language}/`,
    import.meta.url,
  )
  const i18n = createInstance()
  await i18n.init({
    lng: language,
    resources: {},
    interpolation: { escapeValue: false },
  })
  for (const name of readdirSync(directory)) {
    i18n.addResourceBundle(
      language,
      "translation",
      JSON.parse(readFileSync(new URL(name, directory), "utf8")),
      true,
    )
  }
  return i18n.t
}
