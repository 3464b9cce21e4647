import type { DestinationInput } from "../../src/rules/destination.ts"
import type { TimeWindowInput } from "../../src/rules/time-windows.ts"
import type { Card } from "../../src/schemas/cards.schemas.ts"
import type { TapPattern } from "./taps.seed.ts"

export type CafeCard = Pick<Card, "name" | "kind"> &
  Partial<Pick<Card, "code" | "state">> &
  Omit<TapPattern, "cardId"> & {
    destination: DestinationInput
    /** An earlier destination, for the card's history. */
    firstDestination?: DestinationInput
    timeWindows?: TimeWindowInput[]
  }

const TABLE_TAPS_PER_DAY = [23, 11, 9, 8, 7, 7, 5, 4]
const INACTIVE_TABLE_NUMBER = 6

export function listCafeCards({
  profileId,
  menuId,
}: {
  profileId: string
  menuId: string
}): CafeCard[] {
  const menu: DestinationInput = { destType: "menu", menuId }
  const tableCards = TABLE_TAPS_PER_DAY.map((tapsPerDay, index): CafeCard => ({
    name: `Table ${index + 1}`,
    kind: "qr_standee",
    destination: menu,
    tapsPerDay,
    idleDayCount: index + 1 === INACTIVE_TABLE_NUMBER ? 4 : 0,
  }))

  return [
    {
      name: "Billing counter",
      code: "4HB8W1NC6ZPE",
      kind: "qr_standee",
      destination: {
        destType: "upi",
        destValue: "chaikatta@okbank",
        payeeName: "Chai Katta",
      },
      firstDestination: {
        destType: "upi",
        destValue: "asha.kulkarni@okbank",
        payeeName: "Asha Kulkarni",
      },
      tapsPerDay: 45,
    },
    {
      name: "Front door",
      code: "7KQ4M2XD9RTA",
      kind: "nfc_card",
      destination: {
        destType: "review",
        destValue: "g.page/r/chai-katta-sample/review",
      },
      firstDestination: { destType: "website", destValue: "example.in" },
      tapsPerDay: 17,
    },
    {
      name: "Asha's card",
      kind: "nfc_card",
      destination: { destType: "profile", profileId },
      tapsPerDay: 12,
    },
    {
      name: "Parcel window",
      kind: "qr_standee",
      destination: { destType: "whatsapp", destValue: "9876543210" },
      timeWindows: [
        {
          ...menu,
          weekdays: [1, 2, 3, 4, 5],
          startMinute: 12 * 60,
          endMinute: 15 * 60,
        },
      ],
      tapsPerDay: 8,
    },
    {
      name: "Selfie wall",
      kind: "nfc_card",
      state: "paused",
      destination: { destType: "instagram", destValue: "chaikatta.sample" },
      tapsPerDay: 3,
    },
    ...tableCards,
  ]
}
