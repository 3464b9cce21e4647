import { createFakeAdapters } from "@/dev/fakes/fake-adapters"
import { removeStoredSession } from "@/services/session/stored-session"
import { buildNotification } from "@/test/enquiries"
import { createFakeApi } from "@/test/fake-api"
import { buildUser, storeTestSession } from "@/test/session"

import { createFeedPushGateway } from "./feed-push-gateway"

const FEED_ROUTE = "GET /notifications/feed"

let adapters
let api
let gateway
let notifications

function readFeed({ query }) {
  return {
    items: notifications.slice(Number(query.cursor ?? notifications.length)),
    cursor: String(notifications.length),
  }
}

function addNotification() {
  notifications.push(
    buildNotification({ id: `notification-${notifications.length}` }),
  )
}

const advanceSeconds = (seconds) =>
  jest.advanceTimersByTimeAsync(seconds * 1000)

const countShown = () => adapters.localNotifications.shown.length

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] })
  notifications = [buildNotification({ id: "before-sign-in" })]
  adapters = createFakeAdapters()
  api = createFakeApi({ [FEED_ROUTE]: readFeed })
  await storeTestSession(adapters)
  gateway = createFeedPushGateway(adapters, api.http)
  await gateway.register()
  await advanceSeconds(0)
})

afterEach(() => {
  jest.clearAllTimers()
  jest.useRealTimers()
})

it("shows a new enquiry within 5 seconds", async () => {
  addNotification()

  await advanceSeconds(5)

  expect(adapters.localNotifications.shown).toMatchObject([
    {
      title: "New enquiry from Rohan Mehta",
      channel: { id: "newEnquiry" },
      data: { type: "new_enquiry", subjectId: "enquiry-1" },
    },
  ])
})

it("does not replay notifications from before sign-in", async () => {
  await advanceSeconds(10)

  expect(countShown()).toBe(0)
})

it("shows a notification once when background runs and the timer overlap", async () => {
  addNotification()

  await Promise.all([
    adapters.backgroundTask.run(),
    adapters.backgroundTask.run(),
    advanceSeconds(10),
  ])

  expect(countShown()).toBe(1)
})

it("continues from the stored cursor in a background launch", async () => {
  addNotification()
  await adapters.backgroundTask.run()
  addNotification()

  createFeedPushGateway(adapters, api.http)
  await adapters.backgroundTask.run()

  expect(adapters.localNotifications.shown.map(({ id }) => id)).toEqual([
    "notification-1",
    "notification-2",
  ])
})

it("does not poll on the timer in the background", async () => {
  adapters.appState.setStatus("background")

  await advanceSeconds(30)

  expect(api.getRequests(FEED_ROUTE)).toHaveLength(1)
})

it("delivers a notification after the server becomes reachable again", async () => {
  api.setReachable(false)
  addNotification()
  await advanceSeconds(10)

  api.setReachable(true)
  await advanceSeconds(5)

  expect(countShown()).toBe(1)
})

it("discards a response that arrives after sign-out", async () => {
  addNotification()
  api.setRoutes({
    [FEED_ROUTE]: async (request) => {
      await removeStoredSession(adapters)
      return readFeed(request)
    },
  })

  await advanceSeconds(5)

  expect(countShown()).toBe(0)
})

it("does not use one account's cursor for another", async () => {
  await storeTestSession(adapters, buildUser({ id: "user-2" }))

  await adapters.backgroundTask.run()

  expect(api.getRequests(FEED_ROUTE).at(-1).query).toEqual({})
})

it("stops the timer and the background task when unregistered", async () => {
  await gateway.unregister()

  await Promise.all([adapters.backgroundTask.run(), advanceSeconds(30)])

  expect(api.getRequests(FEED_ROUTE)).toHaveLength(1)
})
