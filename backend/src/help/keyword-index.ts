import MiniSearch from "minisearch"
import { CONCEPTS, type Concept, type HelpContent } from "./help-content.ts"
import { splitWords } from "./split-words.ts"

export type ParsedQuestion = {
  concepts: Set<Concept>
  unknownWordCount: number
}

const MAX_KEYWORD_LENGTH = 24
const MAX_PHRASE_WORD_COUNT = 4

function isLatin(word: string): boolean {
  return /^[a-z\d]/.test(word)
}

/** Below this length, one changed character often spells another word. */
function canBeMisspelled(stem: string): boolean {
  return !stem.includes(" ") && stem.length >= (isLatin(stem) ? 5 : 6)
}

/** A shorter word starts too many unrelated words to act as a stem. */
function canBeStem(keyword: string): boolean {
  const lastWord = keyword.slice(keyword.lastIndexOf(" ") + 1)
  return lastWord.length >= (isLatin(lastWord) ? 4 : 3)
}

/** Longest first. */
function listPrefixes(text: string): string[] {
  const length = Math.min(text.length, MAX_KEYWORD_LENGTH)
  return Array.from({ length }, (_, index) => text.slice(0, length - index))
}

/** `word` with each pair of adjacent characters swapped, except the first. */
function listTranspositions(word: string): string[] {
  return [...word.slice(2, MAX_KEYWORD_LENGTH)].map(
    (character, index) =>
      word.slice(0, index + 1) +
      character +
      word.charAt(index + 1) +
      word.slice(index + 3),
  )
}

/**
 * Maps the words of every language to concepts. A keyword matches the start of
 * a word or phrase, and a keyword written "-ending" matches a word's end.
 */
export function createKeywordIndex(contents: HelpContent[]) {
  const conceptByKeyword = new Map<string, Concept>()
  const conceptByEnding = new Map<string, Concept>()
  for (const { keywords } of contents) {
    for (const concept of CONCEPTS) {
      for (const entry of keywords[concept]?.split(", ") ?? []) {
        const table = entry.startsWith("-") ? conceptByEnding : conceptByKeyword
        const keyword = splitWords(entry).join(" ")
        if (!table.has(keyword)) table.set(keyword, concept)
      }
    }
  }

  const spellingIndex = new MiniSearch<{ id: string }>({ fields: ["id"] })
  spellingIndex.addAll(
    [...conceptByKeyword]
      .filter(([, concept]) => !["filler", "otherTopic"].includes(concept))
      .filter(([keyword]) => canBeMisspelled(keyword))
      .map(([id]) => ({ id })),
  )

  function findKeyword(text: string): string | undefined {
    return listPrefixes(text).find(
      (prefix) =>
        conceptByKeyword.has(prefix) &&
        (canBeStem(prefix) || `${text} `.startsWith(`${prefix} `)),
    )
  }

  function findMisspelledKeyword(word: string): string | undefined {
    const transposedKeyword = listTranspositions(word)
      .map(findKeyword)
      .find((keyword) => keyword && isLatin(keyword) && canBeStem(keyword))
    if (transposedKeyword) return transposedKeyword

    const stems = listPrefixes(word).filter(canBeMisspelled)
    return spellingIndex
      .search(stems.join(" "), { fuzzy: 1 })
      .map(({ id }) => String(id))
      .find((keyword) => keyword[0] === word[0])
  }

  function parseQuestion(question: string): ParsedQuestion {
    const words = splitWords(question)
    const concepts = new Set<Concept>()
    let unknownWordCount = 0

    for (let word = words.shift(); word; word = words.shift()) {
      const keyword =
        findKeyword(
          [word, ...words.slice(0, MAX_PHRASE_WORD_COUNT - 1)].join(" "),
        ) ?? findMisspelledKeyword(word)
      const concept = keyword && conceptByKeyword.get(keyword)
      if (concept) concepts.add(concept)
      else if (!/^\d+$/.test(word)) unknownWordCount++

      if (keyword) words.splice(0, keyword.split(" ").length - 1)
      for (const [ending, endingConcept] of conceptByEnding) {
        if (word.endsWith(ending)) concepts.add(endingConcept)
      }
    }
    concepts.delete("filler")
    return { concepts, unknownWordCount }
  }

  return { parseQuestion }
}
