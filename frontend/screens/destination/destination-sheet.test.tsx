import { screen, waitFor } from "@testing-library/react-native"
import { renderCardDetail } from "@/test/card-detail"
import { buildPage, buildUpiDestination, listCardPatches } from "@/test/cards"
import { pressOption } from "@/test/choices"
import { scanQrCode } from "@/test/device-actions"
import { fillField, pressButton } from "@/test/interactions"

const MERCHANT_DESTINATION = buildUpiDestination("old@okbank", "&mc=5812")

async function openSheet(cardFields?, routes?) {
  const result = await renderCardDetail(cardFields, routes)
  await pressButton("Change destination")
  return result
}

function waitForPatch(api, expectedFields) {
  return waitFor(() =>
    expect(listCardPatches(api)).toMatchObject([expectedFields]),
  )
}

describe("destination sheet", () => {
  it.each([
    [
      "Reviews",
      "Review link",
      "g.page/r/x/review",
      "https://g.page/r/x/review",
    ],
    [
      "WhatsApp",
      "WhatsApp number",
      "091234 56789",
      "https://wa.me/919123456789",
    ],
  ])("saves a %s destination", async (typeName, label, text, destValue) => {
    const { api } = await openSheet()
    await pressOption("radio", typeName)
    await fillField(label, text)

    await pressButton("Save")

    await waitForPatch(api, { destValue })
  })

  it("names the cause of an invalid value beside its field", async () => {
    await openSheet()
    await fillField("Website address", "http://example.in")

    await pressButton("Save")

    expect(screen.getByRole("alert")).toHaveTextContent(
      /starts with https:\/\//,
    )
  })

  it("keeps typed text when the type changes and changes back", async () => {
    await openSheet()
    await fillField("Website address", "chaikatta.in")
    await pressOption("radio", "Instagram")

    await pressOption("radio", "Website")

    expect(screen.getByLabelText("Website address")).toHaveDisplayValue(
      "chaikatta.in",
    )
  })

  it("sends no edit when the destination is unchanged", async () => {
    const { api } = await openSheet(MERCHANT_DESTINATION)

    await pressButton("Save")

    expect(screen.queryByText("What should this card open?")).toBeNull()
    expect(listCardPatches(api)).toEqual([])
  })

  it("preselects the only published profile", async () => {
    const profiles = [
      { id: "draft", name: "Catering", businessName: "", published: false },
      { id: "live", name: "Asha", businessName: "", published: true },
    ]
    const { api } = await openSheet(
      {},
      { "GET /profiles": buildPage(profiles) },
    )
    await pressOption("radio", "Profile")

    await pressButton("Save")

    await waitForPatch(api, { destType: "profile", profileId: "live" })
  })

  it("offers to create a profile when there is none", async () => {
    const { getCurrentRoute } = await openSheet()
    await pressOption("radio", "Profile")

    await pressButton("Create a profile")

    expect(getCurrentRoute().name).toBe("ProfileEditor")
  })
})

describe("filling in from a payment QR", () => {
  async function scanPaymentQr(content) {
    const result = await openSheet()
    await pressOption("radio", "UPI")
    await pressButton("Fill in from my shop’s payment QR")
    await scanQrCode(result.adapters, content)
    return result
  }

  it("keeps the merchant parameters and drops the amount", async () => {
    const { api } = await scanPaymentQr(
      "upi://pay?pa=q1@ybl&pn=Tea&mc=5812&am=90",
    )
    await pressButton("Save")

    await pressButton("Yes, change it")

    await waitForPatch(api, {
      destValue: "upi://pay?pa=q1@ybl&pn=Tea&mc=5812&cu=INR",
    })
  })

  it("says why an EMV QR cannot be used", async () => {
    await scanPaymentQr("00020101021126580010A000000524")

    expect(screen.getByText(/This is a Bharat QR/)).toBeOnTheScreen()
  })
})

describe("protected UPI changes", () => {
  async function saveNewUpiId() {
    const result = await openSheet(MERCHANT_DESTINATION)
    await fillField("UPI ID", "new@okbank")
    await pressButton("Save")
    return result
  }

  it("shows the old and the new payee", async () => {
    await saveNewUpiId()

    expect(screen.getByText("old@okbank")).toBeOnTheScreen()
    expect(screen.getByText("new@okbank")).toBeOnTheScreen()
  })

  it("saves the new ID without the old ID's merchant parameters", async () => {
    const { api } = await saveNewUpiId()

    await pressButton("Yes, change it")

    await waitForPatch(api, buildUpiDestination("new@okbank"))
  })

  it("saves nothing when the new payee is declined", async () => {
    const { api } = await saveNewUpiId()

    await pressButton("Cancel")

    expect(screen.getByLabelText("UPI ID")).toHaveDisplayValue("new@okbank")
    expect(listCardPatches(api)).toEqual([])
  })

  it.each(["cancelled", "failed"])(
    "keeps the form open and saves nothing when authentication is %s",
    async (result) => {
      const { api, adapters } = await saveNewUpiId()
      adapters.biometrics.result = result

      await pressButton("Yes, change it")

      expect(screen.getByLabelText("UPI ID")).toHaveDisplayValue("new@okbank")
      expect(listCardPatches(api)).toEqual([])
    },
  )

  it("saves a new payee name without a confirmation", async () => {
    const { api } = await openSheet(MERCHANT_DESTINATION)
    await fillField("Name shown to the customer", "Tea")

    await pressButton("Save")

    await waitForPatch(api, {
      destValue: "upi://pay?pa=old@okbank&pn=Tea&mc=5812&cu=INR",
    })
  })
})
