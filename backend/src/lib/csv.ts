import { stringify } from "csv-stringify/sync"
import { toIndiaTime } from "../rules/india-time.ts"

export type CsvCell = string | Date

/** Maps each column's heading to the function that reads it from a row. */
export type CsvColumns<Row> = Record<string, (row: Row) => CsvCell>

const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]/
// A spreadsheet reads 020 as 20, 1/2 as a date and 12E3 as 12000.
const NUMBER_LIKE_PATTERN = /^[\d(.][\d.,:/%()eE+-]*$/

// Any leading character makes a cell plain text. Excel displays the usual
// apostrophe in a CSV file, and some importers trim a tab.
const ZERO_WIDTH_SPACE = "\u200B"

function escapeText(text: string): string {
  return FORMULA_PATTERN.test(text) || NUMBER_LIKE_PATTERN.test(text)
    ? ZERO_WIDTH_SPACE + text
    : text
}

function formatIndiaDateTime(instant: Date): string {
  const { date, hour, minute } = toIndiaTime(instant)
  const time = [hour, minute, instant.getUTCSeconds()]
    .map((part) => String(part).padStart(2, "0"))
    .join(":")
  return `${date} ${time}`
}

function formatCell(cell: CsvCell): string {
  return cell instanceof Date ? formatIndiaDateTime(cell) : escapeText(cell)
}

/** Yields a CSV file in chunks. Its BOM makes Excel read it as UTF-8. */
export async function* serializeCsv<Row>(
  columns: CsvColumns<Row>,
  batches: AsyncIterable<Row[]>,
): AsyncGenerator<string> {
  const options = { quoted: true, record_delimiter: "windows" } as const
  const cellReaders = Object.values(columns)

  yield stringify([Object.keys(columns)], { ...options, bom: true })
  for await (const rows of batches) {
    const records = rows.map((row) =>
      cellReaders.map((readCell) => formatCell(readCell(row))),
    )
    yield stringify(records, options)
  }
}
