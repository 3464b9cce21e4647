import { fireEvent, screen } from "@testing-library/react-native"

import { buildContact, createContactRoutes } from "@/test/contacts"
import { pressButton } from "@/test/interactions"
import { renderScreen } from "@/test/render"

import { ContactDetailScreen } from "./contact-detail-screen"

function renderDetail(contact, contactId = contact.id) {
  return renderScreen(ContactDetailScreen, {
    params: { contactId },
    routes: createContactRoutes([contact]),
  })
}

it.each([
  ["Call", "tel:+919876543210"],
  ["WhatsApp", "https://wa.me/919876543210"],
  ["Email", "mailto:sunil@example.in"],
])("%s opens %s", async (label, expectedUrl) => {
  const { adapters } = await renderDetail(
    buildContact({ email: "sunil@example.in" }),
  )

  fireEvent.press(await screen.findByLabelText(label))

  expect(adapters.links.openedUrls).toEqual([expectedUrl])
})

it("copies the phone number", async () => {
  const { adapters } = await renderDetail(buildContact())

  await pressButton("Copy 98765 43210")

  expect(adapters.clipboard.text).toBe("98765 43210")
})

it("does not offer WhatsApp for a landline", async () => {
  await renderDetail(buildContact({ phone: "+912024451234" }))

  await screen.findByText("020 2445 1234")

  expect(screen.queryByRole("button", { name: "WhatsApp" })).toBeNull()
})

it("says when no app can place the call", async () => {
  const { adapters } = await renderDetail(buildContact())
  adapters.links.canOpenUrls = false

  await pressButton("Call")

  expect(screen.getByText("No app on this phone can open this.")).toBeTruthy()
})

it.each([
  ["Delete", 1],
  ["Cancel", 0],
])("after %s in the confirmation sends %i deletions", async (label, count) => {
  const { api } = await renderDetail(buildContact())

  await pressButton("Delete contact")
  await pressButton(label)

  expect(api.getRequests("DELETE /contacts/:id")).toHaveLength(count)
})

it("says when the contact no longer exists", async () => {
  await renderDetail(buildContact(), "deleted-id")

  expect(await screen.findByText("Contact not found")).toBeVisible()
})
