import { stringify } from "csv-stringify/sync"

/** Maps each column's heading to the function that reads it from a row. */
export type CsvColumns<Row> = Record<string, (row: Row) => string>

const FORMULA_OR_BOOLEAN_PATTERN = /^\s*[=+\-@＝＋－＠]|^(?:true|false)$/i
// A timestamp, or a phone number in spaced groups, displays as it is written.
const DISPLAYED_AS_IS_PATTERN = /^\d{4}-\d\d-\d\d \d\d:\d\d:\d\d$|^\d+( \d+)+$/
const DATE_OR_NUMBER_WORD_PATTERN =
  /[ap]m|(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*|(?<=\d)e/gi
const NUMERIC_TEXT_PATTERN = /^[\d\s\p{Sc}.,:/%()+-]+$/u

// Any leading character makes a cell plain text. Excel displays the usual
// apostrophe in a CSV file, and some importers trim a tab.
const ZERO_WIDTH_SPACE = "\u200B"

/** A spreadsheet converts 020, 1/2, 12E3, ₹500, "10 am" and "5 Jan". */
function resemblesDateOrNumber(text: string): boolean {
  if (!/\d/.test(text) || DISPLAYED_AS_IS_PATTERN.test(text)) return false
  return NUMERIC_TEXT_PATTERN.test(
    text.replace(DATE_OR_NUMBER_WORD_PATTERN, ""),
  )
}

function escapeText(text: string): string {
  return FORMULA_OR_BOOLEAN_PATTERN.test(text) || resemblesDateOrNumber(text)
    ? ZERO_WIDTH_SPACE + text
    : text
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
      cellReaders.map((readCell) => escapeText(readCell(row))),
    )
    yield stringify(records, options)
  }
}
