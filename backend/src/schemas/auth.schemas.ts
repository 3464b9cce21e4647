import { z } from "zod"
import { normalizePhoneNumber } from "../rules/phone-number.ts"
import { normalizeVerificationCode } from "../rules/verification-code.ts"
import { userSchema } from "./account.schemas.ts"
import { createRuleSchema } from "./common.schemas.ts"

const oauthValueSchema = z.string().min(1).max(4096)

export const authProviderSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    authorizationEndpoint: z.string(),
    clientId: z.string(),
    scopes: z.array(z.string()),
    redirectUri: z.string(),
  })
  .meta({ id: "AuthProvider" })
export type AuthProvider = z.output<typeof authProviderSchema>

export const authCallbackQuerySchema = z
  .object({
    code: oauthValueSchema,
    state: oauthValueSchema,
    error: oauthValueSchema,
  })
  .partial()
export type AuthCallbackQuery = z.output<typeof authCallbackQuerySchema>

export const sessionRequestSchema = z.object({
  providerId: oauthValueSchema,
  code: oauthValueSchema,
  codeVerifier: oauthValueSchema,
  nonce: oauthValueSchema,
})
export type SessionRequest = z.output<typeof sessionRequestSchema>

export const tokenSchema = z.object({ token: z.string() })

export const sessionSchema = tokenSchema
  .extend({ user: userSchema })
  .meta({ id: "Session" })
export type Session = z.output<typeof sessionSchema>

export const phoneStartSchema = z.object({
  phone: createRuleSchema(normalizePhoneNumber),
})

export const phoneStartResultSchema = z.object({ resendAfterSeconds: z.int() })

export const phoneVerifySchema = z.object({
  code: createRuleSchema(normalizeVerificationCode),
})
