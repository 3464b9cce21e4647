import {
  fillPlaceholders,
  type SmsGateway,
  type SmsTemplate,
} from "./sms-gateway.ts"

/** `url` and `body` may contain {phone}, {digits}, {text} and {templateId}. */
export type HttpSmsConfig = {
  url: string
  headers: Record<string, string>
  /** Sent by POST as JSON or a form. Without a body the request is a GET. */
  body?: string
  templates: Record<SmsTemplate, { text: string; id: string }>
}

const REQUEST_TIMEOUT_MS = 10_000

function escapeJsonString(value: string): string {
  return JSON.stringify(value).slice(1, -1)
}

export function createHttpSmsGateway(config: HttpSmsConfig): SmsGateway {
  const headers = new Headers(config.headers)
  if (config.body && !headers.has("Content-Type")) {
    headers.set("Content-Type", "application/json")
  }
  const encodeBodyValue = headers.get("Content-Type")?.includes("json")
    ? escapeJsonString
    : encodeURIComponent

  return {
    async send({ phone, template, variables }) {
      const { text, id } = config.templates[template]
      const values = {
        phone,
        digits: phone.replace("+", ""),
        text: fillPlaceholders(text, variables),
        templateId: id,
      }
      const response = await fetch(
        fillPlaceholders(config.url, values, encodeURIComponent),
        {
          method: config.body ? "POST" : "GET",
          headers,
          body:
            config.body &&
            fillPlaceholders(config.body, values, encodeBodyValue),
          redirect: "error",
          signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
        },
      )
      await response.body?.cancel()
      if (!response.ok) {
        throw new Error(`SMS gateway answered with status ${response.status}`)
      }
    },
  }
}
