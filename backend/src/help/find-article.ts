import { trainClassifier, type Example } from "./classifier.ts"
import {
  ARTICLE_IDS,
  HELP_CONTENT,
  type ArticleId,
  type Concept,
  type HelpContent,
} from "./help-content.ts"
import { createKeywordIndex, type ParsedQuestion } from "./keyword-index.ts"

const MIN_PROBABILITY = 0.3

// "Change" and "stop" are asked about anything. These concepts are not.
const PRODUCT_CONCEPTS: Concept[] = [
  "account",
  "activate",
  "app",
  "brochure",
  "card",
  "contact",
  "data",
  "delivery",
  "enquiry",
  "export",
  "fingerprint",
  "insights",
  "internet",
  "language",
  "link",
  "membership",
  "menu",
  "message",
  "nfc",
  "notification",
  "order",
  "payment",
  "profile",
  "qr",
  "release",
  "renew",
  "reply",
  "review",
  "scan",
  "signOut",
  "support",
  "table",
  "tag",
  "tap",
  "upi",
  "visitingCard",
  "warning",
]

// These outweigh `otherTopic`: "NFC stickers from Amazon" is about the product.
const EXCLUSIVE_CONCEPTS: Concept[] = ["menu", "nfc"]

function isOffTopic({ concepts, unknownWordCount }: ParsedQuestion): boolean {
  const hasConcept = (concept: Concept) => concepts.has(concept)
  if (concepts.size === 0) return true
  if (hasConcept("otherTopic")) return !EXCLUSIVE_CONCEPTS.some(hasConcept)
  return unknownWordCount > 0 && !PRODUCT_CONCEPTS.some(hasConcept)
}

function listFeatures({ concepts, unknownWordCount }: ParsedQuestion) {
  const isMostlyUnknown = unknownWordCount >= concepts.size
  return [...concepts, isMostlyUnknown ? "mostly-unknown" : "mostly-known"]
}

function trainModel(contents: HelpContent[]) {
  const { parseQuestion } = createKeywordIndex(contents)
  const createExamples = (label: ArticleId | null, questions: string[]) =>
    questions.map((question): Example<ArticleId | null> => ({
      label,
      features: listFeatures(parseQuestion(question)),
    }))
  const { classify } = trainClassifier(
    contents.flatMap(({ articles, offTopicQuestions }) => [
      ...ARTICLE_IDS.flatMap((id) =>
        createExamples(id, [articles[id].title, ...articles[id].questions]),
      ),
      ...createExamples(null, offTopicQuestions),
    ]),
  )
  return { parseQuestion, classify }
}

let model: ReturnType<typeof trainModel> | undefined

/** Fits the classifier on the first call, which blocks the event loop. */
export function loadArticleModel() {
  model ??= trainModel(Object.values(HELP_CONTENT))
  return model
}

/**
 * Returns the article that answers `question`, or null when none clearly does.
 * Concepts are shared, so an example in one language serves all eight.
 */
export function findArticleId(question: string): ArticleId | null {
  const { parseQuestion, classify } = loadArticleModel()
  const parsedQuestion = parseQuestion(question)
  parsedQuestion.concepts.delete("greeting")
  if (isOffTopic(parsedQuestion)) return null
  return classify(listFeatures(parsedQuestion), MIN_PROBABILITY) ?? null
}

/** True for "hello" or "thank you" with no question attached. */
export function isGreeting(text: string): boolean {
  const { concepts, unknownWordCount } = loadArticleModel().parseQuestion(text)
  return concepts.size === 1 && concepts.has("greeting") && !unknownWordCount
}
