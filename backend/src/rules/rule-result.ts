/** A normalised value, or an error code that the app translates. */
export type RuleResult<Value, ErrorCode extends string = string> =
  { ok: true; value: Value } | { ok: false; error: ErrorCode }
