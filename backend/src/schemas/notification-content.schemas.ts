import { z } from "zod"

function defineContent<Type extends string, Data extends z.ZodRawShape>(
  type: Type,
  data: Data,
) {
  return z.object({ type: z.literal(type), data: z.object(data) })
}

const membershipData = { plan: z.string(), endsAt: z.iso.datetime() }

/** The facts of a notification. The app words them in the owner's language. */
export const notificationContentSchema = z.discriminatedUnion("type", [
  defineContent("new_enquiry", {
    customerName: z.string(),
    profileName: z.string(),
  }),
  defineContent("taps_digest", {
    date: z.iso.date(),
    tapCount: z.int(),
    topCardName: z.string().nullable(),
    inactiveCardNames: z.array(z.string()),
  }),
  defineContent("order_update", {
    status: z.enum(["placed", "packed", "shipped", "delivered", "cancelled"]),
  }),
  defineContent("membership_reminder", membershipData),
  defineContent("membership_updated", membershipData),
  defineContent("support_reply", { subject: z.string() }),
  defineContent("support_closed", { subject: z.string() }),
  defineContent("card_suspended", { name: z.string(), reason: z.string() }),
  defineContent("card_restored", { name: z.string() }),
  defineContent("card_released", { name: z.string() }),
  defineContent("profile_suspended", { name: z.string(), reason: z.string() }),
  defineContent("profile_restored", { name: z.string() }),
])

export type NotificationContent = z.infer<typeof notificationContentSchema>
