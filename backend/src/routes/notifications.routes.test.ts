import { beforeEach, describe, expect, it, vi } from "vitest"
import { createNotifications } from "../repositories/notifications.repository.ts"
import { listItems } from "../test/enquiries.factories.ts"
import { setUpTestServer } from "../test/test-server.ts"

const server = setUpTestServer()
let owner

beforeEach(async () => {
  owner = await server.signInOwner()
})

function notifyOwner(fieldsList = [{}], database = server.pool) {
  const notifications = fieldsList.map((fields) => ({
    ownerId: owner.id,
    type: "support_reply",
    data: { subject: "Card not working" },
    ...fields,
  }))
  return createNotifications(database, notifications, server.clock.now())
}

const buildReplies = (...subjects) =>
  subjects.map((subject) => ({ data: { subject } }))

const listSubjects = (items) => items.map(({ data }) => data.subject)

async function getFeed(cursor?) {
  return (
    await owner.api.get("/notifications/feed").query({ cursor }).expect(200)
  ).body
}

async function waitUntilQueryIsBlocked() {
  await vi.waitFor(async () => {
    const { rowCount } = await server.pool.query(
      `SELECT FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    )
    expect(rowCount).toBe(1)
  }, 5000)
}

describe("createNotifications", () => {
  it.each([
    ["newEnquiry", "new_enquiry"],
    ["tapsDigest", "taps_digest"],
    ["orderUpdates", "order_update"],
    ["membershipReminders", "membership_reminder"],
    ["membershipReminders", "membership_updated"],
    ["supportReplies", "support_reply"],
    ["supportReplies", "support_closed"],
  ])("with %s off, stores no %s", async (preferenceKey, type) => {
    await owner.api
      .patch("/me")
      .send({ notifPrefs: { [preferenceKey]: false } })
      .expect(200)

    await notifyOwner([{ type }])

    expect(await listItems(owner, "/notifications")).toEqual([])
  })

  it("stores an operator's action, which has no toggle", async () => {
    await notifyOwner([{ type: "card_released", data: { name: "Table 1" } }])

    expect(await listItems(owner, "/notifications")).toHaveLength(1)
  })

  it("stores one of several concurrent writes with one deduplication key", async () => {
    await Promise.all(
      [1, 2, 3].map(() => notifyOwner([{ deduplicationKey: "reminder-1" }])),
    )

    expect(await listItems(owner, "/notifications")).toHaveLength(1)
  })

  it("gives each owner in a batch only their own notifications", async () => {
    const otherOwner = await server.signInOwner()

    await notifyOwner([...buildReplies("mine"), { ownerId: otherOwner.id }])

    expect(listSubjects(await listItems(owner, "/notifications"))).toEqual([
      "mine",
    ])
  })
})

describe("GET /notifications/feed", () => {
  it("replays nothing to a phone without a cursor", async () => {
    await notifyOwner()

    expect(await getFeed()).toEqual({ items: [], cursor: "1" })
  })

  it("returns the notifications after the cursor, oldest first", async () => {
    await notifyOwner(buildReplies("first"))
    const { cursor } = await getFeed()
    await notifyOwner(buildReplies("second", "third"))

    expect(listSubjects((await getFeed(cursor)).items)).toEqual([
      "second",
      "third",
    ])
  })

  it("does not skip a notification whose transaction commits late", async () => {
    const slowTransaction = await server.pool.connect()
    await slowTransaction.query("BEGIN")
    await notifyOwner(buildReplies("slow"), slowTransaction)
    const laterWrite = notifyOwner(buildReplies("later"))
    await waitUntilQueryIsBlocked()
    const { cursor } = await getFeed("0")

    await slowTransaction.query("COMMIT")
    slowTransaction.release()
    await laterWrite

    expect(listSubjects((await getFeed(cursor)).items)).toEqual([
      "slow",
      "later",
    ])
  })

  it("continues a long backlog from the returned cursor", async () => {
    await notifyOwner(Array(60).fill({}))

    const firstFeed = await getFeed("0")
    const secondFeed = await getFeed(firstFeed.cursor)

    expect([firstFeed.items.length, secondFeed.items.length]).toEqual([50, 10])
  })

  it("omits a notification that was read on another phone", async () => {
    await notifyOwner()
    await owner.api.post("/notifications/read").send({ throughSequence: 1 })

    expect((await getFeed("0")).items).toEqual([])
  })

  it("rewinds a cursor that is ahead of a restored database", async () => {
    await notifyOwner()

    expect((await getFeed("40")).cursor).toBe("1")
  })

  it.each(["-1", "abc", "99999999999"])(
    "returns 400 for cursor %s",
    async (cursor) => {
      await owner.api.get("/notifications/feed").query({ cursor }).expect(400)
    },
  )
})

describe("GET /notifications", () => {
  it("pages from the newest to the oldest", async () => {
    await notifyOwner([...buildReplies("oldest"), ...Array(50).fill({})])
    const { body: firstPage } = await owner.api.get("/notifications")

    const items = await listItems(
      owner,
      `/notifications?cursor=${firstPage.nextCursor}`,
    )

    expect(listSubjects(items)).toEqual(["oldest"])
  })
})

describe("POST /notifications/read", () => {
  it("leaves a later notification unread", async () => {
    await notifyOwner(buildReplies("seen", "not seen"))

    await owner.api
      .post("/notifications/read")
      .send({ throughSequence: 1 })
      .expect(204)

    await owner.api.get("/notifications/summary").expect({ unreadCount: 1 })
  })
})
