import { once } from "node:events"
import { connect, createServer } from "node:net"
import { pipeline } from "node:stream"
import pg from "pg"
import { expect, onTestFinished } from "vitest"

/** Runs `statement` in a transaction, and returns a function that ends it. */
export async function holdLock(databaseUrl, statement, values = []) {
  const client = new pg.Client(databaseUrl)
  await client.connect()
  const releaseLock = () => client.end()
  onTestFinished(releaseLock)

  await client.query("BEGIN")
  await client.query(statement, values)
  return releaseLock
}

export async function waitForBlockedQuery(pool, expectedCount = 1) {
  const countBlockedQueries = async () => {
    const { rowCount } = await pool.query(
      `SELECT FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    )
    return rowCount
  }
  await expect
    .poll(countBlockedQueries, { timeout: 10_000 })
    .toBeGreaterThanOrEqual(expectedCount)
}

/** Forwards a loopback port to PostgreSQL, so that a test can cut the link. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl)
  const sockets = new Set()
  let state = "open"

  const proxy = createServer((socket) => {
    if (state === "cut") return socket.destroy()
    if (state === "stalled") return socket.on("error", () => {}).resume()
    sockets.add(socket)
    const upstream = host.startsWith("/")
      ? connect(`${host}/.s.PGSQL.${port}`)
      : connect(port, host)
    pipeline(socket, upstream, socket, () => sockets.delete(socket))
  }).listen(0, "127.0.0.1")
  await once(proxy, "listening")
  onTestFinished(() => void proxy.close())

  const url = new URL(databaseUrl)
  url.searchParams.set("host", "127.0.0.1")
  url.searchParams.set("port", proxy.address().port)
  return {
    url: url.href,
    cutConnections() {
      state = "cut"
      for (const socket of sockets) socket.resetAndDestroy()
    },
    /** Connections stay open but carry nothing, as in a network partition. */
    stallConnections() {
      state = "stalled"
      for (const socket of sockets) socket.unpipe().resume()
    },
    restoreConnections() {
      state = "open"
    },
  }
}
