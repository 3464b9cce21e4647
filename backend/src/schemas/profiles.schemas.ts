import { z } from "zod"

import {
  normalizeSlug,
  PROFILE_LINK_RULES,
  PROFILE_RULES,
} from "../rules/profile-fields.ts"
import {
  MAX_PROFILE_LENGTHS,
  MAX_PROFILE_LINK_COUNT,
  MAX_PROFILE_PHOTO_COUNT,
} from "../rules/profile-limits.ts"
import { createRuleSchema, timestampSchema } from "./common.schemas.ts"
import { mediaKeySchema } from "./media.schemas.ts"

export const profileSchema = z
  .object({
    id: z.uuid(),
    ownerId: z.uuid(),
    slug: z.string(),
    url: z.string().describe("The address of the public page"),
    name: z.string(),
    title: z.string(),
    businessName: z.string(),
    about: z.string(),
    phone: z.string(),
    whatsapp: z.string(),
    email: z.string(),
    address: z.string(),
    openingHours: z.string(),
    photoKeys: z
      .array(z.string())
      .describe("The first is the profile photo and the second the cover"),
    links: z.array(z.object({ label: z.string(), url: z.string() })),
    brochureKey: z.string().nullable(),
    published: z.boolean(),
    isLive: z.boolean().describe("Published and not suspended"),
    suspensionReason: z.string().nullable(),
    enquiryCount: z.int(),
    updatedAt: timestampSchema,
  })
  .meta({ id: "Profile" })
export type Profile = z.output<typeof profileSchema>

const slugSchema = createRuleSchema(normalizeSlug)

const linkSchema = z.object({
  label: createRuleSchema(PROFILE_LINK_RULES.label),
  url: createRuleSchema(PROFILE_LINK_RULES.url),
})

const profileFieldsSchema = z
  .object({
    slug: slugSchema,
    name: createRuleSchema(PROFILE_RULES.name),
    title: createRuleSchema(PROFILE_RULES.title),
    businessName: createRuleSchema(PROFILE_RULES.businessName),
    about: createRuleSchema(PROFILE_RULES.about),
    phone: createRuleSchema(PROFILE_RULES.phone),
    whatsapp: createRuleSchema(PROFILE_RULES.whatsapp),
    email: createRuleSchema(PROFILE_RULES.email),
    address: createRuleSchema(PROFILE_RULES.address),
    openingHours: createRuleSchema(PROFILE_RULES.openingHours),
    photoKeys: z.array(mediaKeySchema).max(MAX_PROFILE_PHOTO_COUNT),
    links: z.array(linkSchema).max(MAX_PROFILE_LINK_COUNT),
    brochureKey: mediaKeySchema.nullable(),
    published: z.boolean(),
  })
  .partial()
export type ProfileFields = z.output<typeof profileFieldsSchema>

export const profileCreationSchema = profileFieldsSchema
  .extend({
    id: z.uuid().optional(),
    name: createRuleSchema(PROFILE_RULES.name),
    preferredSlug: slugSchema
      .optional()
      .describe("Unlike slug, it is replaced by a similar one when taken"),
  })
  .meta({ id: "ProfileCreation" })
export type ProfileCreation = z.output<typeof profileCreationSchema>

export const profileUpdateSchema = profileFieldsSchema
  .extend({ updatedAt: timestampSchema })
  .meta({ id: "ProfileUpdate" })
export type ProfileUpdate = z.output<typeof profileUpdateSchema>

export const slugSuggestionQuerySchema = z.object({
  text: z
    .string()
    .max(MAX_PROFILE_LENGTHS.name)
    .describe("A name in any script, or a slug to check"),
  profileId: z.uuid().optional().describe("The profile being edited"),
})
export type SlugSuggestionQuery = z.output<typeof slugSuggestionQuerySchema>

export const slugSuggestionSchema = z.object({
  slug: z.string().describe("Equal to text when text is an available slug"),
})
