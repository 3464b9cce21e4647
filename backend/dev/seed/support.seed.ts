import { subDays } from "date-fns/subDays"
import { subHours } from "date-fns/subHours"
import {
  appendSupportReply,
  insertSupportRequest,
  setSupportRequestClosed,
} from "../../src/repositories/support.repository.ts"
import type { SeedContext } from "./seed-context.ts"

async function seedClosedRequest({ database, cafeOwnerId, now }: SeedContext) {
  const request = await insertSupportRequest(
    database,
    cafeOwnerId,
    {
      category: "order",
      subject: "GST invoice for my first order",
      message: "Please send the invoice with our GST number on it.",
    },
    subDays(now, 81),
  )
  await appendSupportReply(database, request, {
    author: "support",
    text: "We have emailed you the invoice with your GST number.",
    at: subDays(now, 80).toISOString(),
  })
  await appendSupportReply(database, request, {
    author: "owner",
    text: "Got it, thank you.",
    at: subDays(now, 79).toISOString(),
  })
  await setSupportRequestClosed(database, request, subDays(now, 79))
}

async function seedAnsweredRequest({
  database,
  cafeOwnerId,
  now,
}: SeedContext) {
  const request = await insertSupportRequest(
    database,
    cafeOwnerId,
    {
      category: "card",
      subject: "Front door card is slow to tap",
      message:
        "Some customers have to tap the front door card three or four times. The QR on it scans fine.",
    },
    subHours(now, 19),
  )
  await appendSupportReply(database, request, {
    author: "support",
    text: "Namaste Asha. Is the card stuck on the metal door frame? Metal weakens NFC. Move it to the glass or the wall and it should read on the first tap.",
    at: subHours(now, 14).toISOString(),
  })
}

export async function seedSupport(context: SeedContext): Promise<void> {
  await seedClosedRequest(context)
  await seedAnsweredRequest(context)
}
