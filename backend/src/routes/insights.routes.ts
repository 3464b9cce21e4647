import { getInsights } from "../controllers/insights.controller.ts"
import { defineRoute } from "../lib/route.ts"
import {
  insightsQuerySchema,
  insightsSchema,
} from "../schemas/insights.schemas.ts"

export const insightRoutes = [
  defineRoute({
    method: "get",
    path: "/insights",
    operationId: "getInsights",
    summary: "List taps per card and IST day, with hourly counts",
    access: "owner",
    query: insightsQuerySchema,
    response: insightsSchema,
    handler: getInsights,
  }),
]
