import type { Route } from "../lib/route.ts"
import { accountRoutes } from "./account.routes.ts"
import { authRoutes } from "./auth.routes.ts"
import { healthRoutes } from "./health.routes.ts"
import { cardRoutes } from "./cards.routes.ts"
import { menuRoutes } from "./menus.routes.ts"
import { insightRoutes } from "./insights.routes.ts"
import { mediaRoutes } from "./media.routes.ts"
import { profileRoutes } from "./profiles.routes.ts"
import { enquiryRoutes } from "./enquiries.routes.ts"
import { notificationRoutes } from "./notifications.routes.ts"
import { exportRoutes } from "./exports.routes.ts"
import { contactRoutes } from "./contacts.routes.ts"
import { assistantRoutes } from "./assistant.routes.ts"
import { supportRoutes } from "./support.routes.ts"
import { orderRoutes } from "./orders.routes.ts"
import { membershipRoutes } from "./membership.routes.ts"

/** Every operation of the JSON API, in the order of openapi.json. */
export const apiRoutes: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...cardRoutes,
  ...menuRoutes,
  ...insightRoutes,
  ...mediaRoutes,
  ...profileRoutes,
  ...enquiryRoutes,
  ...notificationRoutes,
  ...exportRoutes,
  ...contactRoutes,
  ...assistantRoutes,
  ...supportRoutes,
  ...orderRoutes,
  ...membershipRoutes,
]
