import { beforeEach, describe, expect, it, vi } from "vitest"
import { MAX_ENQUIRIES_PER_IP_PER_HOUR } from "../rules/enquiry-limits.ts"
import {
  createEnquiry,
  listItems,
  postEnquiry,
} from "../test/enquiries.factories.ts"
import { createProfile, patchProfile } from "../test/profiles.factories.ts"
import { setUpTestServer } from "../test/test-server.ts"

const server = setUpTestServer()
let owner
let profile

beforeEach(async () => {
  owner = await server.signInOwner()
  profile = await createProfile(owner)
})

function postEnquiries(count) {
  return Promise.all(
    Array.from({ length: count }, () => postEnquiry(server, profile)),
  )
}

const countStatus = (responses, status) =>
  responses.filter((response) => response.status === status).length

describe("POST /p/:slug/enquiries", () => {
  it("lists the enquiry as new and unread", async () => {
    await postEnquiry(server, profile).expect(303)

    expect(await listItems(owner, "/enquiries")).toMatchObject([
      {
        name: "Rohan Mehta",
        phone: "+919876543212",
        profileId: profile.id,
        profileName: "Chai Katta",
        state: "new",
        readAt: null,
      },
    ])
  })

  it("redirects to an unguessable page in the customer's language", async () => {
    const response = await postEnquiry(server, profile).query({ lang: "ta" })

    expect(response.headers.location).toMatch(/^\/e\/[\w-]{24}\?lang=ta$/)
  })

  it("notifies the owner without the message", async () => {
    await postEnquiry(server, profile)

    const [notification] = await listItems(owner, "/notifications")
    expect(notification.data).toEqual({
      customerName: "Rohan Mehta",
      profileName: "Chai Katta",
    })
  })

  it("counts a line break as one character", async () => {
    const message = `${"क\r\n".repeat(499)}कक`

    await postEnquiry(server, profile, { message }).expect(303)
  })

  it("removes NUL from the message", async () => {
    await postEnquiry(server, profile, { message: "Hel\0lo" })

    expect(await listItems(owner, "/enquiries")).toMatchObject([
      { message: "Hello" },
    ])
  })

  it.each([
    [{ name: "  " }, "Enter your name"],
    [{ name: ["Rohan", "Mehta"] }, "Enter your name"],
    [{ phone: "" }, "Enter your mobile number"],
    [{ phone: "5876543210" }, "Enter a 10-digit Indian mobile number"],
    [{ message: "" }, "Write your message"],
    [{ message: "क".repeat(1001) }, "Use 1000 characters or fewer"],
  ])("names the cause for invalid input %#", async (fields, expectedText) => {
    const response = await postEnquiry(server, profile, fields).expect(400)

    expect(response.text).toContain(expectedText)
  })

  it("returns 400 for a request without a body", async () => {
    await server.api.post(`/p/${profile.slug}/enquiries`).expect(400)
  })

  it("keeps the typed input, as text, on a validation error", async () => {
    const response = await postEnquiry(server, profile, {
      phone: "12345",
      message: "<b>Rao</b> & Sons",
    })

    expect(response.text).toContain('value="12345"')
    expect(response.text).toContain(
      "&lt;b&gt;Rao&lt;/b&gt; &amp; Sons</textarea>",
    )
  })

  it("keeps the typed input when the database is unavailable", async () => {
    vi.spyOn(server.pool, "query").mockRejectedValueOnce(
      new Error("Connection terminated"),
    )

    const response = await postEnquiry(server, profile).expect(503)

    expect(response.text).toContain("Do you cater for 40 people?</textarea>")
  })

  it("returns 404 for an unpublished profile", async () => {
    await patchProfile(owner, profile, { published: false })

    await postEnquiry(server, profile).expect(404)
  })

  it("accepts a form that was loaded under a replaced slug", async () => {
    await patchProfile(owner, profile, { slug: "katta-pune" }).expect(200)

    await postEnquiry(server, profile).expect(303)
  })
})

describe("enquiry limits", () => {
  it("accepts exactly 3 of 12 concurrent enquiries from one phone", async () => {
    const responses = await postEnquiries(12)

    expect([countStatus(responses, 303), countStatus(responses, 429)]).toEqual([
      3, 9,
    ])
  })

  it.each(["+91-98765-43212", "098765 43212", "९८७६५४३२१२"])(
    "counts %s as the same phone",
    async (phone) => {
      await postEnquiries(3)

      await postEnquiry(server, profile, { phone }).expect(429)
    },
  )

  it("says how long to wait and keeps the message", async () => {
    server.clock.setTime("2027-01-11T06:00:00Z")
    await postEnquiries(3)
    server.clock.advanceSeconds(20 * 60)

    const response = await postEnquiry(server, profile).expect(
      "Retry-After",
      "2400",
    )

    expect(response.text).toContain("Try again in 40 minutes")
    expect(response.text).toContain("Do you cater for 40 people?</textarea>")
  })

  it("allows one more enquiry when the oldest is an hour old", async () => {
    server.clock.setTime("2027-01-11T06:00:00Z")
    await postEnquiries(1)
    server.clock.setTime("2027-01-11T06:59:00Z")
    await postEnquiries(2)
    server.clock.setTime("2027-01-11T07:00:00Z")

    expect(countStatus(await postEnquiries(3), 303)).toBe(1)
  })

  it("counts each profile separately", async () => {
    await postEnquiries(3)

    await postEnquiry(server, await createProfile(owner)).expect(303)
  })

  it("limits one IP address whatever X-Forwarded-For says", async () => {
    for (let index = 0; index < MAX_ENQUIRIES_PER_IP_PER_HOUR; index++) {
      await postEnquiry(server, profile, { phone: 9100000000 + index }).expect(
        303,
      )
    }

    await postEnquiry(server, profile)
      .set("X-Forwarded-For", "203.0.113.7")
      .expect(429)
  })
})

describe("GET /e/:accessToken", () => {
  it("shows the message and the reply as text", async () => {
    const enquiry = await createEnquiry(server, owner, {
      message: "<b>Rao</b>",
    })
    await owner.api
      .post(`/enquiries/${enquiry.id}/replies`)
      .send({ text: "<i>Yes</i>" })

    const { text } = await server.api.get(enquiry.pagePath).expect(200)

    expect(text).toMatch(/&lt;b&gt;Rao&lt;\/b&gt;.*&lt;i&gt;Yes&lt;\/i&gt;/)
  })

  it("does not show the customer's phone number", async () => {
    const { pagePath } = await createEnquiry(server, owner)

    expect((await server.api.get(pagePath)).text).not.toContain("43212")
  })

  it("keeps its address out of caches, referrers and search engines", async () => {
    const { pagePath } = await createEnquiry(server, owner)

    await server.api
      .get(pagePath)
      .expect("Cache-Control", "no-store")
      .expect("Referrer-Policy", "no-referrer")
      .expect(/name="robots" content="noindex"/)
  })

  it("remains available after the profile is deleted", async () => {
    const { pagePath, profileId } = await createEnquiry(server, owner)
    await owner.api.delete(`/profiles/${profileId}`).expect(204)

    await server.api.get(pagePath).expect(200, /Chai Katta/)
  })

  it("returns 404 once the owner requests deletion", async () => {
    const { pagePath } = await createEnquiry(server, owner)
    await owner.api.delete("/me").expect(204)

    await server.api.get(pagePath).expect(404)
  })

  it.each(["unknown-token", "%00"])(
    "returns 404 for token %s",
    async (token) => {
      await server.api.get(`/e/${token}`).expect(404, /Enquiry not found/)
    },
  )
})
