import ICAL from "ical.js"
import sharp from "sharp"
import fc from "fast-check"
import { beforeEach, describe, expect, it } from "vitest"

import { setProfileSuspension } from "../repositories/profiles.repository.ts"
import { MAX_PROFILE_LENGTHS } from "../rules/profile-limits.ts"
import { uploadPdf, uploadPhoto } from "../test/media.factories.ts"
import { createProfile, patchProfile } from "../test/profiles.factories.ts"
import { setUpTestServer } from "../test/test-server.ts"

const server = setUpTestServer()

let owner
beforeEach(async () => {
  owner = await server.signInOwner()
})

/** Random text compresses worst. */
function generateText(alphabet, length, seed) {
  const character = fc.noBias(fc.constantFrom(...alphabet))
  return fc.sample(character, { numRuns: length, seed }).join("")
}

async function getVCard(slug) {
  const response = await server.api.get(`/p/${slug}/contact.vcf`).expect(200)
  return new ICAL.Component(ICAL.parse(response.text))
}

describe("GET /p/:slug", () => {
  it("shows a name with markup as typed", async () => {
    await createProfile(owner, {
      slug: "rao",
      businessName: "<b>Rao</b> & Sons",
    })

    const response = await server.api.get("/p/rao")

    expect(response.text).toContain(
      "<h1>&lt;b&gt;Rao&lt;/b&gt; &amp; Sons</h1>",
    )
  })

  it.each([
    [{ phone: "98765 43210" }, "tel:+919876543210"],
    [{ whatsapp: "98765 43210" }, "https://wa.me/919876543210"],
    [{ email: "a?cc=b@example.in" }, "mailto:a%3Fcc%3Db@example.in"],
    [{ address: "FC Road\nPune" }, "destination=FC%20Road%2C%20Pune"],
  ])("links %j to %s", async (fields, expectedLink) => {
    await createProfile(owner, { slug: "chai", ...fields })

    expect((await server.api.get("/p/chai")).text).toContain(`${expectedLink}"`)
  })

  it("gives link previews the absolute address of the profile photo", async () => {
    const key = await uploadPhoto(owner)
    await createProfile(owner, { slug: "chai", photoKeys: [key] })

    const response = await server.api.get("/p/chai")

    expect(response.text).toContain(
      `<meta property="og:image" content="${server.config.publicBaseUrl}/media/${key}?size=medium"/>`,
    )
  })

  it("stays under 30 KB compressed with every field at its limit", async () => {
    const { linkLabel, ...maxLengths } = MAX_PROFILE_LENGTHS
    const consonants = "कखगघचछजझटठडढणतथदधनपफबभमयरलवशषसह"
    const pathCharacters = "abcdefghijklmnopqrstuvwxyz0123456789"
    const fields = Object.fromEntries(
      Object.entries(maxLengths).map(([field, length], index) => [
        field,
        generateText(consonants, length, index),
      ]),
    )
    await createProfile(owner, {
      ...fields,
      slug: "chai",
      phone: "9876543210",
      whatsapp: "9876543210",
      brochureKey: await uploadPdf(owner),
      photoKeys: await Promise.all(Array(10).fill(owner).map(uploadPhoto)),
      links: Array.from({ length: 12 }, (_, index) => ({
        label: generateText(consonants, linkLabel, index + 10),
        url: `https://example.in/${generateText(pathCharacters, 2000, index)}`,
      })),
    })

    const response = await server.api.get("/p/chai").expect(200)

    expect(Number(response.headers["content-length"])).toBeLessThan(30_000)
  })

  it("shows an edit on the next request", async () => {
    const profile = await createProfile(owner, { slug: "chai" })
    await server.api.get("/p/chai")

    await patchProfile(owner, profile, { about: "Now open on Sundays" })

    expect((await server.api.get("/p/chai")).text).toContain(
      "Now open on Sundays",
    )
  })

  it.each(["chai", "KATTA"])(
    "redirects /p/%s to the current slug",
    async (slug) => {
      const profile = await createProfile(owner, { slug: "chai" })
      await patchProfile(owner, profile, { slug: "katta" })

      const response = await server.api.get(`/p/${slug}`)

      expect([response.status, response.headers.location]).toEqual([
        302,
        "/p/katta",
      ])
    },
  )

  it.each(["unknown", "%00"])("returns 404 for the slug %s", async (slug) => {
    expect((await server.api.get(`/p/${slug}`)).status).toBe(404)
  })
})

describe.each(["/p/chai", "/p/chai/contact.vcf"])("GET %s", (path) => {
  it.each([
    [
      "unpublished",
      (profile) => patchProfile(owner, profile, { published: false }),
    ],
    ["suspended", () => setProfileSuspension(server.pool, "chai", "Spam")],
    ["awaiting account deletion", () => owner.api.delete("/me")],
  ])("shows 'Profile not available' when %s", async (_state, takeOffline) => {
    await takeOffline(await createProfile(owner, { slug: "chai" }))

    const response = await server.api.get(path)

    expect(response.status).toBe(404)
    expect(response.text).toContain("Profile not available")
  })
})

describe("GET /p/:slug/contact.vcf", () => {
  it("holds the name, business and phone number", async () => {
    const name = "क".repeat(30)
    await createProfile(owner, {
      slug: "rao",
      name,
      businessName: "Rao, Sons; Co",
      phone: "9876543210",
    })

    const card = await getVCard("rao")

    expect(
      ["fn", "org", "tel"].map((property) =>
        card.getFirstPropertyValue(property),
      ),
    ).toEqual([name, "Rao, Sons; Co", "+919876543210"])
  })

  it("embeds the profile photo", async () => {
    await createProfile(owner, {
      slug: "chai",
      photoKeys: [await uploadPhoto(owner)],
    })

    const card = await getVCard("chai")

    const photo = Buffer.from(
      card.getFirstPropertyValue("photo").toString(),
      "base64",
    )
    expect(await sharp(photo).metadata()).toMatchObject({
      format: "jpeg",
      width: 320,
    })
  })
})
