import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"

import { fillField, pressButton } from "@/test/interactions"
import { buildProfile, createProfileRoutes } from "@/test/profiles"
import { renderScreen } from "@/test/render"

import { ProfileEditorScreen } from "./profile-editor-screen"

const MENU_LINK = { label: "Menu", url: "https://example.in/menu" }
const REVIEW_LINK = { label: "Reviews", url: "https://example.in/reviews" }
const LOOKUP_WAIT = { timeout: 5_000 }

async function renderEditor(profile?) {
  const result = await renderScreen(ProfileEditorScreen, {
    params: { profileId: profile?.id },
    routes: createProfileRoutes(profile ? [profile] : []),
  })
  await screen.findByLabelText("Your name")
  return result
}

async function pressRow(title) {
  const row = await screen.findByText(title)
  await act(async () => fireEvent.press(row))
}

async function waitForBodies(api, route, count = 1) {
  await waitFor(() => expect(api.getRequests(route)).toHaveLength(count))
  return api.getRequests(route).map(({ body }) => body)
}

async function saveChanges(api) {
  await pressButton("Save changes")
  const [{ updatedAt: _version, ...changes }] = await waitForBodies(
    api,
    "PATCH /profiles/:id",
  )
  return changes
}

describe("a new profile", () => {
  it.each([
    ["Publish", true],
    ["Save draft", false],
  ])("is created by %s with normalised fields", async (label, published) => {
    const { api } = await renderEditor()
    await fillField("Phone", "098765 43210")

    await pressButton(label)

    expect(await waitForBodies(api, "POST /profiles")).toMatchObject([
      { phone: "+919876543210", published },
    ])
  })

  it("takes its suggested slug from the business name", async () => {
    await renderEditor()

    await fillField("Business name", "Chai Katta")

    expect(
      await screen.findByDisplayValue("chai-katta", {}, LOOKUP_WAIT),
    ).toBeOnTheScreen()
  })

  it("is created once when Publish is pressed twice", async () => {
    const { api } = await renderEditor()
    const button = screen.getByLabelText("Publish")

    await act(async () => {
      fireEvent.press(button)
      fireEvent.press(button)
    })

    await waitFor(() =>
      expect(api.getRequests("POST /profiles")).toHaveLength(1),
    )
  })
})

describe("an existing profile", () => {
  it("sends only the changed fields", async () => {
    const { api } = await renderEditor(buildProfile({ phone: "+919876543210" }))

    await fillField("Title", "Founder")

    expect(await saveChanges(api)).toEqual({ title: "Founder" })
  })

  it.each([
    ["Your name", " ", /Fill this in/],
    ["Email", "asha@", /Enter an email address/],
    ["Page address", "ab", /3 to 30 characters/],
  ])("is not saved with %s set to %j", async (label, text, expectedMessage) => {
    const { api } = await renderEditor(buildProfile())
    await fillField(label, text)

    await pressButton("Save changes")

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
    expect(api.getRequests("PATCH /profiles/:id")).toEqual([])
  })

  it("sends a new slug apart from the other changes", async () => {
    const { api } = await renderEditor(buildProfile())
    await fillField("Title", "Founder")
    await fillField("Page address", "Katta Pune")

    await pressButton("Save changes")

    expect(await waitForBodies(api, "PATCH /profiles/:id", 2)).toMatchObject([
      { title: "Founder" },
      { slug: "katta-pune" },
    ])
  })

  it("offers an available slug in place of a taken one", async () => {
    const { api } = await renderEditor(buildProfile())
    api.setRoutes({ "GET /profiles/slug-suggestion": { slug: "chai-2" } })
    await fillField("Page address", "chai")
    await screen.findByText("“chai” is already taken.", {}, LOOKUP_WAIT)

    await pressRow("Use chai-2")

    expect(await saveChanges(api)).toEqual({ slug: "chai-2" })
  })

  it("asks before discarding a change", async () => {
    await renderEditor(buildProfile())
    await fillField("Title", "Founder")

    await pressButton("Back")

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen()
  })

  it("closes without a question when nothing changed", async () => {
    const { getCurrentRoute } = await renderEditor(
      buildProfile({ links: [MENU_LINK] }),
    )

    await pressButton("Back")

    expect(getCurrentRoute().name).toBe("Previous")
  })
})

describe("links", () => {
  it("adds a link typed without a scheme", async () => {
    const { api } = await renderEditor(buildProfile())
    await pressRow("Add a link")
    await fillField("Label", "Menu")
    await fillField("Link", "example.in/menu")

    await pressButton("Done")

    expect(await saveChanges(api)).toEqual({ links: [MENU_LINK] })
  })

  it("moves a link up", async () => {
    const { api } = await renderEditor(
      buildProfile({ links: [MENU_LINK, REVIEW_LINK] }),
    )
    await pressRow("Reviews")

    await pressRow("Move up")

    expect(await saveChanges(api)).toEqual({ links: [REVIEW_LINK, MENU_LINK] })
  })

  it("offers no thirteenth link", async () => {
    await renderEditor(buildProfile({ links: Array(12).fill(MENU_LINK) }))

    expect(screen.queryByText("Add a link")).toBeNull()
  })
})

describe("files", () => {
  it("saves the photos in their new order", async () => {
    const { api } = await renderEditor(
      buildProfile({ photoKeys: ["a", "b", "c"] }),
    )
    await pressButton("Photo 3")

    await pressRow("Make it the first photo")

    expect(await saveChanges(api)).toEqual({ photoKeys: ["c", "a", "b"] })
  })

  it("replaces the brochure in one step", async () => {
    const { api } = await renderEditor(buildProfile({ brochureKey: "old.pdf" }))

    await pressButton("Choose another PDF")
    await waitFor(() => expect(screen.queryByLabelText("Uploading")).toBeNull())

    expect(await saveChanges(api)).toEqual({ brochureKey: "upload-1" })
  })

  it("refuses to save while an upload has failed", async () => {
    const { adapters } = await renderEditor(buildProfile())
    adapters.fileTransfer.error = new Error("connection reset")
    await pressRow("Add a PDF")

    await pressButton("Save changes")

    expect(screen.getByText(/Retry or remove the file/)).toBeOnTheScreen()
  })

  it("keeps typed text through a failed upload and its retry", async () => {
    const { adapters, api } = await renderEditor(buildProfile())
    await fillField("Title", "Founder")
    adapters.fileTransfer.error = new Error("connection reset")
    await pressRow("Add a PDF")
    adapters.fileTransfer.error = null

    await pressRow("Retry")
    await waitFor(() => expect(screen.queryByLabelText("Uploading")).toBeNull())

    expect(await saveChanges(api)).toEqual({
      title: "Founder",
      brochureKey: "upload-1",
    })
  })

  it("refuses a PDF over 10 MB without sending it", async () => {
    const { adapters } = await renderEditor(buildProfile())
    adapters.documentPicker.result.file.byteLength = 11 * 1024 * 1024

    await pressRow("Add a PDF")

    expect(screen.getByText(/over 10 MB/)).toBeOnTheScreen()
    expect(adapters.fileTransfer.uploads).toEqual([])
  })
})
