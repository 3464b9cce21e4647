import { z } from "zod"
import { MAX_REPLY_LENGTH } from "../rules/enquiry-limits.ts"
import { normalizeReplyText } from "../rules/enquiry-text.ts"
import { createRuleSchema, timestampSchema } from "./common.schemas.ts"

const enquiryStateSchema = z
  .enum(["new", "replied", "closed"])
  .meta({ id: "EnquiryState" })
export type EnquiryState = z.output<typeof enquiryStateSchema>

export const enquirySchema = z
  .object({
    id: z.uuid(),
    ownerId: z.uuid(),
    profileId: z
      .uuid()
      .nullable()
      .meta({ description: "Null once the profile is deleted" }),
    profileName: z.string(),
    name: z.string(),
    phone: z.string(),
    message: z.string(),
    state: enquiryStateSchema,
    replies: z.array(z.object({ text: z.string(), at: timestampSchema })),
    readAt: timestampSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: "Enquiry" })
export type Enquiry = z.output<typeof enquirySchema>

export const enquiryListQuerySchema = z.object({
  state: enquiryStateSchema.optional(),
  cursor: z.uuid().optional(),
})
export type EnquiryListQuery = z.output<typeof enquiryListQuerySchema>

export const enquirySummarySchema = z
  .object({
    unreadCount: z.int(),
    newCount: z.int().meta({ description: "Neither answered nor closed" }),
    latestCreatedAt: timestampSchema.nullable(),
  })
  .meta({ id: "EnquirySummary" })
export type EnquirySummary = z.output<typeof enquirySummarySchema>

export const enquiryUpdateSchema = z.object({
  state: z.enum(["closed", "open"]).meta({
    description: "open restores replied if it has a reply, and otherwise new",
  }),
})
export type EnquiryUpdate = z.output<typeof enquiryUpdateSchema>

export const enquiryReplySchema = z.object({
  text: createRuleSchema(normalizeReplyText).meta({
    maxLength: MAX_REPLY_LENGTH,
  }),
})
export type EnquiryReply = z.output<typeof enquiryReplySchema>
