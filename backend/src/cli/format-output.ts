import { formatInTimeZone } from "date-fns-tz"
import { INDIA_TIME_ZONE } from "../rules/india-time.ts"
import type { Account } from "../schemas/account.schemas.ts"
import type { Order } from "../schemas/orders.schemas.ts"

type Cell = string | number | null | undefined

export function formatTimestamp(timestamp: string): string {
  return formatInTimeZone(timestamp, INDIA_TIME_ZONE, "yyyy-MM-dd HH:mm 'IST'")
}

/** Aligns the columns. A missing value prints as "-". */
export function formatRows(rows: Cell[][]): string {
  const cells = rows.map((row) => row.map((cell) => String(cell ?? "-")))
  const widths = (cells[0] ?? []).map((_, column) =>
    Math.max(...cells.map((row) => row[column]?.length ?? 0)),
  )
  return cells
    .map((row) =>
      row
        .map((cell, column) => cell.padEnd(widths[column] ?? 0))
        .join("  ")
        .trimEnd(),
    )
    .join("\n")
}

export function formatSection(title: string, rows: Cell[][]): string {
  return `\n${title} (${rows.length})\n${formatRows(rows)}`.trimEnd()
}

export function formatOwner({ displayName, phone, email }: Account): string {
  return [displayName, phone, email].filter(Boolean).join(", ")
}

export function formatOrderItems(items: Order["items"]): string {
  return items.map(({ sku, qty }) => `${qty} ${sku}`).join(", ")
}
