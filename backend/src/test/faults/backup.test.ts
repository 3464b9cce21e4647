import { execFile } from "node:child_process"
import { cp } from "node:fs/promises"
import { join } from "node:path"
import { promisify } from "node:util"
import { expect, it, onTestFinished } from "vitest"
import {
  createDatabase,
  createTemporaryDatabaseUrl,
  dropDatabase,
} from "../../../dev/databases.ts"
import { createDirectoryMediaStore } from "../../gateways/media-store.ts"
import { runMigrations } from "../../lib/migrations.ts"
import { createCard, patchCard, tapCard } from "../cards.factories.ts"
import { createMenu } from "../menus.factories.ts"
import {
  createTemporaryDirectory,
  setUpFixtureServer,
  startProductionProcess,
} from "./production-processes.ts"

const runCommand = promisify(execFile)
let mediaDirectory
const original = setUpFixtureServer(async () => {
  mediaDirectory = await createTemporaryDirectory()
  return { mediaStore: createDirectoryMediaStore(mediaDirectory) }
})

// Files are written before their rows, so a copy that is made after the dump
// holds every file that the dump names.
async function createBackup() {
  const backupDirectory = await createTemporaryDirectory()
  const dumpPath = join(backupDirectory, "tapsetu.dump")
  const mediaPath = join(backupDirectory, "media")
  await runCommand("pg_dump", [
    "--format=custom",
    `--file=${dumpPath}`,
    original.databaseUrl,
  ])
  await cp(mediaDirectory, mediaPath, { recursive: true })
  return { dumpPath, mediaPath }
}

async function restoreBackup({ dumpPath, mediaPath }) {
  const databaseUrl = createTemporaryDatabaseUrl()
  await createDatabase(databaseUrl)
  onTestFinished(() => dropDatabase(databaseUrl))
  await runCommand("pg_restore", [
    "--no-owner",
    "--single-transaction",
    `--dbname=${databaseUrl}`,
    dumpPath,
  ])
  await runMigrations(databaseUrl)
  return startProductionProcess(databaseUrl, { MEDIA_DIRECTORY: mediaPath })
}

it("restores a backup into a working service", async () => {
  const owner = await original.signInOwner()
  const menu = await createMenu(owner)
  const card = await createCard(original, owner, {
    destType: "menu",
    menuId: menu.id,
  })
  await tapCard(original, card)
  const photoPath = `/media/${menu.mediaKeys[0]}`
  const originalPhoto = await original.api.get(photoPath).expect(200)

  const restored = await restoreBackup(await createBackup())

  await tapCard(restored, card).expect(
    "Location",
    `${restored.url}/m/${menu.id}`,
  )
  await restored.api.get(photoPath).expect(200, originalPhoto.body)
  const response = await patchCard(restored.connectOwner(owner), card, {
    name: "Restored",
  })
  expect(response.body).toMatchObject({ name: "Restored", tapsLast7Days: 2 })
})
