import { screen } from "@testing-library/react-native"
import { buildCard, createCardRoutes } from "@/test/cards"
import { scanQrCode } from "@/test/device-actions"
import { pressButton } from "@/test/interactions"
import { renderScreen } from "@/test/render"
import { ScanQrScreen } from "./scan-qr-screen"

async function renderScan(content) {
  const routes = createCardRoutes([buildCard()])
  const result = await renderScreen(ScanQrScreen, { routes })
  await scanQrCode(result.adapters, content)
  return result
}

it("copies the content", async () => {
  const { adapters } = await renderScan("Table 4")

  await pressButton("Copy")

  expect(adapters.clipboard.text).toBe("Table 4")
})

it("shows the real host before opening a link", async () => {
  const { adapters } = await renderScan("https://bank.in@other.example/pay")

  await pressButton("Open link")

  expect(screen.getByText("other.example")).toBeVisible()
  expect(adapters.links.openedUrls).toEqual([])
})

it.each([
  ["Open", ["https://example.in/menu"]],
  ["Cancel", []],
])("answering %s opens %j", async (answer, expectedUrls) => {
  const { adapters } = await renderScan("https://example.in/menu")
  await pressButton("Open link")

  await pressButton(answer)

  expect(adapters.links.openedUrls).toEqual(expectedUrls)
})

it("shows who a UPI link pays", async () => {
  await renderScan("upi://pay?pa=shop@okbank&pn=Tea%20%26%20Toast")

  expect(screen.getByText("shop@okbank")).toBeVisible()
  expect(screen.getByText("Tea & Toast")).toBeVisible()
})

it.each([
  [
    "Open card",
    "https://tapsetu.test/q/7KQ4M2XD9RTA",
    { name: "CardDetail", params: { cardId: "card-1" } },
  ],
  [
    "Activate card",
    "https://tapsetu.test/q/4HB8W1NC6ZPE",
    { name: "ActivateCard", params: { code: "4HB8W1NC6ZPE" } },
  ],
  [
    "Save as contact",
    "BEGIN:VCARD\nFN:Sunil\nEND:VCARD",
    { name: "ContactForm", params: { initialValues: { name: "Sunil" } } },
  ],
])("offers %s for %j", async (action, content, expectedRoute) => {
  const { getCurrentRoute } = await renderScan(content)

  await pressButton(action)

  expect(getCurrentRoute()).toMatchObject(expectedRoute)
})

it("returns to the camera for another code", async () => {
  const { adapters } = await renderScan("Table 4")

  await pressButton("Scan another code")

  expect(adapters.camera.isRunning).toBe(true)
})
