import { z } from "zod"
import {
  SUPPORT_CATEGORIES,
  SUPPORT_MESSAGE_CONSTRAINTS,
  SUPPORT_SUBJECT_CONSTRAINTS,
  MAX_SUPPORT_TRANSCRIPT_LENGTH,
} from "../rules/support-limits.ts"
import { createTextSchema, timestampSchema } from "./common.schemas.ts"
import { mediaKeySchema } from "./media.schemas.ts"

export const SUPPORT_STATES = ["open", "answered", "closed"] as const

const categorySchema = z.enum(SUPPORT_CATEGORIES)

const supportReplySchema = z.object({
  author: z.enum(["owner", "support"]),
  text: z.string(),
  at: timestampSchema,
})

export const supportRequestSchema = z
  .object({
    id: z.uuid(),
    number: z.int(),
    ownerId: z.uuid(),
    category: categorySchema,
    subject: z.string(),
    message: z.string(),
    screenshotKey: z.string().nullable(),
    transcript: z.string().nullable(),
    state: z.enum(SUPPORT_STATES),
    replies: z.array(supportReplySchema),
    unreadReplyCount: z.int(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .meta({ id: "SupportRequest" })

export const newSupportRequestSchema = z
  .object({
    category: categorySchema,
    subject: createTextSchema(SUPPORT_SUBJECT_CONSTRAINTS),
    message: createTextSchema(SUPPORT_MESSAGE_CONSTRAINTS),
    screenshotKey: mediaKeySchema.nullish(),
    transcript: createTextSchema({
      maxLength: MAX_SUPPORT_TRANSCRIPT_LENGTH,
      isMultiline: true,
    }).nullish(),
  })
  .meta({ id: "NewSupportRequest" })

export const newSupportReplySchema = z.object({
  text: createTextSchema(SUPPORT_MESSAGE_CONSTRAINTS),
})

export const supportReadPositionSchema = z.object({
  replyCount: z.int32().min(0),
})

export type SupportReply = z.output<typeof supportReplySchema>
export type SupportRequest = z.output<typeof supportRequestSchema>
export type NewSupportRequest = z.output<typeof newSupportRequestSchema>
export type NewSupportReply = z.output<typeof newSupportReplySchema>
export type SupportReadPosition = z.output<typeof supportReadPositionSchema>
