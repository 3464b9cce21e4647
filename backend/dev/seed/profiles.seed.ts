import { randomUUID } from "node:crypto"

import { storeMedia } from "../../src/services/media-files.ts"
import { reserveSlug } from "../../src/repositories/profile-slugs.repository.ts"
import { insertProfile } from "../../src/repositories/profiles.repository.ts"
import { drawCafePhotos } from "./cafe-photos.ts"
import { createSamplePdf } from "./sample-pdf.ts"
import type { SeedContext } from "./seed-context.ts"

const CAFE_PROFILE = {
  slug: "chai-katta",
  name: "Asha Kulkarni",
  title: "Owner",
  businessName: "Chai Katta",
  about: "Cutting chai, bun maska and misal near the college gate since 2014.",
  phone: "+919876543210",
  whatsapp: "+919876543210",
  email: "hello@example.in",
  address: "12 FC Road, Shivajinagar, Pune 411004",
  openingHours: "Every day, 7 am – 10 pm",
  links: [
    { label: "Review us", url: "https://g.page/r/chai-katta-sample/review" },
    { label: "Instagram", url: "https://www.instagram.com/chaikatta.sample/" },
    { label: "Order online", url: "https://example.in/order" },
  ],
  published: true,
}

const CATERING_PROFILE = {
  slug: "katta-catering",
  name: "Katta Catering",
  about: "Chai and snacks for offices and family functions of 20 to 300.",
  phone: "+919876543210",
}

const BROCHURE_LINES = [
  "Cutting chai - Rs 15",
  "Masala chai - Rs 25",
  "Bun maska - Rs 35",
  "Kanda poha - Rs 40",
  "Misal pav - Rs 90",
]

export async function seedProfiles({
  database,
  dependencies,
  cafeOwnerId: ownerId,
}: SeedContext): Promise<void> {
  const storeFile = (content: Buffer) =>
    storeMedia(database, dependencies, ownerId, content)

  const photoKeys = []
  for (const photo of await drawCafePhotos()) {
    photoKeys.push(await storeFile(photo))
  }
  const brochure = createSamplePdf("Chai Katta", BROCHURE_LINES)
  const brochureKey = await storeFile(brochure)

  for (const profile of [
    { ...CAFE_PROFILE, photoKeys, brochureKey },
    CATERING_PROFILE,
  ]) {
    const profileId = { ownerId, id: randomUUID() }
    await reserveSlug(database, profileId, profile.slug)
    await insertProfile(database, profileId, profile)
  }
}
