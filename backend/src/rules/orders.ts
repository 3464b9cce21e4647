/** The statuses of an order that is not cancelled, in sequence. */
export const DELIVERY_STATUSES = [
  "placed",
  "packed",
  "shipped",
  "delivered",
] as const

export const ORDER_STATUSES = [...DELIVERY_STATUSES, "cancelled"] as const

export type OrderStatus = (typeof ORDER_STATUSES)[number]

/** The app has a translated name for each of these. */
export const PRODUCT_SKUS = ["nfc_card", "qr_standee", "nfc_tag"] as const

export function isOrderInProgress(status: OrderStatus): boolean {
  return status !== "delivered" && status !== "cancelled"
}

/** An order moves only forwards, may skip a status, and can be cancelled. */
export function listNextOrderStatuses(status: OrderStatus): OrderStatus[] {
  if (!isOrderInProgress(status)) return []
  return ORDER_STATUSES.slice(ORDER_STATUSES.indexOf(status) + 1)
}
