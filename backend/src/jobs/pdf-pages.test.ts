import sharp from "sharp"
import { beforeEach, describe, expect, it } from "vitest"
import { createSamplePdf } from "../../dev/seed/sample-pdf.ts"
import { removeUnusedMedia } from "../services/media-files.ts"
import { createCard } from "../test/cards.factories.ts"
import { postFile, uploadPdf } from "../test/media.factories.ts"
import { createMenu } from "../test/menus.factories.ts"
import { setUpTestServer } from "../test/test-server.ts"
import { renderPendingPdf } from "./pdf-pages.ts"

const server = setUpTestServer()
let owner

beforeEach(async () => {
  owner = await server.signInOwner()
})

async function publishMenu(pdfKey) {
  const menu = await createMenu(owner, { mediaKeys: [pdfKey] })
  await createCard(server, owner, { destType: "menu", menuId: menu.id })
  return menu
}

async function listImagePaths(menu) {
  const { text } = await server.api.get(`/m/${menu.id}`).expect(200)
  return [...text.matchAll(/<img src="([^"]+)"/g)].map((match) => match[1])
}

describe("renderPendingPdf", () => {
  it("shows customers the PDF's page in its own colours", async () => {
    const menu = await publishMenu(await uploadPdf(owner))

    await renderPendingPdf(server.dependencies)

    const [imagePath] = await listImagePaths(menu)
    const image = await server.api.get(imagePath).expect(200)
    const [red, green, blue] = await sharp(image.body)
      .extract({ left: 20, top: 20, width: 1, height: 1 })
      .raw()
      .toBuffer()
    // The sample PDF's header band, within the error of JPEG compression.
    expect([red, green, blue]).toEqual(
      [250, 224, 186].map((value) => expect.closeTo(value, -1)),
    )
  })

  it.each([
    [3, 3],
    [21, 0],
  ])(
    "renders a PDF of %i pages to %i images",
    async (pageCount, imageCount) => {
      const pdf = createSamplePdf("Menu", ["Chai"], pageCount)
      const { key } = (await postFile(owner, pdf, "a.pdf")).body
      const menu = await publishMenu(key)

      await renderPendingPdf(server.dependencies)

      expect(await listImagePaths(menu)).toHaveLength(imageCount)
    },
  )

  it("renders a PDF once although runs overlap", async () => {
    await publishMenu(await uploadPdf(owner))

    await Promise.all([
      renderPendingPdf(server.dependencies),
      renderPendingPdf(server.dependencies),
    ])

    const { rowCount } = await server.pool.query(
      "SELECT FROM media WHERE key LIKE '%.jpg'",
    )
    expect(rowCount).toBe(1)
  })

  it("keeps the page images through the media clean-up", async () => {
    const menu = await publishMenu(await uploadPdf(owner))
    await renderPendingPdf(server.dependencies)
    server.clock.advanceSeconds(365 * 86_400)

    await removeUnusedMedia(server.dependencies)

    expect(await listImagePaths(menu)).toHaveLength(1)
  })

  it("leaves a damaged PDF as a link, and tries it only once", async () => {
    const { key } = (
      await postFile(owner, Buffer.from("%PDF-1.4\ndamaged"), "a.pdf")
    ).body
    const menu = await publishMenu(key)

    await renderPendingPdf(server.dependencies)
    await renderPendingPdf(server.dependencies)

    expect((await server.api.get(`/m/${menu.id}`)).text).toContain(
      `href="/media/${key}"`,
    )
    expect(
      server.logLines.filter(({ msg }) => msg === "PDF not rendered"),
    ).toHaveLength(1)
  })
})
