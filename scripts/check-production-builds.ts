// Fails if the built server or an exported app bundle contains dev or test code.
import { readdir, readFile } from "node:fs/promises"
import { join } from "node:path"

const DEV_PATH_PATTERN = /(^|\/)(dev|test)\/|\.test\./
const PLATFORMS = ["android", "ios"]

async function listBundledSources(platform: string): Promise<string[]> {
  const directory = join("frontend/dist/_expo/static/js", platform)
  const mapName = (await readdir(directory)).find((name) =>
    name.endsWith(".map"),
  )
  if (!mapName) throw new Error(`${directory} has no source map`)

  const { sources }: { sources: string[] } = JSON.parse(
    await readFile(join(directory, mapName), "utf8"),
  )
  return sources.filter((source) => !source.includes("node_modules"))
}

const paths = [
  ...(await readdir("backend/dist", { recursive: true })),
  ...(await Promise.all(PLATFORMS.map(listBundledSources))).flat(),
]
const devPaths = paths.filter((path) => DEV_PATH_PATTERN.test(path))

if (devPaths.length > 0) {
  console.error(`Production builds contain:\n${devPaths.join("\n")}`)
  process.exit(1)
}
console.log(`No dev or test code among ${paths.length} built files`)
