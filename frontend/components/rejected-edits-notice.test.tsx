import { act, screen } from "@testing-library/react-native"

import { useRecordEdits } from "@/services/sync/synced-records"
import { buildContact, createContactRoutes } from "@/test/contacts"
import { pressButton } from "@/test/interactions"
import { renderScreen } from "@/test/render"

import { RejectedEditsNotice } from "./rejected-edits-notice"

async function renderRejectedEdit() {
  const contact = buildContact()
  const staleContact = { ...contact, updatedAt: "2026-01-01T00:00:00.000Z" }
  let edits
  function Subject() {
    edits = useRecordEdits("contacts")
    return <RejectedEditsNotice />
  }
  await renderScreen(Subject, { routes: createContactRoutes([contact]) })
  await act(async () =>
    edits.updateRecord(staleContact, { notes: "Pay Friday" }),
  )
  await pressButton("1 change was not saved")
}

it("names the record, the cause and the text that was not saved", async () => {
  await renderRejectedEdit()

  expect(await screen.findByText("“Sunil Rao” was not changed")).toBeTruthy()
  expect(screen.getByText(/changed somewhere else first/)).toBeTruthy()
  expect(screen.getByText("Notes: Pay Friday")).toBeTruthy()
})

it("disappears once the owner has read it", async () => {
  await renderRejectedEdit()

  await pressButton("Got it")

  expect(screen.queryByText("1 change was not saved")).toBeNull()
})
