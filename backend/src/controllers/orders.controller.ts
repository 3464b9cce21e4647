import type { OwnerContext } from "../lib/route.ts"
import { listOwnerOrders } from "../repositories/orders.repository.ts"
import type { List } from "../schemas/common.schemas.ts"
import type { Order } from "../schemas/orders.schemas.ts"

export async function listOrders({
  database,
  user,
}: OwnerContext): Promise<List<Order>> {
  return { items: await listOwnerOrders(database, user.id), nextCursor: null }
}
