import { screen, waitFor } from "@testing-library/react-native"
import { renderCardDetail } from "@/test/card-detail"
import { buildMenu, buildPage, listCardPatches } from "@/test/cards"
import { createErrorResponse } from "@/test/fake-api"
import { pressOption } from "@/test/choices"
import { pressButton } from "@/test/interactions"

const MENU_ROUTES = {
  "GET /menus": buildPage([buildMenu()]),
  "POST /media": new Response(JSON.stringify({ key: "new.pdf" }), {
    status: 201,
  }),
  "POST /menus": ({ body }) => buildMenu({ ...body, id: "menu-2" }),
  "PATCH /menus/:id": ({ body }) => buildMenu(body),
  "DELETE /menus/:id": null,
}

async function openMenuPicker(routes = {}) {
  const result = await renderCardDetail({}, { ...MENU_ROUTES, ...routes })
  await pressButton("Change destination")
  await pressOption("radio", "Menu")
  return result
}

async function uploadPdf() {
  await pressOption("tab", "PDF")
  await pressButton(/Add a PDF/)
}

describe("hosted menus", () => {
  it("points the card at a newly uploaded menu", async () => {
    const { api } = await openMenuPicker()
    await pressButton(/Upload a menu/)
    await uploadPdf()
    await pressButton("Save menu")

    await pressButton("Save")

    await waitFor(() =>
      expect(listCardPatches(api)).toMatchObject([
        { destType: "menu", menuId: "menu-2" },
      ]),
    )
  })

  it("repeats the idempotency key on a retry after a lost response", async () => {
    const { api } = await openMenuPicker()
    await pressButton(/Upload a menu/)
    await uploadPdf()
    api.loseNextResponse()
    await pressButton("Save menu")
    await screen.findByText(/Check your connection/)

    await pressButton("Save menu")

    await screen.findByText("Menu saved")
    const [firstKey, secondKey] = api
      .getRequests("POST /menus")
      .map(({ headers }) => headers["idempotency-key"])
    expect(firstKey).toEqual(expect.any(String))
    expect(secondKey).toBe(firstKey)
  })

  it("requires a menu before the destination is saved", async () => {
    await openMenuPicker({ "GET /menus": buildPage([]) })

    await pressButton("Save")

    expect(
      screen.getAllByText("Upload a menu, or choose one")[0],
    ).toBeOnTheScreen()
  })

  it("requires a file before the menu is saved", async () => {
    await openMenuPicker()
    await pressButton(/Upload a menu/)

    await pressButton("Save menu")

    expect(
      screen.getByText("Add one PDF, or up to 10 photos"),
    ).toBeOnTheScreen()
  })

  it("does not save while an upload has failed", async () => {
    const { api } = await openMenuPicker({
      "POST /media": createErrorResponse(503, "service_unavailable"),
    })
    await pressButton(/Upload a menu/)
    await uploadPdf()

    await pressButton("Save menu")

    expect(
      screen.getByText(/Retry or remove any that failed/),
    ).toBeOnTheScreen()
    expect(api.getRequests("POST /menus")).toEqual([])
  })

  it("replaces the files of the card's menu", async () => {
    const { api } = await renderCardDetail(
      { destType: "menu", destValue: "", menuId: "menu-1" },
      MENU_ROUTES,
    )
    await pressButton("Replace menu files")
    await pressButton("Remove PDF")
    await uploadPdf()

    await pressButton("Save menu")

    await screen.findByText("Menu saved")
    expect(api.getRequests("PATCH /menus/menu-1")).toMatchObject([
      { body: { mediaKeys: ["new.pdf"] } },
    ])
  })

  it("deletes a menu that no card opens", async () => {
    await openMenuPicker()
    await pressButton("Update Our menu")
    await pressButton("Delete menu")

    await pressButton("Delete")

    await screen.findByText("Menu deleted")
    expect(screen.queryByText("Our menu")).toBeNull()
  })
})
