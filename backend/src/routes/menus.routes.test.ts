import { beforeEach, describe, expect, it } from "vitest"
import { MAX_MENU_COUNT } from "../controllers/menus.controller.ts"
import {
  buildTimeWindow,
  createCard,
  patchCard,
  tapCard,
} from "../test/cards.factories.ts"
import { uploadPdf, uploadPhoto } from "../test/media.factories.ts"
import { createMenu } from "../test/menus.factories.ts"
import { setUpTestServer } from "../test/test-server.ts"

const server = setUpTestServer()
let owner

beforeEach(async () => {
  owner = await server.signInOwner()
})

function postMenu(mediaKeys) {
  return owner.api.post("/menus").send({ name: "Lunch", mediaKeys })
}

function patchMenu({ id, updatedAt }, changes, account = owner) {
  return account.api.patch(`/menus/${id}`).send({ updatedAt, ...changes })
}

function createMenuCard(menu) {
  return createCard(server, owner, { destType: "menu", menuId: menu.id })
}

async function openCardPage(card) {
  const { location } = (await tapCard(server, card).expect(302)).headers
  return server.api.get(new URL(location).pathname)
}

describe("POST /menus", () => {
  it.each([
    ["photos", uploadPhoto],
    ["pdf", uploadPdf],
  ])("lists a menu of the format %s", async (format, upload) => {
    const mediaKeys = [await upload(owner)]

    await postMenu(mediaKeys).expect(201)

    expect((await owner.api.get("/menus")).body.items).toMatchObject([
      { name: "Lunch", mediaKeys, format },
    ])
  })

  it.each([
    ["no files", "required", async () => []],
    [
      "a PDF with a photo",
      "invalid_menu_files",
      async () => [await uploadPdf(owner), await uploadPhoto(owner)],
    ],
    [
      "a repeated photo",
      "invalid_menu_files",
      async () => Array(2).fill(await uploadPhoto(owner)),
    ],
    [
      "11 photos",
      "too_many",
      async () => Array(11).fill(await uploadPhoto(owner)),
    ],
    [
      "another owner's photo",
      "unknown_media",
      async () => [await uploadPhoto(await server.signInOwner())],
    ],
  ])("returns 400 for %s", async (_files, expectedCode, listKeys) => {
    const response = await postMenu(await listKeys()).expect(400)

    expect(response.body.fields).toEqual({ mediaKeys: expectedCode })
  })

  it("returns 409 too_many_menus at the limit", async () => {
    const { mediaKeys } = await createMenu(owner)
    await server.pool.query(
      `INSERT INTO menus (owner_id, name, media_keys)
       SELECT owner_id, name, media_keys FROM menus, generate_series(2, $1)`,
      [MAX_MENU_COUNT],
    )

    const response = await postMenu(mediaKeys).expect(409)

    expect(response.body.code).toBe("too_many_menus")
  })
})

describe("PATCH /menus/:id", () => {
  it("replaces the files on a card that uses the menu", async () => {
    const menu = await createMenu(owner)
    const card = await createMenuCard(menu)
    const pdfKey = await uploadPdf(owner)

    await patchMenu(menu, { mediaKeys: [pdfKey] }).expect(200)

    expect((await openCardPage(card)).text).toContain(`/media/${pdfKey}`)
  })

  it("keeps the files when a new one is refused", async () => {
    const menu = await createMenu(owner)
    const foreignKey = await uploadPhoto(await server.signInOwner())

    await patchMenu(menu, { mediaKeys: [foreignKey] }).expect(400)

    expect((await owner.api.get("/menus")).body.items).toEqual([menu])
  })

  it("returns 409 with the server copy when updatedAt is stale", async () => {
    const menu = await createMenu(owner)
    await patchMenu(menu, { name: "Dinner" })

    const response = await patchMenu(menu, { name: "Brunch" }).expect(409)

    expect(response.body.current.name).toBe("Dinner")
  })

  it("returns 404 for another owner's menu", async () => {
    const response = await patchMenu(
      await createMenu(owner),
      { name: "Taken" },
      await server.signInOwner(),
    )

    expect(response.status).toBe(404)
  })
})

describe("DELETE /menus/:id", () => {
  it("deletes a menu that no card uses", async () => {
    const menu = await createMenu(owner)

    await owner.api.delete(`/menus/${menu.id}`).expect(204)

    expect((await owner.api.get("/menus")).body.items).toEqual([])
  })

  it.each([
    ["a card", (menuId) => ({ destType: "menu", menuId })],
    [
      "a time window",
      (menuId) => ({ timeWindows: [buildTimeWindow({ menuId })] }),
    ],
  ])("returns 409 menu_in_use while %s uses it", async (_user, buildFields) => {
    const menu = await createMenu(owner)
    await createCard(server, owner, buildFields(menu.id))

    const response = await owner.api.delete(`/menus/${menu.id}`).expect(409)

    expect(response.body.code).toBe("menu_in_use")
  })
})

describe("the menu page", () => {
  it("shows the photos in the owner's order", async () => {
    const mediaKeys = [
      await uploadPhoto(owner),
      await uploadPhoto(owner),
      await uploadPhoto(owner),
    ].reverse()
    const card = await createMenuCard(await createMenu(owner, { mediaKeys }))

    const { text } = await openCardPage(card)

    const shownKeys = [...text.matchAll(/<img src="\/media\/([^?]+)/g)].map(
      (match) => match[1],
    )
    expect(shownKeys).toEqual(mediaKeys)
  })

  it("lets customers load its photos", async () => {
    const menu = await createMenu(owner)
    await createMenuCard(menu)

    const response = await server.api.get(`/media/${menu.mediaKeys[0]}`)

    expect(response.status).toBe(200)
  })

  it("is not available when its only card is paused", async () => {
    const menu = await createMenu(owner)
    await patchCard(owner, await createMenuCard(menu), { state: "paused" })

    const response = await server.api.get(`/m/${menu.id}`).expect(404)

    expect(response.text).toContain("Menu not available")
  })

  it("is not available for a malformed id", async () => {
    const response = await server.api.get("/m/%00").expect(404)

    expect(response.text).toContain("Menu not available")
  })
})
