import { z } from "zod"
import { DESTINATION_TYPES } from "../rules/destination.ts"

const destinationTypeSchema = z
  .enum(DESTINATION_TYPES)
  .meta({ id: "DestinationType" })

const destinationSchema = z.object({
  destType: destinationTypeSchema,
  destValue: z.string().meta({
    description: "The link that opens. Empty for a profile or a hosted menu.",
  }),
  profileId: z.uuid().nullable(),
  menuId: z.uuid().nullable(),
})

// Lower case, as PostgreSQL returns it, so that ids compare as strings.
const referenceSchema = z.uuid().toLowerCase().nullish()

export const destinationInputSchema = z.object({
  destType: destinationTypeSchema,
  destValue: z.string().nullish().meta({
    description: "What the owner typed, or a stored destValue.",
  }),
  payeeName: z.string().nullish(),
  profileId: referenceSchema,
  menuId: referenceSchema,
})

const weeklyPeriodShape = {
  weekdays: z.array(z.int()).meta({
    description: "The IST weekdays on which the window starts; 0 is Sunday.",
  }),
  startMinute: z.int().meta({ description: "Minutes after midnight, 0-1439." }),
  endMinute: z.int().meta({
    description: "Exclusive; on the next day unless above startMinute.",
  }),
}

export const timeWindowInputSchema = destinationInputSchema
  .extend(weeklyPeriodShape)
  .meta({ id: "TimeWindowInput" })

/** Where a card leads: its own destination, and windows that override it. */
export const routingSchema = destinationSchema.extend({
  timeWindows: z.array(
    destinationSchema.extend(weeklyPeriodShape).meta({ id: "TimeWindow" }),
  ),
})
export type Routing = z.output<typeof routingSchema>
