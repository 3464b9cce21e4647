import { randomUUID } from "node:crypto"
import { beforeEach, describe, expect, it } from "vitest"

import { setProfileSuspension } from "../repositories/profiles.repository.ts"
import { MAX_PROFILE_COUNT } from "../rules/profile-limits.ts"
import { createCard } from "../test/cards.factories.ts"
import { uploadPdf, uploadPhoto } from "../test/media.factories.ts"
import { createProfile, patchProfile } from "../test/profiles.factories.ts"
import { setUpTestServer } from "../test/test-server.ts"

const server = setUpTestServer()
const LINK = { label: "Menu", url: "https://example.in/menu" }

let owner
beforeEach(async () => {
  owner = await server.signInOwner()
})

function postProfile(fields, sender = owner) {
  return sender.api.post("/profiles").send({ name: "Asha", ...fields })
}

describe("POST /profiles", () => {
  it("creates a draft with the client's id from a name alone", async () => {
    const id = randomUUID()

    const response = await postProfile({ id })

    expect(response.body).toMatchObject({
      id,
      slug: "asha",
      url: `${server.config.publicBaseUrl}/p/asha`,
      published: false,
      links: [],
    })
  })

  it("normalises fields as people type them", async () => {
    const response = await postProfile({
      slug: "Chai Katta",
      phone: "०९८७६५ ४३२१०",
      links: [{ label: " Menu ", url: "example.in/menu" }],
    })

    expect(response.body).toMatchObject({
      slug: "chai-katta",
      phone: "+919876543210",
      links: [LINK],
    })
  })

  it.each([
    [{ name: " " }, { name: "required" }],
    [{ about: "a".repeat(601) }, { about: "too_long" }],
    [{ links: Array(13).fill(LINK) }, { links: "too_many" }],
    [
      { photoKeys: Array(11).fill(`${randomUUID()}.jpg`) },
      { photoKeys: "too_many" },
    ],
    [
      { links: [{ ...LINK, url: "javascript:alert(1)" }] },
      { "links.0.url": "url_unsupported_scheme" },
    ],
  ])("names the invalid field (%#)", async (fields, expectedErrors) => {
    const response = await postProfile(fields)

    expect(response.body.fields).toEqual(expectedErrors)
  })

  it("refuses another owner's photo", async () => {
    const key = await uploadPhoto(await server.signInOwner())

    const response = await postProfile({ photoKeys: [key] })

    expect(response.body.fields).toEqual({ photoKeys: "unknown_media" })
  })

  it("refuses a PDF as a photo", async () => {
    const response = await postProfile({ photoKeys: [await uploadPdf(owner)] })

    expect(response.body.fields).toEqual({ photoKeys: "wrong_media_type" })
  })

  it("refuses the id of another owner's profile", async () => {
    const { id } = await createProfile(await server.signInOwner())

    expect((await postProfile({ id })).body.code).toBe("id_taken")
  })

  it("refuses a profile beyond the account's limit", async () => {
    await server.pool.query(
      `INSERT INTO profiles (owner_id, slug, name)
       SELECT $1, 'shop-' || number, 'Shop' FROM generate_series(1, $2) AS number`,
      [owner.id, MAX_PROFILE_COUNT],
    )

    expect((await postProfile({})).body.code).toBe("too_many_profiles")
  })
})

