import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"

import { buildContact, createContactRoutes } from "@/test/contacts"
import { fillField, pressButton } from "@/test/interactions"
import { createUploadResponse } from "@/test/profiles"
import { renderScreen } from "@/test/render"

import { ContactFormScreen } from "./contact-form-screen"

const sunil = buildContact()

function renderForm(params) {
  const routes = createContactRoutes([sunil])
  return renderScreen(ContactFormScreen, { params, routes })
}

it("creates a contact from normalised input", async () => {
  const { api } = await renderForm()
  await fillField("Name", " Anita  Shah ")
  await fillField("Phone", "(020) 2445-1234")

  await pressButton("Save contact")

  expect(api.getRequests("POST /contacts")).toMatchObject([
    { body: { name: "Anita Shah", phone: "+912024451234" } },
  ])
})

it("creates one contact when Save is pressed twice", async () => {
  const { api } = await renderForm({ initialValues: { name: "Anita" } })
  const button = await screen.findByRole("button", { name: "Save contact" })

  await act(async () => {
    fireEvent.press(button)
    fireEvent.press(button)
  })

  expect(api.getRequests("POST /contacts")).toHaveLength(1)
})

it("shows an invalid phone number's error and saves nothing", async () => {
  const { api } = await renderForm({
    initialValues: { name: "A", phone: "98765" },
  })

  await pressButton("Save contact")

  expect(screen.getByText(/landline with its STD code/)).toBeVisible()
  expect(api.getRequests("POST /contacts")).toEqual([])
})

it("warns of a number that another contact has", async () => {
  await renderForm()

  await fillField("Phone", "098765-43210")

  expect(
    await screen.findByText("This number is already saved for Sunil Rao."),
  ).toBeVisible()
})

it("does not warn of the edited contact's own number", async () => {
  await renderForm({ contactId: sunil.id })

  await screen.findByDisplayValue("98765 43210")

  expect(screen.queryByText(/already saved/)).toBeNull()
})

it("sends only the fields that changed", async () => {
  const { api } = await renderForm({ contactId: sunil.id })
  await fillField("Company", "Rao Foods")

  await pressButton("Save contact")

  expect(api.getRequests("PATCH /contacts/:id")[0].body).toEqual({
    company: "Rao Foods",
    updatedAt: sunil.updatedAt,
  })
})

it("asks before discarding typed input", async () => {
  await renderForm()
  await fillField("Name", "Anita")

  await pressButton("Close")

  expect(screen.getByText("Discard your changes?")).toBeTruthy()
})

describe("a saved visiting card photo", () => {
  const contact = buildContact({ cardPhotoKey: "old.jpg" })

  function renderFormWithPhoto() {
    return renderScreen(ContactFormScreen, {
      params: { contactId: contact.id },
      routes: {
        ...createContactRoutes([contact]),
        "POST /media": createUploadResponse("new.jpg"),
      },
    })
  }

  async function replacePhoto() {
    await pressButton("Replace photo")
    await pressButton("Choose a card from your photos")
  }

  async function waitForChanges(api) {
    const route = "PATCH /contacts/:id"
    await waitFor(() => expect(api.getRequests(route)).toHaveLength(1))
    const { updatedAt: _version, ...changes } = api.getRequests(route)[0].body
    return changes
  }

  it("is replaced on Save", async () => {
    const { api } = await renderFormWithPhoto()
    await replacePhoto()

    await pressButton("Save contact")

    expect(await waitForChanges(api)).toEqual({ cardPhotoKey: "new.jpg" })
  })

  it("is removed on Save", async () => {
    const { api } = await renderFormWithPhoto()
    await pressButton("Remove")

    await pressButton("Save contact")

    expect(await waitForChanges(api)).toEqual({ cardPhotoKey: null })
  })

  it("has no replacement uploaded before Save", async () => {
    const { adapters } = await renderFormWithPhoto()

    await replacePhoto()

    expect(adapters.fileTransfer.uploads).toEqual([])
  })

  it("is kept when its replacement fails to upload", async () => {
    const { adapters, api } = await renderFormWithPhoto()
    adapters.fileTransfer.error = new Error("connection reset")
    await fillField("Company", "Rao Foods")
    await replacePhoto()
    await pressButton("Save contact")

    await pressButton("Save without the photo")

    expect(await waitForChanges(api)).toEqual({ company: "Rao Foods" })
  })

  it("counts as a change to confirm before closing", async () => {
    await renderFormWithPhoto()
    await replacePhoto()

    await pressButton("Close")

    expect(screen.getByText("Discard your changes?")).toBeTruthy()
  })
})
