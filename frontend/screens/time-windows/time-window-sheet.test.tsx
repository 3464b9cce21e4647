import { screen, waitFor } from "@testing-library/react-native"
import { renderCardDetail } from "@/test/card-detail"
import { buildTimeWindow, listCardPatches } from "@/test/cards"
import { pressOption } from "@/test/choices"
import { fillField, pressButton } from "@/test/interactions"

async function startWebsiteWindow(timeWindows = []) {
  const result = await renderCardDetail({ timeWindows })
  await pressButton(/Add a time window/)
  await pressOption("radio", "Website")
  await fillField("Website address", "example.in/late")
  return result
}

async function pickTime(buttonName, time) {
  await pressButton(buttonName)
  await fillField("Time as HH:MM", time)
}

describe("time windows", () => {
  it.each([
    [[0, 1, 2, 3, 4, 5, 6], "Every day"],
    [[1, 2, 3, 4, 5], "Mon – Fri"],
    [[0, 5, 6], "Fri – Sun"],
    [[0, 1, 3], "Mon, Wed, Sun"],
  ])("describes the weekdays %j as %s", async (weekdays, expectedDays) => {
    await renderCardDetail({ timeWindows: [buildTimeWindow({ weekdays })] })

    expect(
      screen.getByText(`${expectedDays} · Menu · example.in/lunch`),
    ).toBeOnTheScreen()
  })

  it("marks the window that is live", async () => {
    const allDay = buildTimeWindow({ startMinute: 0, endMinute: 0 })

    await renderCardDetail({ timeWindows: [allDay] })

    expect(screen.getByRole("button", { name: /All day/ })).toHaveTextContent(
      /Live now/,
    )
  })

  it("saves a window that crosses midnight", async () => {
    const { api } = await startWebsiteWindow()
    await pressOption("checkbox", "Sunday")
    await pickTime(/^From/, "22:00")
    await pickTime(/^Until/, "02:30")

    await pressButton("Save")

    const expectedWindow = {
      weekdays: [1, 2, 3, 4, 5, 6],
      startMinute: 1320,
      endMinute: 150,
      destValue: "https://example.in/late",
    }
    await waitFor(() =>
      expect(listCardPatches(api)).toMatchObject([
        { timeWindows: [expectedWindow] },
      ]),
    )
  })

  it("refuses a window that overlaps another", async () => {
    const { api } = await startWebsiteWindow([buildTimeWindow()])
    await pickTime(/^From/, "14:59")

    await pressButton("Save")

    expect(screen.getAllByText(/overlaps another/)).not.toHaveLength(0)
    expect(listCardPatches(api)).toEqual([])
  })

  it("asks to confirm a UPI ID that a window adds", async () => {
    await startWebsiteWindow()
    await pressOption("radio", "UPI")
    await fillField("UPI ID", "night@okbank")
    await fillField("Name shown to the customer", "Chai Katta")

    await pressButton("Save")

    expect(screen.getByText("Send payments to a new UPI ID?")).toBeOnTheScreen()
  })

  it("removes one window and keeps the others", async () => {
    const evening = buildTimeWindow({ startMinute: 1080, endMinute: 1200 })
    const { api } = await renderCardDetail({
      timeWindows: [buildTimeWindow(), evening],
    })
    await pressButton(/12:00 pm – 3:00 pm/)
    await pressButton("Remove time window")

    await pressButton("Remove")

    await waitFor(() =>
      expect(listCardPatches(api)).toMatchObject([{ timeWindows: [evening] }]),
    )
  })

  it("offers no fifth window", async () => {
    const timeWindows = [1, 2, 3, 4].map((day) =>
      buildTimeWindow({ weekdays: [day] }),
    )

    await renderCardDetail({ timeWindows })

    expect(screen.queryByText("Add a time window")).toBeNull()
  })
})
