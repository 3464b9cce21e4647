import { expect, test } from "./support/test.ts"

async function listContacts(api) {
  return (await api.get("/contacts")).items
}

async function editCompany({ app, page }, name, company) {
  await page.getByText(name).click()
  await app.pressButton("Edit")
  await page.getByLabel("Company", { exact: true }).fill(company)
  await app.pressButton("Save contact")
}

test("acceptance check 9: a photographed visiting card fills the form and is listed once saved", async ({
  app,
  page,
}) => {
  const api = await app.signIn("empty", "/contacts")

  await app.pressButton("Photograph a visiting card")
  await expect(page.getByLabel("Name", { exact: true })).toHaveValue(
    "Sunil Deshpande",
  )
  await expect(page.getByLabel("Phone", { exact: true })).toHaveValue(
    "98220 12345",
  )
  expect(await listContacts(api)).toEqual([])
  await app.pressButton("Save contact")

  await expect(
    page.getByRole("button", { name: "Call Sunil Deshpande" }),
  ).toBeVisible()
  await expect
    .poll(() => listContacts(api))
    .toMatchObject([
      {
        company: "Deshpande Dairy Pvt. Ltd.",
        phone: "+919822012345",
        cardPhotoKey: expect.stringMatching(/\.jpg$/),
      },
    ])
})

test("a contact that is added and edited offline syncs after reconnecting", async ({
  app,
  page,
  context,
}) => {
  const api = await app.signIn("empty", "/contacts")
  await app.pressButton("Type the details")
  await context.setOffline(true)
  await page.getByLabel("Name", { exact: true }).fill("Ravi Kale")
  await app.pressButton("Save contact")
  await editCompany({ app, page }, "Ravi Kale", "Kale Hardware")

  await context.setOffline(false)

  await expect
    .poll(() => listContacts(api))
    .toMatchObject([{ name: "Ravi Kale", company: "Kale Hardware" }])
})

test("an edit whose response is lost is not reported as a conflict after a restart", async ({
  app,
  page,
}) => {
  await app.signIn("cafe", "/contacts")
  await page.route("**/contacts/*", async (route) => {
    await route.fetch()
    await route.abort()
  })
  await editCompany({ app, page }, "Amol Jagtap", "Jagtap Fuels")
  await expect(page.getByText(/1 change will sync/).last()).toBeVisible()
  await page.unrouteAll({ behavior: "wait" })
  const retryResponse = page.waitForResponse(
    (response) => response.request().method() === "PATCH",
  )

  await app.open("/contacts")

  expect((await retryResponse).status()).toBe(200)
  await expect(page.getByText("Jagtap Fuels")).toBeVisible()
})

test("the owner is told when another phone's edit wins", async ({
  app,
  page,
}) => {
  const api = await app.signIn("cafe", "/contacts")
  await expect(page.getByText("Amol Jagtap")).toBeVisible()
  const contacts = await listContacts(api)
  const { id, updatedAt } = contacts.find(({ name }) => name === "Amol Jagtap")
  await api.patch(`/contacts/${id}`, { updatedAt, company: "Jagtap Gas" })

  await editCompany({ app, page }, "Amol Jagtap", "Jagtap Fuels")

  await page.getByRole("button", { name: "1 change was not saved" }).click()
  await expect(page.getByText("Company: Jagtap Fuels")).toBeVisible()
})
