import { addDays } from "date-fns/addDays"
import { subHours } from "date-fns/subHours"
import { upsertMembership } from "../../src/repositories/memberships.repository.ts"
import {
  insertOrder,
  recordOrderStatus,
} from "../../src/repositories/orders.repository.ts"
import type { OrderStatus } from "../../src/rules/orders.ts"
import type { Order } from "../../src/schemas/orders.schemas.ts"
import type { SeedContext } from "./seed-context.ts"

type SeedOrder = {
  items: Order["items"]
  ageHours: number
  changes: { status: OrderStatus; ageHours: number; note?: string }[]
}

const ORDERS: SeedOrder[] = [
  {
    items: [
      { sku: "qr_standee", qty: 6 },
      { sku: "nfc_card", qty: 3 },
    ],
    ageHours: 2_320,
    changes: [
      { status: "packed", ageHours: 2_298 },
      { status: "shipped", ageHours: 2_275 },
      { status: "delivered", ageHours: 2_206 },
    ],
  },
  {
    items: [
      { sku: "qr_standee", qty: 4 },
      { sku: "nfc_tag", qty: 10 },
    ],
    ageHours: 86,
    changes: [
      { status: "packed", ageHours: 63 },
      { status: "shipped", ageHours: 40, note: "Speed Post, EM482915736IN" },
    ],
  },
]

export async function seedOrders({
  database,
  cafeOwnerId: ownerId,
  now,
}: SeedContext): Promise<void> {
  for (const { items, ageHours, changes } of ORDERS) {
    const placedAt = subHours(now, ageHours)
    const order = await insertOrder(database, { ownerId, items }, placedAt)
    for (const { status, ageHours, note = null } of changes) {
      const at = subHours(now, ageHours)
      await recordOrderStatus(database, order.id, { status, at, note })
    }
  }
  await upsertMembership(database, {
    ownerId,
    plan: "Business",
    endsAt: addDays(now, 215).toISOString(),
  })
}
