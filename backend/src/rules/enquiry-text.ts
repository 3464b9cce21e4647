import {
  MAX_ENQUIRY_MESSAGE_LENGTH,
  MAX_ENQUIRY_NAME_LENGTH,
  MAX_REPLY_LENGTH,
} from "./enquiry-limits.ts"
import { normalizeText } from "./text.ts"

export function normalizeEnquiryName(input: string) {
  return normalizeText(input, {
    maxLength: MAX_ENQUIRY_NAME_LENGTH,
    isRequired: true,
  })
}

export function normalizeEnquiryMessage(input: string) {
  return normalizeText(input, {
    maxLength: MAX_ENQUIRY_MESSAGE_LENGTH,
    isRequired: true,
    isMultiline: true,
  })
}

export function normalizeReplyText(input: string) {
  return normalizeText(input, {
    maxLength: MAX_REPLY_LENGTH,
    isRequired: true,
    isMultiline: true,
  })
}