describe("slugs", () => {
  it("gives a contested slug to one of two concurrent requests", async () => {
    const otherOwner = await server.signInOwner()

    const responses = await Promise.all([
      postProfile({ slug: "chai" }),
      postProfile({ slug: "chai" }, otherOwner),
    ])

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409])
  })

  it("numbers a preferred slug that is taken", async () => {
    await createProfile(await server.signInOwner(), { slug: "chai" })

    const response = await postProfile({ preferredSlug: "chai" })

    expect(response.body.slug).toBe("chai-2")
  })

  it("keeps a replaced slug reserved", async () => {
    const profile = await createProfile(owner, { slug: "chai" })
    await patchProfile(owner, profile, { slug: "katta" }).expect(200)

    expect((await postProfile({ slug: "chai" })).body.code).toBe("slug_taken")
  })

  it("lets a profile return to its earlier slug", async () => {
    const profile = await createProfile(owner, { slug: "chai" })
    const renamed = await patchProfile(owner, profile, { slug: "katta" })

    const response = await patchProfile(owner, renamed.body, { slug: "chai" })

    expect(response.body.slug).toBe("chai")
  })

  it("keeps a deleted profile's slug from other owners", async () => {
    const { id } = await createProfile(owner, { slug: "chai" })
    await owner.api.delete(`/profiles/${id}`).expect(204)

    const response = await postProfile(
      { slug: "chai" },
      await server.signInOwner(),
    )

    expect(response.body.code).toBe("slug_taken")
  })

  it("lets the owner reuse a deleted profile's slug", async () => {
    const { id } = await createProfile(owner, { slug: "chai" })
    await owner.api.delete(`/profiles/${id}`).expect(204)

    expect((await postProfile({ slug: "chai" })).status).toBe(201)
  })

  it("suggests an available slug for an Indic name", async () => {
    await createProfile(owner, { slug: "chay-katta" })

    const response = await owner.api
      .get("/profiles/slug-suggestion")
      .query({ text: "चाय कट्टा" })

    expect(response.body).toEqual({ slug: "chay-katta-2" })
  })

  it("reports a profile's own slug as available to it", async () => {
    const { id } = await createProfile(owner, { slug: "chai" })

    const response = await owner.api
      .get("/profiles/slug-suggestion")
      .query({ text: "chai", profileId: id })

    expect(response.body).toEqual({ slug: "chai" })
  })
})

describe("PATCH /profiles/:id", () => {
  it("changes only the fields that it receives", async () => {
    const brochureKey = await uploadPdf(owner)
    const profile = await createProfile(owner, { brochureKey, links: [LINK] })

    const { body } = await patchProfile(owner, profile, { businessName: "" })

    expect(body).toEqual({
      ...profile,
      businessName: "",
      updatedAt: body.updatedAt,
    })
  })

  it("returns 409 with the stored profile for a stale updatedAt", async () => {
    const profile = await createProfile(owner)
    const current = await patchProfile(owner, profile, { title: "Owner" })

    const response = await patchProfile(owner, profile, { title: "Chef" })

    expect(response.body).toMatchObject({
      code: "stale_write",
      current: current.body,
    })
  })

  it("returns 404 for another owner's profile", async () => {
    const profile = await createProfile(await server.signInOwner())

    expect((await patchProfile(owner, profile, { name: "A" })).status).toBe(404)
  })

  it("does not lift a suspension by publishing", async () => {
    const profile = await createProfile(owner, { published: false })
    await setProfileSuspension(server.pool, profile.slug, "Spam")

    const response = await patchProfile(owner, profile, { published: true })

    expect(response.body).toMatchObject({
      isLive: false,
      suspensionReason: "Spam",
    })
  })
})

describe("DELETE /profiles/:id", () => {
  it("removes the profile from the list", async () => {
    const { id } = await createProfile(owner)

    await owner.api.delete(`/profiles/${id}`).expect(204)

    expect((await owner.api.get("/profiles")).body.items).toEqual([])
  })

  it("returns 409 profile_in_use while a card opens the profile", async () => {
    const { id } = await createProfile(owner)
    await createCard(server, owner, { destType: "profile", profileId: id })

    const response = await owner.api.delete(`/profiles/${id}`)

    expect(response.body.code).toBe("profile_in_use")
  })

  it("returns 409 profile_suspended during a suspension", async () => {
    const { id, slug } = await createProfile(owner)
    await setProfileSuspension(server.pool, slug, "Spam")

    const response = await owner.api.delete(`/profiles/${id}`)

    expect(response.body.code).toBe("profile_suspended")
  })

  it("returns 404 for another owner's profile", async () => {
    const { id } = await createProfile(await server.signInOwner())

    expect((await owner.api.delete(`/profiles/${id}`)).status).toBe(404)
  })
})
