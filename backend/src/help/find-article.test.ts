import { readFileSync } from "node:fs"
import fc from "fast-check"
import { expect, it } from "vitest"
import { LANGUAGES } from "../rules/languages.ts"
import { findArticleId } from "./find-article.ts"
import { ARTICLE_IDS, HELP_CONTENT } from "./help-content.ts"
import { splitWords } from "./split-words.ts"

it.each([
  ["an inflected Tamil noun", "கார்டுகளை நிறுத்தலாமா", "pause-card"],
  ["an inflected Marathi noun", "सदस्यत्वाची मुदत", "membership"],
  ["a negative Kannada verb", "ಕಾರ್ಡ್ ತೆರೆಯುತ್ತಿಲ್ಲ", "card-not-working"],
  ["swapped letters", "how to pasue my crad", "pause-card"],
  ["a missing letter", "turn off notfications", "notifications"],
  ["a short vowel for a long one", "कार्ड चोरि हो गया", "lost-card"],
  ["romanised Hindi", "card ka link kaise badle", "change-destination"],
  ["mixed scripts", "profile எப்படி share செய்வது", "share-profile"],
  ["romanised Tamil", "card pera maathanum", "rename-card"],
  ["another topic's word", "write an NFC tag from Amazon", "write-tag"],
  ["capital letters", "WHERE IS MY ORDER", "order-status"],
])("copes with %s", (_title, question, expectedId) => {
  expect(findArticleId(question)).toBe(expectedId)
})

it.each([
  "How do I change my car's oil?",
  "I lost my credit card",
  "आधार कार्ड कैसे बदलें",
  "நாளை மழை வருமா",
  "Is the card made of plastic?",
  "how do I",
  "???",
  "constructor",
])("returns null for %j", (question) => {
  expect(findArticleId(question)).toBeNull()
})

it.each(LANGUAGES)("answers 95%% of tuning questions in %s", (language) => {
  const path = new URL(
    `../../evaluation/tuning/${language}.json`,
    import.meta.url,
  )
  const questions = JSON.parse(readFileSync(path, "utf8"))

  const correctAnswers = questions.filter(
    ({ question, articleId }) => findArticleId(question) === articleId,
  )

  expect(correctAnswers.length / questions.length).toBeGreaterThanOrEqual(0.95)
})

it.each(LANGUAGES)("finds each article by its title in %s", (language) => {
  const { articles } = HELP_CONTENT[language]

  const foundIds = ARTICLE_IDS.map((id) => findArticleId(articles[id].title))

  expect(foundIds).toEqual(ARTICLE_IDS)
})

it("lists each keyword under one concept only", () => {
  const entries = Object.values(HELP_CONTENT)
    .flatMap(({ keywords }) => Object.entries(keywords))
    .flatMap(([concept, list]) =>
      list
        .split(", ")
        .filter((keyword) => !keyword.startsWith("-"))
        .map((keyword) => [splitWords(keyword).join(" "), concept]),
    )
  const conceptByKeyword = new Map(entries)

  const conflicts = entries.filter(
    ([keyword, concept]) => conceptByKeyword.get(keyword) !== concept,
  )

  expect(conflicts).toEqual([])
})

it("returns an article id or null for any text", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary" }), (question) => {
      expect([...ARTICLE_IDS, null]).toContain(findArticleId(question))
    }),
    { seed: 1 },
  )
})
