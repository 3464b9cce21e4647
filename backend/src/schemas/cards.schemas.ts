import { z } from "zod"
import { normalizeCardCode } from "../rules/card-code.ts"
import { MAX_CARD_NAME_LENGTH } from "../rules/card-limits.ts"
import {
  createRuleSchema,
  createTextSchema,
  timestampSchema,
} from "./common.schemas.ts"
import {
  destinationInputSchema,
  routingSchema,
  timeWindowInputSchema,
} from "./destination.schemas.ts"

export const cardKindSchema = z
  .enum(["nfc_card", "qr_standee"])
  .meta({ id: "CardKind" })
export type CardKind = z.output<typeof cardKindSchema>

const cardStateSchema = z.enum(["active", "paused"]).meta({ id: "CardState" })

export const cardSchema = z
  .object({
    id: z.uuid(),
    code: z.string(),
    ownerId: z.uuid(),
    kind: cardKindSchema,
    name: z.string(),
    state: cardStateSchema,
    ...routingSchema.shape,
    tapsLast7Days: z.int(),
    isInactive: z.boolean().meta({
      description:
        "The card usually gets taps but has had none for 3 days, while the owner's other cards did.",
    }),
    suspensionReason: z.string().nullable(),
    activatedAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .meta({ id: "Card" })
export type Card = z.output<typeof cardSchema>

export const unassignedCardSchema = z
  .object({ code: z.string(), kind: cardKindSchema })
  .meta({ id: "UnassignedCard" })
export type UnassignedCard = z.output<typeof unassignedCardSchema>

export const cardCodeInputSchema = z.object({
  code: createRuleSchema(normalizeCardCode).meta({
    description: "The printed code in any letter case, or the scanned link.",
  }),
})
export type CardCodeInput = z.output<typeof cardCodeInputSchema>

const cardNameSchema = createTextSchema({
  maxLength: MAX_CARD_NAME_LENGTH,
  isRequired: true,
})

export const cardActivationSchema = cardCodeInputSchema
  .extend({
    name: cardNameSchema,
    ...destinationInputSchema.shape,
    timeWindows: z.array(timeWindowInputSchema).optional(),
  })
  .meta({ id: "CardActivation" })
export type CardActivation = z.output<typeof cardActivationSchema>

export const cardUpdateSchema = z
  .object({
    updatedAt: timestampSchema,
    name: cardNameSchema.optional(),
    state: cardStateSchema.optional(),
    ...destinationInputSchema.partial().shape,
    timeWindows: z
      .array(timeWindowInputSchema)
      .optional()
      .meta({ description: "Replaces all of the card's time windows." }),
  })
  .meta({ id: "CardUpdate" })
export type CardUpdate = z.output<typeof cardUpdateSchema>

export const cardHistoryQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}$/)
    .optional(),
})
export type CardHistoryQuery = z.output<typeof cardHistoryQuerySchema>

export const cardHistoryEntrySchema = routingSchema
  .extend({ id: z.string(), changedAt: timestampSchema })
  .meta({ id: "CardHistoryEntry" })
export type CardHistoryEntry = z.output<typeof cardHistoryEntrySchema>
