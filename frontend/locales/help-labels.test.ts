import { listEntries } from "@/test/locales"
import { RESOURCES } from "."

it.each(Object.keys(RESOURCES))(
  "quotes only the app's own labels in the help articles for %s",
  (language) => {
    const { articles } = jest.requireActual(
      `../../backend/src/help/locales/${language}.json`,
    )
    const appLabels = new Set(
      listEntries(RESOURCES[language]).map(([, text]) => text),
    )

    const quotedLabels = Object.values(articles).flatMap(
      ({ body }) => body.match(/(?<=“)[^”]+(?=”)/g) ?? [],
    )

    expect(quotedLabels).not.toEqual([])
    expect(quotedLabels.filter((label) => !appLabels.has(label))).toEqual([])
  },
)
