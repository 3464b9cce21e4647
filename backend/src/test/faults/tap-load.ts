import { expect } from "vitest"
import { tapCard } from "../cards.factories.ts"

const CONNECTION_COUNT = 16

/** Taps `cards` in turn on several connections until `stop` is called. */
export function startTapLoad(servers, cards) {
  const statuses = []
  let isRunning = true

  async function runConnection(connectionIndex) {
    const server = servers[connectionIndex % servers.length]
    for (let index = connectionIndex; isRunning; index++) {
      const response = await tapCard(server, cards[index % cards.length]).catch(
        (error) => ({ status: error.code }),
      )
      statuses.push(response.status)
    }
  }
  const connections = Array.from({ length: CONNECTION_COUNT }, (_, index) =>
    runConnection(index),
  )

  return {
    async waitForMoreTaps(count) {
      const expectedCount = statuses.length + count
      await expect
        .poll(() => statuses.length, { timeout: 20_000 })
        .toBeGreaterThan(expectedCount)
    },
    /** Resolves with each tap's HTTP status or socket error code. */
    async stop() {
      isRunning = false
      await Promise.all(connections)
      return statuses
    },
  }
}

/** One statement, so that all three counts come from the same snapshot. */
export async function countStoredTaps(pool) {
  const { rows } = await pool.query(
    `SELECT (SELECT count(*) FROM tap_events) AS "eventCount",
       (SELECT sum(total) FROM tap_daily) AS "dailyTotal",
       (SELECT sum(taps) FROM tap_daily, unnest(by_hour) AS taps) AS "hourlyTotal"`,
  )
  return rows[0]
}
