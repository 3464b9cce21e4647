import sharp from "sharp"
import { describe, expect, it } from "vitest"

import { MAX_FILE_BYTES } from "../rules/media.ts"
import { createCard, patchCard } from "../test/cards.factories.ts"
import {
  buildImage,
  postFile,
  uploadPdf,
  uploadPhoto,
} from "../test/media.factories.ts"
import { createMenu } from "../test/menus.factories.ts"
import { runOperator } from "../test/operator.factories.ts"
import { createProfile, patchProfile } from "../test/profiles.factories.ts"
import { setUpTestServer } from "../test/test-server.ts"

const server = setUpTestServer()

const HEIC_HEADER = Buffer.from("\0\0\0\x18ftypheic\0\0\0\0mif1heic", "latin1")

function buildPdf(byteCount) {
  const content = Buffer.alloc(byteCount, " ")
  content.write("%PDF-1.4\n")
  return content
}

async function uploadAndInspect(content, size = "large") {
  const owner = await server.signInOwner()
  const { body } = await postFile(owner, content).expect(201)
  const download = await owner.api.get(`/media/${body.key}?size=${size}`)
  return sharp(download.body).metadata()
}

function buildRotatedPhotoWithGps() {
  return buildImage({ width: 60, height: 40 })
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD3: { GPSLatitudeRef: "N", GPSLatitude: "18/1 31/1 0/1" },
    })
    .jpeg()
    .toBuffer()
}

describe("POST /media", () => {
  it("turns a JPEG with EXIF orientation 6 upright", async () => {
    const image = await uploadAndInspect(await buildRotatedPhotoWithGps())

    expect(image).toMatchObject({ width: 40, height: 60 })
  })

  it.each(["small", "medium", "large"])(
    "strips EXIF from size %s",
    async (size) => {
      const image = await uploadAndInspect(
        await buildRotatedPhotoWithGps(),
        size,
      )

      expect(image.exif).toBeUndefined()
    },
  )

  it.each([
    ["small", 320, 320],
    ["medium", 960, 480],
    ["large", 2048, 1024],
  ])("serves size %s at %ix%i", async (size, width, height) => {
    const content = await buildImage({ width: 3000, height: 1500 })
      .jpeg()
      .toBuffer()

    expect(await uploadAndInspect(content, size)).toMatchObject({
      width,
      height,
    })
  })

  it.each([
    ["WebP", () => buildImage().webp()],
    ["a transparent PNG", () => buildImage().ensureAlpha(0.5).png()],
    ["a 16-bit grey PNG", () => buildImage().toColourspace("grey16").png()],
    ["a CMYK JPEG", () => buildImage().toColourspace("cmyk").jpeg()],
  ])("converts %s to an sRGB JPEG", async (_name, build) => {
    const image = await uploadAndInspect(await build().toBuffer())

    expect(image).toMatchObject({ format: "jpeg", space: "srgb", width: 60 })
  })

  it("types a PDF by its bytes, not its name", async () => {
    const owner = await server.signInOwner()
    const { body } = await postFile(owner, buildPdf(100), "मेनू.jpg")

    const response = await owner.api.get(`/media/${body.key}`)

    expect(response.type).toBe("application/pdf")
  })

  it("names the format of HEIC bytes called a.jpg in its 415", async () => {
    const response = await postFile(await server.signInOwner(), HEIC_HEADER)

    expect(response.status).toBe(415)
    expect(response.body.message).toContain("image/heic")
  })

  it.each([
    ["an SVG", Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')],
    ["an empty file", Buffer.alloc(0)],
    ["a truncated JPEG", Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 16])],
  ])("returns 415 for %s", async (_name, content) => {
    const response = await postFile(await server.signInOwner(), content)

    expect(response.status).toBe(415)
  })

  it.each([
    [MAX_FILE_BYTES, 201],
    [MAX_FILE_BYTES + 1, 413],
  ])("answers a file of %i bytes with %i", async (byteCount, status) => {
    const response = await postFile(
      await server.signInOwner(),
      buildPdf(byteCount),
    )

    expect(response.status).toBe(status)
  })

  it.each([
    ["baseline", 6000, false],
    ["progressive", 3000, true],
  ])(
    "returns 413 for a %s JPEG of 7000x%i pixels",
    async (_name, height, progressive) => {
      const content = await buildImage({ width: 7000, height })
        .jpeg({ optimiseCoding: false, progressive })
        .toBuffer()

      const response = await postFile(await server.signInOwner(), content)

      expect(response.body.code).toBe("image_too_large")
    },
  )

  it.each([
    ["no body", (request) => request],
    [
      "another field name",
      (request) => request.attach("photo", buildPdf(9), "a.pdf"),
    ],
    [
      "a malformed body",
      (request) =>
        request.type("multipart/form-data; boundary=x").send("--x\r\n"),
    ],
  ])("returns 400 for %s", async (_name, addBody) => {
    const owner = await server.signInOwner()

    const response = await addBody(owner.api.post("/media"))

    expect(response.status).toBe(400)
  })

  it("refuses a file beyond the account's quota", async () => {
    const owner = await server.signInOwner()
    await uploadPdf(owner)
    await server.pool.query("UPDATE media SET byte_count = 2147483647")

    const response = await postFile(owner, buildPdf(100))

    expect(response.body.code).toBe("media_quota_exceeded")
  })
})

describe("GET /media/:key", () => {
  it("hides an unattached file from another owner", async () => {
    const key = await uploadPhoto(await server.signInOwner())
    const otherOwner = await server.signInOwner()

    expect((await otherOwner.api.get(`/media/${key}`)).status).toBe(404)
  })

  it.each([
    [true, 200],
    [false, 404],
  ])(
    "answers a customer when published is %s with %i",
    async (published, status) => {
      const owner = await server.signInOwner()
      const key = await uploadPhoto(owner)
      await createProfile(owner, { photoKeys: [key], published })

      expect((await server.api.get(`/media/${key}`)).status).toBe(status)
    },
  )

  it("hides a file that the published profile does not show", async () => {
    const owner = await server.signInOwner()
    await createProfile(owner, { photoKeys: [await uploadPhoto(owner)] })
    const privateKey = await uploadPhoto(owner)

    expect((await server.api.get(`/media/${privateKey}`)).status).toBe(404)
  })

  it.each([
    ["paused", (owner, card) => patchCard(owner, card, { state: "paused" })],
    [
      "suspended",
      (_owner, { code }) =>
        runOperator(server, ["suspend-card", code, "--reason", "Spam"]),
    ],
  ])(
    "hides a menu photo once its only card is %s",
    async (_state, disableCard) => {
      const owner = await server.signInOwner()
      const { id: menuId, mediaKeys } = await createMenu(owner)
      const card = await createCard(server, owner, { destType: "menu", menuId })
      await server.api.get(`/media/${mediaKeys[0]}`).expect(200)

      await disableCard(owner, card)

      await server.api.get(`/media/${mediaKeys[0]}`).expect(404)
    },
  )

  it("hides a brochure once it is removed from the profile", async () => {
    const owner = await server.signInOwner()
    const brochureKey = await uploadPdf(owner)
    const profile = await createProfile(owner, { brochureKey })
    await server.api.get(`/media/${brochureKey}`).expect(200)

    await patchProfile(owner, profile, { brochureKey: null }).expect(200)

    expect((await server.api.get(`/media/${brochureKey}`)).status).toBe(404)
  })
})
