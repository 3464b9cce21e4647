import { FlashList } from "@shopify/flash-list"
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"

import { createFakeAdapters } from "@/dev/fakes/fake-adapters"
import { buildEnquiry, createEnquiryRoutes } from "@/test/enquiries"
import { createErrorResponse } from "@/test/fake-api"
import { pressButton } from "@/test/interactions"
import {
  buildDraftProfile,
  buildProfile,
  createProfileRoutes,
} from "@/test/profiles"
import { renderScreen } from "@/test/render"

import { EnquiriesScreen } from "./enquiries-screen"
import { EnquiryDetailScreen } from "./enquiry-detail-screen"

const buildRepliedEnquiry = () =>
  buildEnquiry({
    id: "enquiry-2",
    name: "Farah Ansari",
    state: "replied",
    readAt: "2027-01-10T06:30:00.000Z",
  })

function renderEnquiries(enquiries, { routes, ...options } = {}) {
  return renderScreen(EnquiriesScreen, {
    routes: { ...createEnquiryRoutes(enquiries), ...routes },
    screens: { EnquiryDetail: EnquiryDetailScreen },
    ...options,
  })
}

const scrollToListEnd = () =>
  act(async () => screen.UNSAFE_getByType(FlashList).props.onEndReached?.())

it("shows an enquiry's name, message, phone, profile and state", async () => {
  await renderEnquiries([buildEnquiry()])

  expect(
    await screen.findByRole("button", { name: /Rohan Mehta/ }),
  ).toHaveTextContent(
    /Do you cater for 40 people\?98765 43212 · Chai KattaNew$/,
  )
})

it("marks only unread enquiries", async () => {
  await renderEnquiries([buildEnquiry(), buildRepliedEnquiry()])

  expect(await screen.findAllByLabelText("Unread")).toHaveLength(1)
})

it("filters by state", async () => {
  await renderEnquiries([buildEnquiry(), buildRepliedEnquiry()])

  fireEvent.press(await screen.findByRole("radio", { name: "New 1" }))

  await screen.findByText("Rohan Mehta")
  expect(screen.queryByText("Farah Ansari")).toBeNull()
})

it.each([
  ["Create profile", [], { name: "ProfileEditor" }],
  ["Share profile", [buildProfile()], { name: "ShareProfile" }],
  ["Go to Profiles", [buildDraftProfile()], { params: { screen: "Profiles" } }],
])(
  "offers %s before the first enquiry",
  async (label, profiles, expectedRoute) => {
    const { getCurrentRoute } = await renderEnquiries([], {
      routes: createProfileRoutes(profiles),
    })

    await pressButton(label)

    expect(getCurrentRoute()).toMatchObject(expectedRoute)
  },
)

it("has a separate empty state for a filter", async () => {
  await renderEnquiries([buildEnquiry()])

  fireEvent.press(await screen.findByRole("radio", { name: "Closed" }))

  expect(await screen.findByText("No closed enquiries")).toBeOnTheScreen()
})

it("loads the list on Retry after an error", async () => {
  const routes = {
    "GET /enquiries": createErrorResponse(503, "service_unavailable"),
  }
  const { api } = await renderEnquiries([buildEnquiry()], { routes })
  const retryButton = await screen.findByRole("button", { name: "Retry" })
  api.setRoutes(createEnquiryRoutes([buildEnquiry()]))

  fireEvent.press(retryButton)

  expect(await screen.findByText("Rohan Mehta")).toBeOnTheScreen()
})

it("appends the next page at the end of the list", async () => {
  const getPage = ({ query }) =>
    query.cursor
      ? { items: [buildRepliedEnquiry()], nextCursor: null }
      : { items: [buildEnquiry()], nextCursor: "enquiry-1" }
  await renderEnquiries([], { routes: { "GET /enquiries": getPage } })
  await screen.findByText("Rohan Mehta")

  await scrollToListEnd()

  expect(await screen.findByText("Farah Ansari")).toBeOnTheScreen()
})

it("renders only the visible rows of 10,000 enquiries", async () => {
  await renderEnquiries(
    Array.from({ length: 10_000 }, (_, index) =>
      buildEnquiry({ id: `enquiry-${index}` }),
    ),
  )

  expect((await screen.findAllByText("Rohan Mehta")).length).toBeLessThan(50)
})

it("shows the new state after returning from the detail screen", async () => {
  const { navigationRef } = await renderEnquiries([buildEnquiry()])
  fireEvent.press(await screen.findByText("Rohan Mehta"))
  fireEvent.press(await screen.findByRole("button", { name: "Mark closed" }))
  await screen.findByRole("button", { name: "Reopen" })

  act(() => navigationRef.goBack())

  expect(
    await screen.findByRole("button", { name: /Rohan Mehta/ }),
  ).toHaveTextContent(/Closed$/)
})

it("opens a listed enquiry while offline", async () => {
  const { adapters } = await renderEnquiries([buildEnquiry()])
  const row = await screen.findByText("Rohan Mehta")
  act(() => adapters.network.setOnline(false))

  fireEvent.press(row)

  expect(await screen.findByText("Sent from Chai Katta")).toBeOnTheScreen()
})

it("offers the system settings while notifications are blocked", async () => {
  const adapters = createFakeAdapters()
  adapters.localNotifications.permission = "blocked"
  await renderEnquiries([buildEnquiry()], { adapters })

  fireEvent.press(await screen.findByRole("button", { name: "Open settings" }))

  expect(adapters.links.settingsOpenCount).toBe(1)
})

describe("export", () => {
  async function pressExport() {
    fireEvent.press(
      await screen.findByRole("button", { name: "Export enquiries" }),
    )
  }

  it("offers the CSV file through the share sheet", async () => {
    const routes = { "GET /exports/enquiries.csv": new Response("Name\r\n") }
    const { adapters } = await renderEnquiries([buildEnquiry()], { routes })

    await pressExport()

    await waitFor(() =>
      expect(adapters.sharing.sharedFiles).toMatchObject([
        { uri: expect.stringMatching(/enquiries\.csv$/), mimeType: "text/csv" },
      ]),
    )
  })

  it("reports a failed download", async () => {
    const routes = {
      "GET /exports/enquiries.csv": createErrorResponse(
        503,
        "service_unavailable",
      ),
    }
    await renderEnquiries([buildEnquiry()], { routes })

    await pressExport()

    expect(await screen.findByText(/could not be exported/)).toBeOnTheScreen()
  })
})
