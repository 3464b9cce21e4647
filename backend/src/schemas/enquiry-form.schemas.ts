import { z } from "zod"
import {
  normalizeEnquiryMessage,
  normalizeEnquiryName,
} from "../rules/enquiry-text.ts"
import { normalizePhoneNumber } from "../rules/phone-number.ts"
import { createRuleSchema } from "./common.schemas.ts"

/** The fields as typed. A missing or repeated field reads as empty. */
export const enquiryFormInputSchema = z.object({
  name: z.string().catch(""),
  phone: z.string().catch(""),
  message: z.string().catch(""),
})

export const enquiryFormSchema = z.object({
  name: createRuleSchema(normalizeEnquiryName),
  phone: createRuleSchema(normalizePhoneNumber),
  message: createRuleSchema(normalizeEnquiryMessage),
})

export type EnquiryFormValues = z.output<typeof enquiryFormSchema>
