import { z } from "zod"
import { ORDER_STATUSES } from "../rules/orders.ts"
import { timestampSchema } from "./common.schemas.ts"

const orderStatusSchema = z.enum(ORDER_STATUSES)

export const orderSchema = z
  .object({
    id: z.uuid(),
    number: z.int(),
    ownerId: z.uuid(),
    items: z.array(z.object({ sku: z.string(), qty: z.int() })),
    status: orderStatusSchema,
    timeline: z.array(
      z.object({
        status: orderStatusSchema,
        at: timestampSchema,
        note: z.string().nullable(),
      }),
    ),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .meta({ id: "Order" })

export type Order = z.output<typeof orderSchema>
