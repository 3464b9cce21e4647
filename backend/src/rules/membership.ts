import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays"
import { parseISO } from "date-fns/parseISO"
import { toIndiaTime } from "./india-time.ts"

export const MEMBERSHIP_STATES = ["active", "expiring", "expired"] as const

export type MembershipState = (typeof MEMBERSHIP_STATES)[number]

export const MEMBERSHIP_EXPIRING_DAYS = 30

/** Counts IST calendar days, so it is 0 throughout the last day. */
export function countRemainingDays(endsAt: string, now: Date): number {
  return differenceInCalendarDays(
    parseISO(toIndiaTime(new Date(endsAt)).date),
    parseISO(toIndiaTime(now).date),
  )
}

export function getMembershipState(endsAt: string, now: Date): MembershipState {
  if (new Date(endsAt) <= now) return "expired"
  return countRemainingDays(endsAt, now) <= MEMBERSHIP_EXPIRING_DAYS
    ? "expiring"
    : "active"
}
