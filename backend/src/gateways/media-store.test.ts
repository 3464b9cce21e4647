import { mkdtemp, readdir, rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { text } from "node:stream/consumers"
import { afterEach, beforeEach, describe, expect, it } from "vitest"

import { createDirectoryMediaStore } from "./media-store.ts"

const FILE_ID = { ownerId: "owner-1", fileName: "menu.pdf" }

describe("createDirectoryMediaStore", () => {
  let directory
  let store

  beforeEach(async () => {
    directory = await mkdtemp(join(tmpdir(), "tapsetu-media-"))
    store = createDirectoryMediaStore(directory)
    await store.writeFile(FILE_ID, Buffer.from("chai"))
  })
  afterEach(() => rm(directory, { recursive: true }))

  it("reads back a written file with its size", async () => {
    const { stream, byteCount } = await store.openFile(FILE_ID)

    expect([await text(stream), byteCount]).toEqual(["chai", 4])
  })

  it("accepts a repeated deletion of one file", async () => {
    await store.deleteFile(FILE_ID)

    await store.deleteFile(FILE_ID)

    expect(await readdir(join(directory, "owner-1"))).toEqual([])
  })

  it("deletes the files of one owner only", async () => {
    await store.writeFile({ ...FILE_ID, ownerId: "owner-2" }, Buffer.from("a"))

    await store.deleteOwnerFiles("owner-1")

    expect(await readdir(directory)).toEqual(["owner-2"])
  })
})
