import { act, screen, waitFor } from "@testing-library/react-native"
import { Text } from "react-native"

import { createFakeAdapters } from "@/dev/fakes/fake-adapters"
import { useEnquirySummary } from "@/services/api/enquiries"
import { removeStoredSession } from "@/services/session/stored-session"
import { buildEnquiry, createEnquiryRoutes } from "@/test/enquiries"
import { renderScreen } from "@/test/render"
import { buildUser } from "@/test/session"

import { usePushNotifications } from "./use-push-notifications"

function UnreadCount() {
  usePushNotifications()
  return <Text>{useEnquirySummary().data?.unreadCount} unread</Text>
}

async function renderSubject({
  enquiries = [],
  profiles = [],
  ...options
} = {}) {
  const routes = {
    ...createEnquiryRoutes(enquiries),
    "GET /profiles": { items: profiles, nextCursor: null },
  }
  const result = await renderScreen(UnreadCount, { routes, ...options })
  await screen.findByText("0 unread")
  return {
    ...result,
    emitEvent: (name) => act(() => result.adapters.push.emitEvent(name)),
  }
}

function createAdaptersWithPermission(permission) {
  const adapters = createFakeAdapters()
  adapters.localNotifications.permission = permission
  adapters.localNotifications.permissionAfterRequest = permission
  return adapters
}

it("refreshes the unread count when an enquiry arrives", async () => {
  const enquiries = []
  const { emitEvent } = await renderSubject({ enquiries })
  enquiries.push(buildEnquiry())

  await emitEvent("enquiry")

  expect(await screen.findByText("1 unread")).toBeOnTheScreen()
})

it("opens the enquiry when its notification is pressed", async () => {
  const { adapters, emitEvent, getCurrentRoute } = await renderSubject()
  await emitEvent("enquiry")

  act(() =>
    adapters.localNotifications.press(adapters.localNotifications.shown[0]),
  )

  expect(getCurrentRoute()).toMatchObject({
    name: "EnquiryDetail",
    params: { enquiryId: "enquiry-1" },
  })
})

it.each([
  ["newEnquiry", expect.stringMatching(/^131 taps on 10 Jan/)],
  ["tapsDigest", "New enquiry from Rohan Mehta"],
])(
  "shows only the other notification when %s is off",
  async (key, expectedTitle) => {
    const user = buildUser({
      notifPrefs: { ...buildUser().notifPrefs, [key]: false },
    })
    const { adapters, emitEvent } = await renderSubject({ user })

    await emitEvent("enquiry")
    await emitEvent("tapsDigest")

    expect(adapters.localNotifications.shown).toMatchObject([
      { title: expectedTitle },
    ])
  },
)

it("shows a toast while the system blocks notifications", async () => {
  const { emitEvent } = await renderSubject({
    adapters: createAdaptersWithPermission("blocked"),
  })

  await emitEvent("enquiry")

  expect(
    await screen.findByText("New enquiry from Rohan Mehta"),
  ).toBeOnTheScreen()
})

describe("permission request", () => {
  const profiles = [{ id: "profile-1", published: true }]

  it("waits while no profile is published", async () => {
    const adapters = createAdaptersWithPermission("requestable")

    await renderSubject({
      adapters,
      profiles: [{ id: "profile-1", published: false }],
    })

    expect(adapters.localNotifications.requestCount).toBe(0)
  })

  it("happens once for a published profile, also across launches", async () => {
    const adapters = createAdaptersWithPermission("requestable")
    const { unmount } = await renderSubject({ adapters, profiles })
    await waitFor(() =>
      expect(adapters.localNotifications.requestCount).toBe(1),
    )
    unmount()

    await renderSubject({ adapters, profiles })

    expect(adapters.localNotifications.requestCount).toBe(1)
  })
})

describe("after unmounting", () => {
  it("still delivers to a signed-in owner", async () => {
    const { adapters, emitEvent, unmount } = await renderSubject()
    await act(async () => unmount())

    await emitEvent("enquiry")

    expect(adapters.localNotifications.shown).toHaveLength(1)
  })

  it("clears the tray if the owner signed out", async () => {
    const { adapters, emitEvent, unmount } = await renderSubject()
    await emitEvent("enquiry")
    await removeStoredSession(adapters)

    await act(async () => unmount())

    expect(adapters.localNotifications.trayStore.getState()).toEqual([])
  })
})
