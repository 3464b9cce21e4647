import { LANGUAGES } from "@rules/languages"
import { listEntries } from "@/test/locales"

const DIRECTORY_BY_CATALOG = {
  app: ".",
  pages: "../../backend/src/pages/locales",
}
const TRANSLATED_LANGUAGES = LANGUAGES.filter((language) => language !== "en")

function listPlaceholders(text) {
  return (text.match(/\{\{.*?\}\}/g) ?? []).sort()
}

describe.each(Object.entries(DIRECTORY_BY_CATALOG))(
  "%s strings",
  (_catalog, directory) => {
    const readEntries = (language) =>
      listEntries(jest.requireActual(`${directory}/${language}.json`))
    const readKeys = (language) =>
      readEntries(language)
        .map(([key]) => key)
        .sort()
    const readPlaceholders = (language) =>
      Object.fromEntries(
        readEntries(language).map(([key, text]) => [
          key,
          listPlaceholders(text),
        ]),
      )

    it.each(TRANSLATED_LANGUAGES)(
      "%s has the same keys as English",
      (language) => {
        expect(readKeys(language)).toEqual(readKeys("en"))
      },
    )

    it.each(TRANSLATED_LANGUAGES)(
      "%s has the same placeholders as English",
      (language) => {
        expect(readPlaceholders(language)).toEqual(readPlaceholders("en"))
      },
    )

    it.each(LANGUAGES)("%s has no empty string", (language) => {
      expect(readEntries(language).filter(([, text]) => !text.trim())).toEqual(
        [],
      )
    })
  },
)
