import type { Dependencies } from "../src/dependencies.ts"
import { TEST_LOGINS } from "./test-logins.ts"

/** Prints the server's address, the test logins and sample card links. */
export async function printSummary({
  pool,
  config,
}: Dependencies): Promise<void> {
  const { rows: cards } = await pool.query<{ code: string; label: string }>(
    `SELECT DISTINCT ON (dest_type) code,
       coalesce(name || ' (' || dest_type || ')', 'Ready to activate') AS label
     FROM cards WHERE state <> 'paused' ORDER BY dest_type, code`,
  )
  const lines = [
    `TapSetu server: ${config.publicBaseUrl}`,
    "Test logins:",
    ...TEST_LOGINS.map(
      ({ subject, description }) => `  ${subject.padEnd(6)} ${description}`,
    ),
    "Card links:",
    ...cards.map(
      ({ code, label }) => `  ${config.publicBaseUrl}/q/${code}  ${label}`,
    ),
  ]
  console.log(lines.join("\n"))
}
