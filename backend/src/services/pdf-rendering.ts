import { execFile } from "node:child_process"
import { readdir } from "node:fs/promises"
import { extname, join } from "node:path"
import { promisify } from "node:util"

const RENDER_TIMEOUT_MS = 60_000

// The extension is .ts in the source and .js in the build; tsx runs either.
const RENDERER_ARGUMENTS = [
  "--import=tsx",
  `pdf-renderer${extname(import.meta.url)}`,
]

/**
 * Renders each page to a JPEG in the empty `outputDirectory`, and returns the
 * paths in page order. Rejects for a damaged, encrypted or long PDF. A child
 * process does the work, so that no PDF can delay taps or keep the server's
 * memory.
 */
export async function renderPdfPages(
  pdf: Buffer,
  outputDirectory: string,
): Promise<string[]> {
  const rendering = promisify(execFile)(
    process.execPath,
    [...RENDERER_ARGUMENTS, outputDirectory],
    {
      cwd: new URL(".", import.meta.url),
      timeout: RENDER_TIMEOUT_MS,
      killSignal: "SIGKILL",
    },
  )
  // If the child exits before reading its input, `rendering` has the reason.
  rendering.child.stdin?.on("error", () => {}).end(pdf)
  await rendering

  const fileNames = await readdir(outputDirectory)
  return fileNames.sort().map((fileName) => join(outputDirectory, fileName))
}
