import type { Assistant } from "../src/gateways/assistant.ts"
import { LANGUAGE_NAMES } from "../src/rules/languages.ts"

/** Echoes the question after the chosen language's own name. */
export function createFakeAssistant(): Assistant {
  return {
    writeAnswer: async ({ messages, language }) =>
      `${LANGUAGE_NAMES[language]}: ${messages.at(-1)?.text}`,
  }
}
