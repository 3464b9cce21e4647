import { describe, expect, it } from "vitest"

import { uploadPdf, uploadPhoto } from "../test/media.factories.ts"
import { createProfile } from "../test/profiles.factories.ts"
import { setUpTestServer } from "../test/test-server.ts"
import { removeUnusedMedia } from "./media-files.ts"

const DAY_SECONDS = 86_400

const server = setUpTestServer()

describe("removeUnusedMedia", () => {
  async function runAfterDays(dayCount) {
    server.clock.advanceSeconds(dayCount * DAY_SECONDS)
    await removeUnusedMedia(server.dependencies)
  }

  it("removes every size of an old file that nothing references", async () => {
    await uploadPhoto(await server.signInOwner())

    await runAfterDays(15)

    expect(server.mediaStore.listPaths()).toEqual([])
  })

  it("keeps a recent file that a queued edit may still attach", async () => {
    await uploadPdf(await server.signInOwner())

    await runAfterDays(13)

    expect(server.mediaStore.listPaths()).toHaveLength(1)
  })

  it("keeps the photos and brochure of a draft profile", async () => {
    const owner = await server.signInOwner()
    await createProfile(owner, {
      photoKeys: [await uploadPhoto(owner)],
      brochureKey: await uploadPdf(owner),
      published: false,
    })
    const storedPaths = server.mediaStore.listPaths()

    await runAfterDays(15)

    expect(server.mediaStore.listPaths()).toEqual(storedPaths)
  })

  it.each([
    ["/menus", (key) => ({ name: "Lunch", mediaKeys: [key] })],
    ["/contacts", (key) => ({ name: "Sunil", cardPhotoKey: key })],
    [
      "/support",
      (key) => ({
        category: "card",
        subject: "Slow",
        message: "Slow",
        screenshotKey: key,
      }),
    ],
  ])("keeps a photo attached through POST %s", async (path, buildBody) => {
    const owner = await server.signInOwner()
    await owner.api
      .post(path)
      .send(buildBody(await uploadPhoto(owner)))
      .expect(201)
    const storedPaths = server.mediaStore.listPaths()

    await runAfterDays(15)

    expect(server.mediaStore.listPaths()).toEqual(storedPaths)
  })
})
