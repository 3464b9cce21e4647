import validator from "validator"
import { z } from "zod"

const httpUrlSchema = z.url({ protocol: /^https?$/ })

const originSchema = httpUrlSchema
  .transform((url) => new URL(url))
  .refine(({ pathname }) => pathname === "/", "must have no path")
  .transform(({ origin }) => origin)

const headersSchema = z
  .string()
  .refine((text) => validator.isJSON(text), "must be a JSON object")
  .transform((text): unknown => JSON.parse(text))
  .pipe(z.record(z.string(), z.string()))

export const assistantEnvironmentSchema = z.object({
  ASSISTANT_BASE_URL: httpUrlSchema.optional(),
  ASSISTANT_MODEL: z.string().default("default"),
  ASSISTANT_API_KEY: z.string().optional(),
})

export const secondaryOidcEnvironmentSchema = z.object({
  OIDC_SECONDARY_NAME: z.string(),
  OIDC_SECONDARY_ISSUER: httpUrlSchema,
  OIDC_SECONDARY_CLIENT_ID: z.string(),
  OIDC_SECONDARY_CLIENT_SECRET: z.string(),
})

export const serverEnvironmentSchema = z.object({
  DATABASE_URL: z.url(),
  HOST: z.string().optional(),
  PORT: z.coerce.number().int().min(1).max(65535).default(4000),
  PUBLIC_BASE_URL: originSchema,
  SESSION_SECRET: z.string().min(32),
  MEDIA_DIRECTORY: z.string(),
  // By default X-Forwarded-For is believed only from a proxy on this machine.
  TRUST_PROXY: z
    .string()
    .refine(
      (value) => !/^(true|false)$/i.test(value),
      "must be a hop count or a list of addresses",
    )
    .transform((value) => (/^\d+$/.test(value) ? Number(value) : value))
    .default("loopback"),
  LOG_LEVEL: z
    .enum(["debug", "info", "warn", "error", "silent"])
    .default("info"),
  OIDC_NAME: z.string().default("Google"),
  OIDC_ISSUER: httpUrlSchema,
  OIDC_CLIENT_ID: z.string(),
  OIDC_CLIENT_SECRET: z.string(),
  SMS_URL: httpUrlSchema,
  SMS_HEADERS: headersSchema.default({}),
  SMS_BODY: z.string().optional(),
})

export class ConfigError extends Error {}

/** Parses `environment`, or throws ConfigError that names every bad variable. */
export function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  const nonEmptyEntries = Object.entries(environment).filter(
    ([, value]) => value,
  )
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries), {
    error: ({ input }) => (input === undefined ? "is not set" : undefined),
  })
  if (result.success) return result.data

  const lines = result.error.issues.map(
    ({ path, message }) => `  ${path.join(".")}: ${message}`,
  )
  throw new ConfigError(["Invalid environment variables:", ...lines].join("\n"))
}
