import { fireEvent, screen } from "@testing-library/react-native"
import { createFakeTag } from "@/dev/fakes/fake-nfc"
import { presentTag } from "@/test/device-actions"
import { pressButton } from "@/test/interactions"
import { CARD_RECORD, MENU_RECORD, renderTool } from "@/test/nfc-screens"
import { LockTagScreen } from "./lock-tag-screen"
import { WriteTagScreen } from "./write-tag-screen"

describe("WriteTagScreen", () => {
  async function writeLink(tag) {
    const { adapters } = await renderTool(WriteTagScreen)
    fireEvent.changeText(screen.getByLabelText("Link"), "example.in/menu")
    await pressButton("Write to tag")
    await presentTag(adapters, tag)
    return adapters
  }

  async function typeText(text) {
    const { adapters } = await renderTool(WriteTagScreen)
    fireEvent.press(screen.getByRole("tab", { name: "Text" }))
    fireEvent.changeText(screen.getByLabelText("Text"), text)
    return adapters
  }

  it("writes a typed link", async () => {
    const tag = createFakeTag()

    await writeLink(tag)

    expect(tag.records).toEqual([MENU_RECORD])
    expect(screen.getByText("Tag written")).toBeVisible()
  })

  it("starts no session for an invalid link", async () => {
    const { adapters } = await renderTool(WriteTagScreen)
    fireEvent.changeText(screen.getByLabelText("Link"), "javascript:alert(1)")

    await pressButton("Write to tag")

    expect(adapters.nfc.isWaiting).toBe(false)
  })

  it("counts bytes while typing", async () => {
    await typeText("क".repeat(50))

    expect(screen.getByText("157 bytes")).toBeVisible()
  })

  it("shows both sizes when the text exceeds the capacity", async () => {
    const adapters = await typeText("क".repeat(50))
    await pressButton("Write to tag")

    await presentTag(adapters, createFakeTag())

    expect(screen.getByText(/needs 157 bytes.*holds 137/)).toBeVisible()
  })

  it("keeps the link when the tag moves away", async () => {
    await writeLink(createFakeTag({ fault: "moves_away" }))

    expect(screen.getByDisplayValue("example.in/menu")).toBeVisible()
  })

  it("formats a blank tag and writes on the second touch", async () => {
    const tag = createFakeTag({ access: "unformatted", capacityBytes: null })
    const adapters = await writeLink(tag)

    await presentTag(adapters, tag)

    expect(tag.records).toEqual([MENU_RECORD])
  })

  it("keeps a card's link when the warning is declined", async () => {
    const tag = createFakeTag({ records: [CARD_RECORD] })
    const adapters = await writeLink(tag)

    await pressButton("Cancel")

    expect(adapters.nfc.isWaiting).toBe(false)
    expect(tag.records).toEqual([CARD_RECORD])
  })

  it("writes a replaced card link back", async () => {
    const tag = createFakeTag({ records: [CARD_RECORD] })
    const adapters = await writeLink(tag)
    await pressButton("Replace link")
    await presentTag(adapters, tag)

    await pressButton("Write the card's link back")
    await presentTag(adapters, tag)

    expect(tag.records).toEqual([CARD_RECORD])
  })

  it("writes the link of a chosen card", async () => {
    const tag = createFakeTag()
    const { adapters } = await renderTool(WriteTagScreen)
    fireEvent.press(await screen.findByRole("tab", { name: "My card" }))
    fireEvent.press(screen.getByRole("radio", { name: /Front door/ }))

    await pressButton("Write to tag")
    await presentTag(adapters, tag)

    expect(tag.records).toEqual([CARD_RECORD])
  })
})

describe("LockTagScreen", () => {
  const createMenuTag = (fields) =>
    createFakeTag({ records: [MENU_RECORD], ...fields })

  async function reviewTag(tag, options) {
    const { adapters } = await renderTool(LockTagScreen, options)
    await pressButton("Read the tag first")
    await presentTag(adapters, tag)
    return adapters
  }

  async function confirmLock(tag, options) {
    const adapters = await reviewTag(tag, options)
    await pressButton("Lock this tag")
    await pressButton("Continue")
    fireEvent.press(screen.getByRole("checkbox"))
    await pressButton("Lock permanently")
    return adapters
  }

  it("refuses a tag that is already read-only", async () => {
    await reviewTag(createMenuTag({ access: "read_only" }))

    expect(screen.getByText("This tag is already locked")).toBeVisible()
    expect(screen.queryByText("Lock this tag")).toBeNull()
  })

  it("starts no session without the second confirmation", async () => {
    const adapters = await reviewTag(createMenuTag())
    await pressButton("Lock this tag")
    await pressButton("Continue")

    await pressButton("Cancel")

    expect(adapters.nfc.isWaiting).toBe(false)
  })

  it("keeps the last button disabled until the box is ticked", async () => {
    await reviewTag(createMenuTag())
    await pressButton("Lock this tag")

    await pressButton("Continue")

    expect(
      screen.getByRole("button", { name: "Lock permanently" }),
    ).toBeDisabled()
  })

  it("locks and verifies in one touch on iOS", async () => {
    const tag = createMenuTag()
    const adapters = await confirmLock(tag, { hasSystemSheet: true })

    await presentTag(adapters, tag)

    expect(screen.getByText("Tag locked")).toBeVisible()
  })

  it.each([
    [undefined, "Tag locked"],
    ["ignores_lock", "The tag is not locked"],
  ])("verifies a tag with fault %s on Android", async (fault, expectedText) => {
    const tag = createMenuTag({ fault })
    const adapters = await confirmLock(tag)

    await presentTag(adapters, tag)
    await presentTag(adapters, tag)

    expect(screen.getByText(expectedText)).toBeVisible()
  })

  it("does not claim a lock when the check is cancelled", async () => {
    const tag = createMenuTag()
    await presentTag(await confirmLock(tag), tag)

    await pressButton("Cancel")

    expect(screen.getByText("The lock has not been checked")).toBeVisible()
  })

  it("reports not locked when makeReadOnly resolves false", async () => {
    const tag = createMenuTag({ fault: "refuses_lock" })

    await presentTag(await confirmLock(tag), tag)

    expect(screen.getByText("The tag is not locked")).toBeVisible()
  })

  it("does not lock a tag other than the confirmed one", async () => {
    const otherTag = createMenuTag({ id: "04FFFFFFFFFFFF" })

    await presentTag(await confirmLock(createMenuTag()), otherTag)

    expect(otherTag.access).toBe("writable")
    expect(screen.getByText("That is a different tag")).toBeVisible()
  })
})
