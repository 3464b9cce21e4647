import { listOrders } from "../controllers/orders.controller.ts"
import { defineRoute } from "../lib/route.ts"
import { createListSchema } from "../schemas/common.schemas.ts"
import { orderSchema } from "../schemas/orders.schemas.ts"

export const orderRoutes = [
  defineRoute({
    method: "get",
    path: "/orders",
    operationId: "listOrders",
    summary: "List the owner's orders, newest first",
    access: "owner",
    response: createListSchema(orderSchema),
    handler: listOrders,
  }),
]
