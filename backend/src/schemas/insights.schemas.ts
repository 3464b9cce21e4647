import { z } from "zod"
import { cardKindSchema } from "./cards.schemas.ts"
import { createListSchema } from "./common.schemas.ts"

export const insightsQuerySchema = z.object({
  range: z
    .enum(["7", "30", "90"])
    .default("7")
    .meta({ description: "The number of IST days, ending today." }),
})
export type InsightsQuery = z.output<typeof insightsQuerySchema>

const tapDailySchema = z
  .object({
    cardId: z.uuid(),
    date: z.iso.date(),
    total: z.int(),
    nfcTotal: z.int().meta({ description: "The remainder are QR scans." }),
    byHour: z.array(z.int()).length(24),
  })
  .meta({ id: "TapDaily", description: "Days without taps have no row." })
export type TapDaily = z.output<typeof tapDailySchema>

const releasedCardSchema = z
  .object({ id: z.uuid(), name: z.string(), kind: cardKindSchema })
  .meta({ id: "ReleasedCard" })
export type ReleasedCard = z.output<typeof releasedCardSchema>

export const insightsSchema = createListSchema(tapDailySchema)
  .extend({
    from: z.iso.date(),
    to: z.iso.date(),
    previousTotal: z.int().meta({
      description: "Taps in the range of equal length that precedes this one.",
    }),
    releasedCards: z.array(releasedCardSchema),
  })
  .meta({ id: "Insights" })
export type Insights = z.output<typeof insightsSchema>
