import { existsSync, readdirSync, readFileSync } from "node:fs"
import { createInstance } from "i18next"

const LOCALES_DIRECTORY = new URL("../../frontend/locales/", import.meta.url)

/** Translates the app's keys, so that one scene runs in every language. */
export async function createTranslator(language) {
  const i18n = createInstance()
  await i18n.init({
    lng: language,
    fallbackLng: "en",
    resources: {},
    interpolation: { escapeValue: false },
  })
  for (const name of readdirSync(new URL("en/", LOCALES_DIRECTORY))) {
    i18n.addResourceBundle(
      "en",
      "translation",
      JSON.parse(
        readFileSync(new URL(`en/${name}`, LOCALES_DIRECTORY), "utf8"),
      ),
      true,
    )
  }
  const file = new URL(`${language}.json`, LOCALES_DIRECTORY)
  if (existsSync(file))
    i18n.addResourceBundle(
      language,
      "translation",
      JSON.parse(readFileSync(file, "utf8")),
    )
  return i18n.t
}
