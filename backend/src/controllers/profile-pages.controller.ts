import { buffer } from "node:stream/consumers"
import type { Response } from "express"

import type { Dependencies } from "../dependencies.ts"
import type { MediaStore } from "../gateways/media-store.ts"
import { getMediaFileId } from "../services/media-files.ts"
import { serializeVCard } from "../lib/vcard.ts"
import { sendPage } from "../pages/kit/send-page.ts"
import { profilePage } from "../pages/profile-page.tsx"
import { profileUnavailablePage } from "../pages/profile-unavailable-page.tsx"
import {
  findVisibleProfile,
  type VisibleProfile,
} from "../repositories/public-profiles.repository.ts"
import { getProfilePath } from "../rules/profile-display.ts"

async function readProfilePhoto(
  mediaStore: MediaStore,
  { ownerId, photoKeys: [key] }: VisibleProfile,
): Promise<Buffer | undefined> {
  if (!key) return undefined
  const fileId = getMediaFileId({ ownerId, key }, "small")
  const { stream } = await mediaStore.openFile(fileId)
  return buffer(stream)
}

export async function sendProfilePage(
  { config, pool }: Dependencies,
  slug: string,
  response: Response,
): Promise<void> {
  const profile = await findVisibleProfile(pool, slug)
  if (!profile) return sendPage(response, profileUnavailablePage, {}, 404)

  if (profile.slug !== slug) {
    // Not permanent: the owner can return to an earlier slug.
    response.set("Cache-Control", "no-store")
    return response.redirect(302, getProfilePath(profile.slug))
  }
  sendPage(response, profilePage, { profile, baseUrl: config.publicBaseUrl })
}

export async function sendProfileVCard(
  { config, mediaStore, pool }: Dependencies,
  slug: string,
  response: Response,
): Promise<void> {
  const profile = await findVisibleProfile(pool, slug)
  if (!profile) return sendPage(response, profileUnavailablePage, {}, 404)

  const vCard = serializeVCard({
    name: profile.name,
    organization: profile.businessName,
    title: profile.title,
    phones: [profile.phone, profile.whatsapp],
    email: profile.email,
    address: profile.address,
    url: config.publicBaseUrl + getProfilePath(profile.slug),
    note: [profile.about, profile.openingHours].filter(Boolean).join("\n\n"),
    photoJpeg: await readProfilePhoto(mediaStore, profile),
  })
  response
    .set({
      "Cache-Control": "no-store",
      // "inline" lets iOS show the contact sheet instead of saving a file.
      "Content-Disposition": `inline; filename="${profile.slug}.vcf"`,
      "Content-Type": "text/vcard; charset=utf-8",
    })
    .send(vCard)
}
