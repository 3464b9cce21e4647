import { upsertMembership } from "../repositories/memberships.repository.ts"
import { insertOrder } from "../repositories/orders.repository.ts"
import {
  buildTimeWindow,
  createCard,
  patchCard,
  tapCard,
} from "./cards.factories.ts"
import { createEnquiry } from "./enquiries.factories.ts"
import { uploadPdf, uploadPhoto } from "./media.factories.ts"
import { createMenu } from "./menus.factories.ts"
import { createProfile } from "./profiles.factories.ts"

async function postRecord(owner, path, body) {
  const response = await owner.api
    .post(path)
    .set("Idempotency-Key", crypto.randomUUID())
    .send(body)
    .expect(201)
  return response.body
}

/** Creates an owner with a row in every table; `records` is keyed by API path. */
export async function createPopulatedOwner(server) {
  const owner = await server.signInOwner({ phone: null })
  await owner.api.post("/auth/phone/start").send({ phone: "9876543210" })
  await server.pool.query(
    "UPDATE users SET phone = '+919876543210', phone_verified_at = now() WHERE id = $1",
    [owner.id],
  )

  const key = await uploadPhoto(owner)
  const profile = await createProfile(owner, {
    photoKeys: [await uploadPhoto(owner)],
  })
  const menu = await createMenu(owner, { mediaKeys: [await uploadPdf(owner)] })
  const card = await createCard(server, owner, {
    destType: "profile",
    profileId: profile.id,
  })
  const editedCard = await patchCard(owner, card, {
    timeWindows: [
      buildTimeWindow({
        destType: "upi",
        destValue: "shop@okbank",
        payeeName: "Shop",
      }),
    ],
  }).expect(200)
  await tapCard(server, card)
  await owner.api.post(`/cards/${(await createCard(server, owner)).id}/release`)

  const now = server.clock.now()
  await insertOrder(
    server.pool,
    { ownerId: owner.id, items: [{ sku: "nfc_card", qty: 1 }] },
    now,
  )
  await upsertMembership(server.pool, {
    ownerId: owner.id,
    plan: "Business",
    endsAt: now.toISOString(),
  })

  await server.pool.query(
    "INSERT INTO unread_sms_attempts VALUES ($1, current_date, 1)",
    [owner.id],
  )

  const records = {
    cards: editedCard.body,
    contacts: await postRecord(owner, "/contacts", {
      name: "Dev Patel",
      cardPhotoKey: key,
    }),
    enquiries: await createEnquiry(server, owner),
    media: { key },
    menus: menu,
    profiles: profile,
    support: await postRecord(owner, "/support", {
      category: "card",
      subject: "Help",
      message: "My card broke",
      screenshotKey: key,
    }),
  }
  return { ...owner, records }
}
