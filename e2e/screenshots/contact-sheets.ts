import { mkdir, readdir } from "node:fs/promises"
import { join } from "node:path"
import { fileURLToPath } from "node:url"
import sharp from "sharp"

const SCREENSHOTS_DIRECTORY = fileURLToPath(
  new URL("../../screenshots", import.meta.url),
)
const OUTPUT_DIRECTORY = join(SCREENSHOTS_DIRECTORY, "sheets")
const COLUMN_COUNT = 5
const TILES_PER_SHEET = 10
const TILE_SIZE = { width: 390, height: 844 }
const LABEL_HEIGHT = 28
const BACKGROUND = "#d9d2c7"

function renderTile(directory, fileName) {
  const label = `<svg width="${TILE_SIZE.width}" height="${LABEL_HEIGHT}"><text y="20" font-family="sans-serif" font-size="16">${fileName}</text></svg>`
  return sharp(join(directory, fileName))
    .resize({
      ...TILE_SIZE,
      fit: "contain",
      position: "top",
      background: BACKGROUND,
      withoutEnlargement: true,
    })
    .extend({ top: LABEL_HEIGHT, background: BACKGROUND })
    .composite([{ input: Buffer.from(label), top: 0, left: 0 }])
    .toBuffer()
}

async function writeSheets(projectName) {
  const directory = join(SCREENSHOTS_DIRECTORY, projectName)
  const fileNames = await readdir(directory)
  for (let start = 0; start < fileNames.length; start += TILES_PER_SHEET) {
    const tiles = await Promise.all(
      fileNames
        .slice(start, start + TILES_PER_SHEET)
        .map((name) => renderTile(directory, name)),
    )
    await sharp(
      tiles.length > 1 ? tiles : tiles[0],
      tiles.length > 1
        ? { join: { across: COLUMN_COUNT, shim: 12, background: BACKGROUND } }
        : {},
    )
      .png()
      .toFile(
        join(
          OUTPUT_DIRECTORY,
          `${projectName}-${start / TILES_PER_SHEET + 1}.png`,
        ),
      )
  }
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true })
for (const name of await readdir(SCREENSHOTS_DIRECTORY)) {
  if (name !== "sheets") await writeSheets(name)
}
console.log(`Contact sheets are in ${OUTPUT_DIRECTORY}`)
