import { toIndiaTime } from "@rules/india-time"
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"
import { Linking } from "react-native"
import { createFakeAdapters } from "@/dev/fakes/fake-adapters"
import { buildCard, createCardRoutes } from "@/test/cards"
import { buildInsights, buildTapDaily } from "@/test/insights"
import { renderApp } from "@/test/render-app"
import { buildUser } from "@/test/session"

const CACHE_FILE_KEY = "account-user-1-query-cache"

const routes = createCardRoutes([])

it("opens Home for a signed-in owner", async () => {
  await renderApp({ routes })

  expect(await screen.findByText("Namaste, Asha")).toBeOnTheScreen()
})

it("shows cached taps on Home before any request returns", async () => {
  const today = toIndiaTime(new Date()).date
  const { api, adapters, unmount } = await renderApp({
    routes: {
      ...createCardRoutes([buildCard()]),
      "GET /insights": buildInsights({
        items: [buildTapDaily("card-1", today, { 9: 148 })],
      }),
    },
  })
  await waitFor(() =>
    expect(adapters.fileStorage.items.get(CACHE_FILE_KEY)).toContain(":148"),
  )
  unmount()
  api.http.fetch = () => new Promise(() => {})

  await renderApp({ api, adapters })

  expect(
    await screen.findByRole("button", { name: /Taps today/ }),
  ).toHaveTextContent(/148/)
})

it("shows no tabs when signed out", async () => {
  await renderApp({ user: null })

  await screen.findByText("How we use your data")
  expect(screen.queryAllByRole("tab")).toEqual([])
})

it.each(["Cards", "Profiles", "Enquiries", "More"])(
  "opens the %s tab",
  async (name) => {
    await renderApp({ routes })

    fireEvent.press(await screen.findByRole("tab", { name }))

    expect(await screen.findByRole("heading", { name })).toBeOnTheScreen()
  },
)

it("counts unread enquiries on their tab", async () => {
  await renderApp({
    routes: {
      ...routes,
      "GET /enquiries/summary": { unreadCount: 3, latestCreatedAt: null },
    },
  })

  expect(
    await screen.findByRole("tab", { name: "Enquiries, 3 unread" }),
  ).toBeOnTheScreen()
})

it("shows the offline banner when the connection drops", async () => {
  const { adapters } = await renderApp({ routes })
  await screen.findByText("No cards yet")

  await act(async () => adapters.network.setOnline(false))

  expect(screen.getByText(/^Offline/)).toBeOnTheScreen()
})

it("returns to Home from a screen that a deep link opened", async () => {
  Linking.getInitialURL.mockResolvedValueOnce("tapsetu://privacy")
  await renderApp({ routes })

  fireEvent.press(await screen.findByRole("button", { name: "Back" }))

  expect(await screen.findByText("Namaste, Asha")).toBeOnTheScreen()
})

it("opens the subject of the notification that launched the app", async () => {
  const adapters = createFakeAdapters()
  adapters.localNotifications.press({ id: "1", data: { type: "taps_digest" } })

  await renderApp({ routes, adapters })

  expect(
    await screen.findByRole("heading", { name: "Insights" }),
  ).toBeOnTheScreen()
})

it("saves the app's language to an account that has another", async () => {
  const { api } = await renderApp({
    routes: { ...routes, "PATCH /me": buildUser() },
    user: buildUser({ language: "hi" }),
  })

  await waitFor(() =>
    expect(api.getRequests("PATCH /me")[0].body).toEqual({ language: "en" }),
  )
})
