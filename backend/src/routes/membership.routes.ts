import { getMembership } from "../controllers/membership.controller.ts"
import { defineRoute } from "../lib/route.ts"
import { membershipSchema } from "../schemas/membership.schemas.ts"

export const membershipRoutes = [
  defineRoute({
    method: "get",
    path: "/membership",
    operationId: "getMembership",
    summary: "Get the owner's membership, whose state is none without one",
    access: "owner",
    response: membershipSchema,
    handler: getMembership,
  }),
]
