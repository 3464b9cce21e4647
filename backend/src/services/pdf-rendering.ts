import { execFile } from "node:child_process"
import { extname } from "node:path"
import { promisify } from "node:util"

const RENDER_TIMEOUT_MS = 60_000
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024

// The extension is .ts in the source and .js in the build; tsx runs either.
const RENDERER_ARGUMENTS = [
  "--import=tsx",
  `pdf-renderer${extname(import.meta.url)}`,
]

/**
 * Renders each page to a JPEG, and rejects for a damaged, encrypted or long
 * PDF. A child process does the work, so that no PDF can delay taps or keep
 * the server's memory.
 */
export async function renderPdfPages(pdf: Buffer): Promise<Buffer[]> {
  const rendering = promisify(execFile)(process.execPath, RENDERER_ARGUMENTS, {
    cwd: new URL(".", import.meta.url),
    timeout: RENDER_TIMEOUT_MS,
    killSignal: "SIGKILL",
    maxBuffer: MAX_OUTPUT_BYTES,
  })
  // If the child exits before reading its input, `rendering` has the reason.
  rendering.child.stdin?.on("error", () => {}).end(pdf)

  const pages: string[] = JSON.parse((await rendering).stdout)
  return pages.map((page) => Buffer.from(page, "base64"))
}
