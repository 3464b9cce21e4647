const INDIAN_NUMBER_FORMAT = new Intl.NumberFormat("en-IN")

/** Formats 123456 as "1,23,456", with Latin digits in every language. */
export function formatNumber(value: number): string {
  return INDIAN_NUMBER_FORMAT.format(value)
}
