import { spawn } from "node:child_process"
import { once } from "node:events"
import { createServer, type AddressInfo } from "node:net"
import { createInterface } from "node:readline"
import { fileURLToPath } from "node:url"

export const PROCESS_SESSION_SECRET = "session-secret-of-a-temporary-server"

export const BACKEND_DIRECTORY = fileURLToPath(new URL("..", import.meta.url))
// A reserved name that never resolves, for gateways that are not called.
const UNUSED_URL = "https://unused.invalid"

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, "127.0.0.1")
  await once(server, "listening")
  const { port } = server.address() as AddressInfo
  await once(server.close(), "close")
  return port
}

/**
 * Runs Node with the variables that the production entry requires, and resolves
 * at its first line of output, which it prints once it is listening.
 */
export async function startServerProcess(
  nodeArguments: string[],
  environment: Record<string, string> = {},
) {
  const port = await findFreePort()
  const url = `http://localhost:${port}`
  const child = spawn(process.execPath, nodeArguments, {
    cwd: BACKEND_DIRECTORY,
    stdio: ["ignore", "pipe", "inherit"],
    env: {
      ...process.env,
      NODE_ENV: "production",
      LOG_LEVEL: "info",
      HOST: "127.0.0.1",
      PORT: String(port),
      PUBLIC_BASE_URL: url,
      SESSION_SECRET: PROCESS_SESSION_SECRET,
      OIDC_ISSUER: UNUSED_URL,
      OIDC_CLIENT_ID: "unused",
      OIDC_CLIENT_SECRET: "unused",
      SMS_URL: UNUSED_URL,
      ASSISTANT_BASE_URL: "",
      ...environment,
    },
  })
  const exitCode = once(child, "exit").then(([code]): number | null => code)
  const output = createInterface(child.stdout)

  await Promise.race([
    once(output, "line"),
    exitCode.then((code) => {
      throw new Error(`Server process exited with code ${code}`)
    }),
  ])

  return {
    url,
    pid: child.pid,
    /** Emits a "line" event for each log entry. */
    output,
    /** Resolves with the exit code, or null if the signal ended the process. */
    stop(signal: NodeJS.Signals = "SIGTERM") {
      child.kill(signal)
      return exitCode
    },
  }
}
