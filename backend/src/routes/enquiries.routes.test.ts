import { beforeEach, describe, expect, it } from "vitest"
import { MAX_REPLIES_PER_ENQUIRY } from "../rules/enquiry-limits.ts"
import {
  createEnquiry,
  insertEnquiries,
  listItems,
} from "../test/enquiries.factories.ts"
import { setUpTestServer } from "../test/test-server.ts"

const server = setUpTestServer()
let owner
let enquiry

beforeEach(async () => {
  server.clock.setTime("2027-01-11T06:00:00Z")
  owner = await server.signInOwner()
  enquiry = await createEnquiry(server, owner)
  server.clock.advanceSeconds(60)
})

const postReply = (text = "Yes, we do.") =>
  owner.api.post(`/enquiries/${enquiry.id}/replies`).send({ text })

const patchState = (state) =>
  owner.api.patch(`/enquiries/${enquiry.id}`).send({ state })

describe("GET /enquiries", () => {
  it("lists the newest first", async () => {
    await createEnquiry(server, owner, { name: "Farah Ansari" })

    expect(await listItems(owner, "/enquiries")).toMatchObject([
      { name: "Farah Ansari" },
      { name: "Rohan Mehta" },
    ])
  })

  it("filters by state", async () => {
    await createEnquiry(server, owner)
    await postReply()

    expect(await listItems(owner, "/enquiries?state=replied")).toMatchObject([
      { id: enquiry.id },
    ])
  })

  it("returns each enquiry once across pages with equal createdAt", async () => {
    await insertEnquiries(server, owner, 70)

    const { body: firstPage } = await owner.api.get("/enquiries")
    const { body: lastPage } = await owner.api
      .get("/enquiries")
      .query({ cursor: firstPage.nextCursor })

    const ids = [...firstPage.items, ...lastPage.items].map(({ id }) => id)
    expect([ids.length, new Set(ids).size, lastPage.nextCursor]).toEqual([
      71,
      71,
      null,
    ])
  })

  it("omits another owner's enquiries", async () => {
    expect(await listItems(await server.signInOwner(), "/enquiries")).toEqual(
      [],
    )
  })
})

describe("GET /enquiries/summary", () => {
  it("counts a read enquiry as new but not as unread", async () => {
    await createEnquiry(server, owner)
    await owner.api.post(`/enquiries/${enquiry.id}/read`)

    await owner.api.get("/enquiries/summary").expect({
      unreadCount: 1,
      newCount: 2,
      latestCreatedAt: "2027-01-11T06:01:00.000Z",
    })
  })
})

describe("POST /enquiries/:id/read", () => {
  it("keeps the time of the first read", async () => {
    await owner.api.post(`/enquiries/${enquiry.id}/read`)
    server.clock.advanceSeconds(60)

    const { body } = await owner.api.post(`/enquiries/${enquiry.id}/read`)

    expect(body.readAt).toBe("2027-01-11T06:01:00.000Z")
  })

  it("marks the enquiry's notification as read", async () => {
    await owner.api.post(`/enquiries/${enquiry.id}/read`)

    await owner.api.get("/notifications/summary").expect({ unreadCount: 0 })
  })
})

describe("POST /enquiries/:id/replies", () => {
  it("stores the reply and sets the state to replied", async () => {
    const { body } = await postReply(" Yes, we do. ").expect(201)

    const at = "2027-01-11T06:01:00.000Z"
    expect(body).toMatchObject({
      state: "replied",
      readAt: at,
      replies: [{ text: "Yes, we do.", at }],
    })
  })

  it("applies a repeated Idempotency-Key once", async () => {
    await postReply().set("Idempotency-Key", "reply-1")
    await postReply().set("Idempotency-Key", "reply-1").expect(201)

    const [{ replies }] = await listItems(owner, "/enquiries")
    expect(replies).toHaveLength(1)
  })

  it("keeps every one of several concurrent replies", async () => {
    await Promise.all(["a", "b", "c", "d"].map((text) => postReply(text)))

    const [{ replies }] = await listItems(owner, "/enquiries")
    expect(replies).toHaveLength(4)
  })

  it.each([
    ["required", " \n"],
    ["too_long", "a".repeat(1001)],
  ])("returns the field error %s", async (code, text) => {
    const { body } = await postReply(text).expect(400)

    expect(body.fields).toEqual({ text: code })
  })

  it("returns 409 too_many_replies at the reply limit", async () => {
    const replies = Array(MAX_REPLIES_PER_ENQUIRY).fill({
      text: "a",
      at: enquiry.createdAt,
    })
    await server.pool.query("UPDATE enquiries SET replies = $1", [
      JSON.stringify(replies),
    ])

    const { body } = await postReply().expect(409)

    expect(body.code).toBe("too_many_replies")
  })
})

describe("PATCH /enquiries/:id", () => {
  it("closes the enquiry", async () => {
    expect((await patchState("closed")).body.state).toBe("closed")
  })

  it("reopens an unanswered enquiry as new", async () => {
    await patchState("closed")

    expect((await patchState("open")).body.state).toBe("new")
  })

  it("reopens an answered enquiry as replied", async () => {
    await postReply()
    await patchState("closed")

    expect((await patchState("open")).body.state).toBe("replied")
  })
})

it.each([
  ["get", "", undefined],
  ["patch", "", { state: "closed" }],
  ["post", "/read", undefined],
  ["post", "/replies", { text: "Hello" }],
])(
  "returns 404 to another owner for %s /enquiries/:id%s",
  async (method, suffix, body) => {
    const { api } = await server.signInOwner()

    await api[method](`/enquiries/${enquiry.id}${suffix}`)
      .send(body)
      .expect(404)
  },
)
