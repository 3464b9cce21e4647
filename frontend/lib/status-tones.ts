import type { Tone } from "@rules/design-tokens"
import type { MembershipState } from "@rules/membership"
import type { OrderStatus } from "@rules/orders"

export const ORDER_STATUS_TONES: Record<OrderStatus, Tone> = {
  placed: "amber",
  packed: "violet",
  shipped: "blue",
  delivered: "green",
  cancelled: "gray",
}

export const MEMBERSHIP_STATE_TONES: Record<MembershipState, Tone> = {
  active: "green",
  expiring: "amber",
  expired: "red",
}
