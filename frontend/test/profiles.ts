import { buildCard, buildPage } from "./cards"

export function buildProfile(overrides = {}) {
  return {
    id: "profile-1",
    ownerId: "user-1",
    slug: "chai-katta",
    url: "https://tapsetu.test/p/chai-katta",
    name: "Asha Kulkarni",
    title: "Owner",
    businessName: "Chai Katta",
    about: "",
    phone: "",
    whatsapp: "",
    email: "",
    address: "",
    openingHours: "",
    photoKeys: [],
    links: [],
    brochureKey: null,
    published: true,
    isLive: true,
    suspensionReason: null,
    enquiryCount: 0,
    updatedAt: "2027-01-01T04:30:00.000Z",
    ...overrides,
  }
}

export function buildDraftProfile(overrides = {}) {
  return buildProfile({ published: false, isLive: false, ...overrides })
}

/** A card that opens `buildProfile()`. */
export function buildProfileCard(overrides = {}) {
  return buildCard({
    destType: "profile",
    profileId: "profile-1",
    ...overrides,
  })
}

export function createUploadResponse(key) {
  return new Response(JSON.stringify({ key }), { status: 201 })
}

/** Fake API routes that keep `initialProfiles` and apply edits to them. */
export function createProfileRoutes(initialProfiles, cards = []) {
  const profilesById = new Map(
    initialProfiles.map((profile) => [profile.id, profile]),
  )
  let uploadCount = 0

  function storeProfile(profile) {
    profilesById.set(profile.id, { ...profile, isLive: profile.published })
    return profilesById.get(profile.id)
  }

  return {
    "GET /cards": buildPage(cards),
    "GET /profiles": () => buildPage([...profilesById.values()]),
    "GET /profiles/slug-suggestion": ({ query }) => ({
      slug: query.text.toLowerCase().replaceAll(" ", "-"),
    }),
    "POST /profiles": ({ body }) => storeProfile(buildProfile(body)),
    "PATCH /profiles/:id": ({ params, body }) =>
      storeProfile({
        ...profilesById.get(params.id),
        ...body,
        updatedAt: new Date(Date.parse(body.updatedAt) + 1).toISOString(),
      }),
    "DELETE /profiles/:id": ({ params }) => void profilesById.delete(params.id),
    "POST /media": () => createUploadResponse(`upload-${++uploadCount}`),
  }
}
