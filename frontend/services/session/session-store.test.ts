import { createErrorResponse, createFakeApi } from "@/test/fake-api"
import { buildToken, buildUser } from "@/test/session"
import { advanceTime, launchDevice } from "@/test/sync-device"

const CACHE_SAVE_DELAY_MS = 2000
const card = { id: "door", name: "Door", updatedAt: "2027-01-01T00:00:00.000Z" }

let api, device

beforeEach(async () => {
  jest.useFakeTimers()
  api = createFakeApi({ "GET /cards": { items: [card], nextCursor: null } })
  device = await launchDevice(api)
  await device.signIn()
  await device.refetchRecords()
  await advanceTime(CACHE_SAVE_DELAY_MS)
})

afterEach(() => {
  jest.clearAllTimers()
  jest.restoreAllMocks()
})

const getSession = () => device.getScope().state.getState().session

describe("a restart", () => {
  it("restores the user and cached data without a connection", async () => {
    api.setReachable(false)

    await device.restart()

    expect(getSession().user.id).toBe("user-1")
    expect(device.listRecords()).toEqual([card])
  })

  it("restores data whose last refetch failed", async () => {
    api.setReachable(false)
    await device.refetchRecords()
    await advanceTime(CACHE_SAVE_DELAY_MS)

    await device.restart()

    expect(device.listRecords()).toEqual([card])
  })

  it("restores only the first four pages of a paged list", async () => {
    await device.getScope().queryClient.prefetchInfiniteQuery({
      queryKey: ["enquiries"],
      queryFn: ({ pageParam }) => pageParam,
      initialPageParam: 1,
      getNextPageParam: (page) => page + 1,
      pages: 6,
    })
    await advanceTime(CACHE_SAVE_DELAY_MS)

    await device.restart()

    const { pages } = device.getScope().queryClient.getQueryData(["enquiries"])
    expect(pages).toEqual([1, 2, 3, 4])
  })

  it("starts with an empty cache when the cache file is corrupt", async () => {
    device.fileStorage.items.set("account-user-1-query-cache", "{")
    // The persistence library logs the parse error in development builds.
    jest.spyOn(console, "error").mockImplementation()
    jest.spyOn(console, "warn").mockImplementation()

    await device.restart()

    expect(device.listRecords()).toEqual([])
  })

  it("ignores a token that survived a reinstall", async () => {
    device.fileStorage.items.clear()

    await device.restart()

    expect(getSession()).toBeNull()
  })
})

describe("signing out", () => {
  beforeEach(() => api.setRoutes({ "DELETE /auth/session": null }))

  it("revokes the token after an offline sign-out and a restart", async () => {
    const { token } = getSession()
    device.network.setOnline(false)
    await device.getSessionState().endSession("signed_out")
    await device.restart()

    device.network.setOnline(true)
    await advanceTime()

    expect(api.getRequests("DELETE /auth/session")).toMatchObject([
      { headers: { authorization: `Bearer ${token}` } },
    ])
  })

  it.each([
    [401, 0],
    [503, 1],
  ])("after status %i keeps %i tokens to revoke", async (status, count) => {
    api.setRoutes({ "DELETE /auth/session": createErrorResponse(status, "") })

    await device.getSessionState().endSession("signed_out")
    await advanceTime()

    expect(device.secureStorage.items.size).toBe(count)
  })

  it("removes the token and every file of the account", async () => {
    await device.getScope().storage.setItem("chat-history", "[]")
    api.setRoutes({ "PATCH /cards/:id": createErrorResponse(503, "") })
    device.getEdits().updateRecord(card, { name: "Gate" })
    await device.refetchRecords()

    await device.getSessionState().endSession("signed_out")
    await advanceTime(CACHE_SAVE_DELAY_MS)

    const keys = [
      ...device.secureStorage.items.keys(),
      ...device.fileStorage.items.keys(),
    ]
    expect(keys.filter((key) => !key.includes("anonymous"))).toEqual([])
  })

  it("shows the next account none of the previous account's data", async () => {
    await device.getSessionState().endSession("signed_out")

    await device.signIn("user-2")

    expect(device.listRecords()).toEqual([])
  })
})

describe("a 401 response", () => {
  const unauthorized = createErrorResponse(401, "unauthorized")

  it("ends the session", async () => {
    api.setRoutes({ "GET /cards": unauthorized })

    await device.refetchRecords()
    await advanceTime()

    expect(getSession()).toBeNull()
    expect(device.getSessionState().endReason).toBe("expired")
  })

  it("does not end the session of an account that signed in since", async () => {
    api.setRoutes({
      "GET /cards": () =>
        new Promise((resolve) => setTimeout(resolve, 5000, unauthorized)),
    })
    void device.refetchRecords()
    await device.getSessionState().endSession("signed_out")
    await device.signIn("user-2")

    await advanceTime(5000)

    expect(getSession().user.id).toBe("user-2")
  })
})

it("notices by itself that an unreachable server has recovered", async () => {
  api.setReachable(false)
  await device.refetchRecords()
  api.setReachable(true)

  await advanceTime(15_000)

  expect(device.getScope().state.getState().isServerReachable).toBe(true)
})

describe("returning to the foreground", () => {
  async function returnToForeground() {
    device.appState.setStatus("background")
    device.appState.setStatus("active")
    await advanceTime()
  }

  it.each([
    [14, 0],
    [16, 1],
  ])(
    "after %i of a token's 30 days renews it %i times",
    async (ageDays, count) => {
      await device.getScope().updateSession({ token: buildToken({ ageDays }) })

      await returnToForeground()

      expect(api.getRequests("POST /auth/session/renew")).toHaveLength(count)
    },
  )

  it("stores a renewed token", async () => {
    const token = buildToken({ ageDays: 1 })
    api.setRoutes({ "POST /auth/session/renew": { token } })
    await device
      .getScope()
      .updateSession({ token: buildToken({ ageDays: 20 }) })

    await returnToForeground()
    await device.restart()

    expect(getSession().token).toBe(token)
  })

  it("reloads the user", async () => {
    api.setRoutes({ "GET /me": buildUser({ language: "mr" }) })

    await returnToForeground()

    expect(getSession().user.language).toBe("mr")
  })
})
