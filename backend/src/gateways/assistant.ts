import type { Logger } from "pino"

export type AssistantConfig = {
  baseUrl: string
  model: string
  apiKey?: string
}

export type Assistant = { config?: AssistantConfig }

export function createAssistant(
  config: AssistantConfig | undefined,
  _logger: Logger,
): Assistant {
  return { config }
}
