import { z } from "zod"
import { checkHealth } from "../controllers/health.controller.ts"
import { defineRoute } from "../lib/route.ts"

export const healthRoutes = [
  defineRoute({
    method: "get",
    path: "/health",
    operationId: "checkHealth",
    summary: "Check that the database answers",
    access: "public",
    response: z.object({ status: z.literal("ok") }),
    handler: checkHealth,
  }),
]
