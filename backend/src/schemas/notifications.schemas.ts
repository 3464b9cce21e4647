import { z } from "zod"
import { timestampSchema } from "./common.schemas.ts"
import { notificationContentSchema } from "./notification-content.schemas.ts"

export const notificationSchema = z
  .object({
    id: z.uuid(),
    sequence: z.int().meta({ description: "Increases in order of commit" }),
    subjectId: z.uuid().nullable(),
    readAt: timestampSchema.nullable(),
    createdAt: timestampSchema,
  })
  .and(notificationContentSchema)
  .meta({ id: "Notification" })
export type Notification = z.output<typeof notificationSchema>

export const notificationQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,9}$/)
    .transform(Number)
    .optional(),
})
export type NotificationQuery = z.output<typeof notificationQuerySchema>

export const notificationFeedSchema = z
  .object({
    items: z.array(notificationSchema),
    cursor: z.string().meta({ description: "Send it with the next request" }),
  })
  .meta({ id: "NotificationFeed" })
export type NotificationFeed = z.output<typeof notificationFeedSchema>

export const notificationSummarySchema = z.object({ unreadCount: z.int() })

export const notificationReadSchema = z.object({
  throughSequence: z.int32().min(0),
})
export type NotificationRead = z.output<typeof notificationReadSchema>
