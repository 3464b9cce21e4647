import { act, screen } from "@testing-library/react-native"
import { createFakeTag } from "@/dev/fakes/fake-nfc"
import { createTextRecord } from "@/lib/ndef"
import { presentTag } from "@/test/device-actions"
import { pressButton } from "@/test/interactions"
import { MENU_RECORD, renderTool } from "@/test/nfc-screens"
import { ReadTagScreen } from "./read-tag-screen"
import { ToolsScreen } from "./tools-screen"

describe("ToolsScreen", () => {
  it("hides the NFC tools on a phone without NFC", async () => {
    await renderTool(ToolsScreen, { availability: "unsupported" })

    expect(screen.getByText("This phone has no NFC")).toBeVisible()
    expect(screen.queryByText("Read a tag")).toBeNull()
  })

  it("offers the NFC settings while NFC is off", async () => {
    const { adapters } = await renderTool(ToolsScreen, {
      availability: "disabled",
    })

    await pressButton("Open NFC settings")

    expect(adapters.nfc.settingsOpenCount).toBe(1)
  })

  it("enables the tools when NFC is switched on", async () => {
    const { adapters } = await renderTool(ToolsScreen, {
      availability: "disabled",
    })

    act(() => adapters.nfc.setAvailability("enabled"))

    expect(screen.getByRole("button", { name: /Read a tag/ })).toBeEnabled()
  })
})

describe("ReadTagScreen", () => {
  async function startReading(options) {
    const result = await renderTool(ReadTagScreen, options)
    await pressButton("Read tag")
    return result
  }

  it("shows the records, capacity and access", async () => {
    const { adapters } = await startReading()
    const records = [MENU_RECORD, createTextRecord("Table 4", "en")]

    await presentTag(adapters, createFakeTag({ records }))

    expect(screen.getByText("https://example.in/menu")).toBeVisible()
    expect(screen.getByText("Table 4")).toBeVisible()
    expect(screen.getByText("34 of 137 bytes used")).toBeVisible()
    expect(screen.getByText("Writable")).toBeVisible()
  })

  it.each([
    [false, 1],
    [true, 0],
  ])(
    "with hasSystemSheet %s shows %i sheets",
    async (hasSystemSheet, count) => {
      await startReading({ hasSystemSheet })

      expect(screen.queryAllByText("Ready for the tag")).toHaveLength(count)
    },
  )

  it("keeps the system from opening a tag's link after reading", async () => {
    const { adapters } = await startReading()

    await presentTag(adapters, createFakeTag({ records: [MENU_RECORD] }))

    expect(adapters.nfc.isReaderReserved).toBe(true)
  })

  it("ends the session on Cancel", async () => {
    const { adapters } = await startReading()

    await pressButton("Cancel")

    expect(adapters.nfc.isWaiting).toBe(false)
  })

  it("ends the session in the background", async () => {
    const { adapters } = await startReading()

    await act(async () => adapters.appState.setStatus("background"))

    expect(adapters.nfc.isWaiting).toBe(false)
  })

  it.each([
    ["cancelled", "Scan cancelled"],
    ["timeout", "No tag found"],
    ["tag_lost", "The tag moved away too soon"],
    ["failed", "The tag did not respond"],
  ])("explains the failure %s", async (failure, expectedText) => {
    const { adapters } = await startReading()

    await act(async () => adapters.nfc.failSession(failure))

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })

  it("explains an unsupported tag", async () => {
    const { adapters } = await startReading()

    await presentTag(adapters, createFakeTag({ access: "unsupported" }))

    expect(screen.getByText("This tag is not supported")).toBeVisible()
  })
})
