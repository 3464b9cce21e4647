import { readFile } from "node:fs/promises"
import { join } from "node:path"
import { Command } from "commander"
import { z } from "zod"
import { findArticleId } from "../src/help/find-article.ts"
import { ARTICLE_IDS } from "../src/help/help-content.ts"
import { LANGUAGES, type Language } from "../src/rules/languages.ts"

const questionsSchema = z.array(
  z.object({ question: z.string(), articleId: z.enum(ARTICLE_IDS).nullable() }),
)

async function evaluateLanguage(directory: string, language: Language) {
  const json = await readFile(join(directory, `${language}.json`), "utf8")
  return questionsSchema
    .parse(JSON.parse(json))
    .map(({ question, articleId }) => ({
      language,
      question,
      expected: articleId,
      actual: findArticleId(question),
    }))
}

type Result = Awaited<ReturnType<typeof evaluateLanguage>>[number]

function summarizeResults(results: Result[]) {
  const errors = results.filter(({ expected, actual }) => expected !== actual)
  const offTopicErrors = errors.filter(({ expected }) => !expected)
  const unanswered = errors.filter(({ actual }) => !actual)
  return {
    questions: results.length,
    "accuracy %": Number(
      (100 * (1 - errors.length / results.length)).toFixed(1),
    ),
    "wrong article": errors.length - offTopicErrors.length - unanswered.length,
    unanswered: unanswered.length,
    "off-topic answered": offTopicErrors.length,
  }
}

await new Command("evaluate-assistant")
  .description("Print the built-in assistant's accuracy in each language.")
  .argument(
    "<directory>",
    "holds <language>.json files of { question, articleId | null }",
  )
  .option("--errors", "also print each question that is answered wrongly")
  .action(async (directory: string, options: { errors?: true }) => {
    const results = (
      await Promise.all(
        LANGUAGES.map((language) => evaluateLanguage(directory, language)),
      )
    ).flat()

    for (const { language, question, expected, actual } of results) {
      if (options.errors && expected !== actual) {
        console.log(
          `${language}: ${question} (expected ${expected}, got ${actual})`,
        )
      }
    }
    console.table({
      ...Object.fromEntries(
        LANGUAGES.map((language) => [
          language,
          summarizeResults(results.filter((row) => row.language === language)),
        ]),
      ),
      all: summarizeResults(results),
    })
  })
  .parseAsync()
