/** Flattens nested locale strings into [dotted key, text] pairs. */
export function listEntries(node, prefix = "") {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[prefix + key, value]]
      : listEntries(value, `${prefix}${key}.`),
  )
}
