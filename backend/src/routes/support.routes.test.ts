import { beforeEach, describe, expect, it } from "vitest"
import { MAX_SUPPORT_REQUESTS_PER_DAY } from "../rules/support-limits.ts"
import { uploadPdf, uploadPhoto } from "../test/media.factories.ts"
import {
  answerSupportRequest,
  createSupportRequest,
  postSupportRequest,
} from "../test/operator.factories.ts"
import { setUpTestServer } from "../test/test-server.ts"

const server = setUpTestServer()
let owner

beforeEach(async () => {
  owner = await server.signInOwner()
})

async function getRequests(client = owner) {
  return (await client.api.get("/support").expect(200)).body.items
}

describe("POST /support", () => {
  it("creates an open request that holds the transcript and screenshot", async () => {
    const fields = {
      transcript: "கேள்வி\nபதில்",
      screenshotKey: await uploadPhoto(owner),
    }

    await createSupportRequest(owner, fields)

    expect(await getRequests()).toMatchObject([{ state: "open", ...fields }])
  })

  it("stores a retried request once", async () => {
    await postSupportRequest(owner).set("Idempotency-Key", "first")

    await postSupportRequest(owner).set("Idempotency-Key", "first").expect(201)

    expect(await getRequests()).toHaveLength(1)
  })

  it.each([
    ["subject", "  ", "required"],
    ["message", "a".repeat(2_001), "too_long"],
    ["category", "billing", "invalid"],
  ])("rejects a bad %s", async (field, value, code) => {
    const response = await postSupportRequest(owner, { [field]: value })

    expect(response.body.fields).toEqual({ [field]: code })
  })

  it("rejects another owner's screenshot", async () => {
    const screenshotKey = await uploadPhoto(await server.signInOwner())

    const response = await postSupportRequest(owner, { screenshotKey })

    expect(response.body.fields).toEqual({ screenshotKey: "unknown_media" })
  })

  it("rejects a PDF as the screenshot", async () => {
    const screenshotKey = await uploadPdf(owner)

    const response = await postSupportRequest(owner, { screenshotKey })

    expect(response.body.fields).toEqual({ screenshotKey: "wrong_media_type" })
  })

  it("returns 429 above the daily limit", async () => {
    for (let count = 0; count < MAX_SUPPORT_REQUESTS_PER_DAY; count++) {
      await createSupportRequest(owner)
    }

    await postSupportRequest(owner).expect(429)
  })
})

describe("GET /support", () => {
  it("puts the most recently answered request first", async () => {
    const first = await createSupportRequest(owner)
    const second = await createSupportRequest(owner)
    server.clock.advanceSeconds(60)
    await answerSupportRequest(server, first)

    expect(await getRequests()).toMatchObject([
      { id: first.id },
      { id: second.id },
    ])
  })

  it("omits other owners' requests", async () => {
    await createSupportRequest(owner)

    expect(await getRequests(await server.signInOwner())).toEqual([])
  })
})

describe("a request's thread", () => {
  let request

  beforeEach(async () => {
    request = await createSupportRequest(owner)
    await answerSupportRequest(server, request)
  })

  function postAction(action, body, client = owner) {
    return client.api.post(`/support/${request.id}/${action}`).send(body)
  }

  it("opens a closed request again when the owner replies", async () => {
    await postAction("close").expect(200)

    const response = await postAction("replies", { text: "Still slow." })

    expect(response.body).toMatchObject({
      state: "open",
      unreadReplyCount: 0,
      replies: [
        { author: "support" },
        { author: "owner", text: "Still slow." },
      ],
    })
  })

  it("keeps a reply unread that arrived after those shown", async () => {
    await answerSupportRequest(server, request)

    const response = await postAction("read", { replyCount: 1 })

    expect(response.body.unreadReplyCount).toBe(1)
  })

  it("marks the reply's notification as read with the reply", async () => {
    await postAction("read", { replyCount: 1 })

    await owner.api.get("/notifications/summary").expect({ unreadCount: 0 })
  })

  it("does not mark future replies as read", async () => {
    await postAction("read", { replyCount: 99 })

    await answerSupportRequest(server, request)

    expect(await getRequests()).toMatchObject([{ unreadReplyCount: 1 }])
  })

  it.each([
    ["replies", { text: "Hello" }],
    ["read", { replyCount: 1 }],
    ["close", undefined],
  ])("returns 404 from %s to another owner", async (action, body) => {
    await postAction(action, body, await server.signInOwner()).expect(404)
  })
})
