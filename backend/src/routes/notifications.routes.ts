import {
  getNotificationFeed,
  getNotificationPage,
  getNotificationSummary,
  readNotifications,
} from "../controllers/notifications.controller.ts"
import { defineRoute } from "../lib/route.ts"
import { createListSchema } from "../schemas/common.schemas.ts"
import {
  notificationFeedSchema,
  notificationQuerySchema,
  notificationReadSchema,
  notificationSchema,
  notificationSummarySchema,
} from "../schemas/notifications.schemas.ts"

export const notificationRoutes = [
  defineRoute({
    method: "get",
    path: "/notifications",
    operationId: "listNotifications",
    summary: "List notifications, newest first",
    access: "owner",
    query: notificationQuerySchema,
    response: createListSchema(notificationSchema),
    handler: getNotificationPage,
  }),
  defineRoute({
    method: "get",
    path: "/notifications/feed",
    operationId: "getNotificationFeed",
    summary: "Get the unread notifications after a cursor, oldest first",
    access: "owner",
    query: notificationQuerySchema,
    response: notificationFeedSchema,
    handler: getNotificationFeed,
  }),
  defineRoute({
    method: "get",
    path: "/notifications/summary",
    operationId: "getNotificationSummary",
    summary: "Count unread notifications",
    access: "owner",
    response: notificationSummarySchema,
    handler: getNotificationSummary,
  }),
  defineRoute({
    method: "post",
    path: "/notifications/read",
    operationId: "readNotifications",
    summary: "Mark notifications as read, up to a sequence number",
    access: "owner",
    body: notificationReadSchema,
    handler: readNotifications,
  }),
]
