import { z } from "zod"
import {
  CONTACT_TEXT_CONSTRAINTS,
  normalizeContactPhone,
} from "../rules/contact-fields.ts"
import { normalizeOptionalEmail } from "../rules/email-address.ts"
import {
  createRuleSchema,
  createTextSchema,
  timestampSchema,
} from "./common.schemas.ts"
import { mediaKeySchema } from "./media.schemas.ts"

export const contactSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    company: z.string(),
    phone: z.string(),
    email: z.string(),
    notes: z.string(),
    cardPhotoKey: z.string().nullable(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .meta({ id: "Contact" })
export type Contact = z.output<typeof contactSchema>

const contactFieldsSchema = z.object({
  name: createTextSchema(CONTACT_TEXT_CONSTRAINTS.name),
  company: createTextSchema(CONTACT_TEXT_CONSTRAINTS.company).optional(),
  phone: createRuleSchema(normalizeContactPhone).optional(),
  email: createRuleSchema(normalizeOptionalEmail).optional(),
  notes: createTextSchema(CONTACT_TEXT_CONSTRAINTS.notes).optional(),
  cardPhotoKey: mediaKeySchema.nullable().optional(),
})

export const contactCreateSchema = contactFieldsSchema
  .extend({ id: z.uuid().optional() })
  .meta({ id: "ContactCreate" })
export type ContactCreate = z.output<typeof contactCreateSchema>

export const contactUpdateSchema = contactFieldsSchema
  .partial()
  .extend({ updatedAt: timestampSchema })
  .meta({ id: "ContactUpdate" })
export type ContactUpdate = z.output<typeof contactUpdateSchema>

export const contactListQuerySchema = z.object({ cursor: z.uuid().optional() })
