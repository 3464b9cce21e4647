import { getOnlyRow, type Queryable } from "../lib/database.ts"
import type { OrderStatus } from "../rules/orders.ts"
import type { Order } from "../schemas/orders.schemas.ts"

const ORDER_COLUMNS = `
  id, number, owner_id AS "ownerId", items, status, timeline,
  created_at AS "createdAt", updated_at AS "updatedAt"`

type StatusChange = { status: OrderStatus; at: Date; note: string | null }

/** Newest first. */
export async function listOwnerOrders(
  database: Queryable,
  ownerId: string,
): Promise<Order[]> {
  const { rows } = await database.query<Order>(
    `SELECT ${ORDER_COLUMNS} FROM orders
     WHERE owner_id = $1 ORDER BY number DESC`,
    [ownerId],
  )
  return rows
}

/** Oldest first, across all owners. */
export async function listOrdersByStatus(
  database: Queryable,
  statuses: OrderStatus[],
): Promise<(Order & { ownerPhone: string | null })[]> {
  const { rows } = await database.query<Order & { ownerPhone: string | null }>(
    `SELECT ${ORDER_COLUMNS},
       (SELECT phone FROM users WHERE users.id = owner_id) AS "ownerPhone"
     FROM orders WHERE status = ANY($1) ORDER BY number`,
    [statuses],
  )
  return rows
}

export async function lockOrder(
  transaction: Queryable,
  orderNumber: number,
): Promise<Order | undefined> {
  const { rows } = await transaction.query<Order>(
    `SELECT ${ORDER_COLUMNS} FROM orders WHERE number = $1 FOR UPDATE`,
    [orderNumber],
  )
  return rows[0]
}

export async function insertOrder(
  database: Queryable,
  { ownerId, items }: Pick<Order, "ownerId" | "items">,
  now: Date,
): Promise<Order> {
  const placement: StatusChange = { status: "placed", at: now, note: null }
  return getOnlyRow(
    await database.query<Order>(
      `INSERT INTO orders
         (owner_id, items, status, timeline, created_at, updated_at)
       VALUES ($1, $2, 'placed', $3, $4, $4) RETURNING ${ORDER_COLUMNS}`,
      [ownerId, JSON.stringify(items), JSON.stringify([placement]), now],
    ),
  )
}

export async function recordOrderStatus(
  database: Queryable,
  orderId: string,
  change: StatusChange,
): Promise<void> {
  await database.query(
    `UPDATE orders SET status = $2, updated_at = $3, timeline = timeline || $4
     WHERE id = $1`,
    [orderId, change.status, change.at, JSON.stringify([change])],
  )
}
