import type { AssistantConfig } from "../gateways/assistant.ts"
import type { HttpSmsConfig } from "../gateways/http-sms-gateway.ts"
import type { OidcConfig } from "../gateways/oidc-identity-provider.ts"
import { DEFAULT_SMS_TEXTS, type SmsTemplate } from "../gateways/sms-gateway.ts"
import {
  assistantEnvironmentSchema,
  parseEnvironment,
  secondaryOidcEnvironmentSchema,
  serverEnvironmentSchema,
} from "./environment.ts"

function readSmsTemplate(environment: NodeJS.ProcessEnv, name: SmsTemplate) {
  const prefix = `SMS_${name.toUpperCase()}`
  return {
    text: environment[`${prefix}_TEXT`] || DEFAULT_SMS_TEXTS[name],
    id: environment[`${prefix}_TEMPLATE_ID`] ?? "",
  }
}

function readSecondaryOidcConfigs(
  environment: NodeJS.ProcessEnv,
): OidcConfig[] {
  if (!environment.OIDC_SECONDARY_ISSUER) return []
  const values = parseEnvironment(secondaryOidcEnvironmentSchema, environment)
  return [
    {
      id: "secondary",
      name: values.OIDC_SECONDARY_NAME,
      issuer: values.OIDC_SECONDARY_ISSUER,
      clientId: values.OIDC_SECONDARY_CLIENT_ID,
      clientSecret: values.OIDC_SECONDARY_CLIENT_SECRET,
    },
  ]
}

export function readAssistantConfig(
  environment: NodeJS.ProcessEnv,
): AssistantConfig | undefined {
  const values = parseEnvironment(assistantEnvironmentSchema, environment)
  if (!values.ASSISTANT_BASE_URL) return undefined
  return {
    baseUrl: values.ASSISTANT_BASE_URL,
    model: values.ASSISTANT_MODEL,
    apiKey: values.ASSISTANT_API_KEY,
  }
}

export function readConfig(environment: NodeJS.ProcessEnv) {
  const values = parseEnvironment(serverEnvironmentSchema, environment)
  const primaryOidc: OidcConfig = {
    id: "primary",
    name: values.OIDC_NAME,
    issuer: values.OIDC_ISSUER,
    clientId: values.OIDC_CLIENT_ID,
    clientSecret: values.OIDC_CLIENT_SECRET,
  }
  const sms: HttpSmsConfig = {
    url: values.SMS_URL,
    headers: values.SMS_HEADERS,
    body: values.SMS_BODY,
    templates: {
      verification_code: readSmsTemplate(environment, "verification_code"),
      unread_enquiry: readSmsTemplate(environment, "unread_enquiry"),
      upi_changed: readSmsTemplate(environment, "upi_changed"),
    },
  }

  return {
    databaseUrl: values.DATABASE_URL,
    listenOptions: { host: values.HOST, port: values.PORT },
    logLevel: values.LOG_LEVEL,
    mediaDirectory: values.MEDIA_DIRECTORY,
    app: {
      publicBaseUrl: values.PUBLIC_BASE_URL,
      sessionSecret: values.SESSION_SECRET,
      trustProxy: values.TRUST_PROXY,
    },
    oidcProviders: [primaryOidc, ...readSecondaryOidcConfigs(environment)],
    sms,
    assistant: readAssistantConfig(environment),
  }
}
