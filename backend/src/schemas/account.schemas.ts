import { z } from "zod"
import { NOTIFICATION_PREFERENCE_KEYS } from "../rules/notification-preferences.ts"
import {
  createTextSchema,
  languageSchema,
  timestampSchema,
} from "./common.schemas.ts"

export const MAX_DISPLAY_NAME_LENGTH = 80

const preferenceKeySchema = z.enum(NOTIFICATION_PREFERENCE_KEYS)

export const userSchema = z
  .object({
    id: z.uuid(),
    authSubject: z.string(),
    displayName: z.string(),
    email: z.string(),
    phone: z.string().nullable(),
    phoneVerifiedAt: timestampSchema.nullable(),
    appLock: z.boolean(),
    notifPrefs: z.record(preferenceKeySchema, z.boolean()),
    language: languageSchema,
    deletionRequestedAt: timestampSchema.nullable(),
    createdAt: timestampSchema,
    publicBaseUrl: z.string(),
  })
  .meta({ id: "User" })
export type User = z.output<typeof userSchema>

/** A user as stored. */
export type Account = Omit<User, "publicBaseUrl">

export const userUpdateSchema = z
  .object({
    displayName: createTextSchema({
      maxLength: MAX_DISPLAY_NAME_LENGTH,
      isRequired: true,
    }),
    appLock: z.boolean(),
    notifPrefs: z.partialRecord(preferenceKeySchema, z.boolean()),
    language: languageSchema,
  })
  .partial()
  .meta({ id: "UserUpdate" })
export type UserUpdate = z.output<typeof userUpdateSchema>
