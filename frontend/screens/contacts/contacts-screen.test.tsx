import { act, screen, waitFor } from "@testing-library/react-native"

import { Avatar } from "@/components/avatar"
import { buildContact, createContactRoutes } from "@/test/contacts"
import { createErrorResponse } from "@/test/fake-api"
import { fillField, pressButton } from "@/test/interactions"
import { renderScreen } from "@/test/render"
import { useRecordEdits } from "@/services/sync/synced-records"

import { ContactsScreen } from "./contacts-screen"

// Each row draws one avatar, so its calls count row renders.
jest.mock("@/components/avatar", () => ({ Avatar: jest.fn(() => null) }))

const SEARCH_LABEL = "Search name, company or phone"
const sunil = buildContact({ name: "Sunil Rao" })
const anita = buildContact({ name: "Anita Shah", phone: "+919123456789" })

function renderContacts(contacts = [sunil, anita]) {
  return renderScreen(ContactsScreen, { routes: createContactRoutes(contacts) })
}

it("offers the camera when there are no contacts", async () => {
  const { getCurrentRoute } = await renderContacts([])

  await pressButton("Photograph a visiting card")

  expect(getCurrentRoute().name).toBe("VisitingCard")
})

it("loads the list again after Retry", async () => {
  const { api } = await renderScreen(ContactsScreen, {
    routes: {
      "GET /contacts": createErrorResponse(503, "service_unavailable"),
    },
  })
  await screen.findByRole("button", { name: "Retry" })
  api.setRoutes(createContactRoutes([sunil]))

  await pressButton("Retry")

  expect(await screen.findByText("Sunil Rao")).toBeVisible()
})

it("lists the contacts of every page", async () => {
  await renderScreen(ContactsScreen, {
    routes: {
      "GET /contacts": ({ query }) =>
        query.cursor
          ? { items: [anita], nextCursor: null }
          : { items: [sunil], nextCursor: sunil.id },
    },
  })

  expect(await screen.findByText("2 contacts")).toBeVisible()
})

it("filters by a phone number in another format", async () => {
  await renderContacts()

  await fillField(SEARCH_LABEL, "091234-56")

  expect(screen.getByText("Anita Shah")).toBeVisible()
  expect(screen.queryByText("Sunil Rao")).toBeNull()
})

it("says when a search finds nothing", async () => {
  await renderContacts()

  await fillField(SEARCH_LABEL, "xyz")

  expect(screen.getByText("No contacts found")).toBeVisible()
})

it("calls a contact from its row", async () => {
  const { adapters } = await renderContacts()

  await pressButton("Call Anita Shah")

  expect(adapters.links.openedUrls).toEqual(["tel:+919123456789"])
})

it("offers the phone's settings when the camera is denied", async () => {
  const { adapters } = await renderContacts([])
  adapters.photoPicker.result = { status: "permission_denied" }

  await pressButton("Photograph a visiting card")
  await pressButton("Open settings")

  expect(adapters.links.settingsOpenCount).toBe(1)
})

describe("with 5,000 contacts", () => {
  const contacts = Array.from({ length: 5000 }, (_, index) =>
    buildContact({ name: `Contact ${String(index).padStart(4, "0")}` }),
  )
  const listRenderedNames = () => [
    ...new Set(Avatar.mock.calls.map(([{ name }]) => name)),
  ]

  beforeEach(() => {
    Avatar.mockClear()
  })

  it("renders only the rows near the viewport", async () => {
    await renderContacts(contacts)
    await screen.findByText("Contact 0000")

    expect(listRenderedNames().length).toBeLessThan(50)
  })

  it("re-renders only the edited row", async () => {
    let edits
    function EditableContactsScreen() {
      edits = useRecordEdits("contacts")
      return <ContactsScreen />
    }
    const routes = createContactRoutes(contacts)
    await renderScreen(EditableContactsScreen, { routes })
    await screen.findByText("Contact 0003")
    // FlashList goes on mounting rows below the viewport for a few frames.
    const mountedNames = listRenderedNames()
    Avatar.mockClear()

    await act(async () => edits.updateRecord(contacts[1], { company: "New" }))
    await waitFor(() => expect(screen.queryByText("Not live yet")).toBeNull())

    const rerenderedNames = listRenderedNames().filter((name) =>
      mountedNames.includes(name),
    )
    expect(rerenderedNames).toEqual(["Contact 0001"])
  })
})
