import type { z } from "zod"
import { ValidationError } from "./errors.ts"

// Replaces zod's English messages with codes. A code that a schema sets itself
// takes precedence.
function getIssueCode(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined) return "required"
  if (issue.code === "too_big" && issue.origin === "string") return "too_long"
  if (issue.code === "too_big" && issue.origin === "array") return "too_many"
  return "invalid"
}

/** Parses `input`, or throws ValidationError with an error code per field. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
): Output {
  const result = schema.safeParse(input, { error: getIssueCode })
  if (result.success) return result.data

  throw new ValidationError(
    Object.fromEntries(
      result.error.issues.map(({ path, message }) => [
        path.join(".") || "body",
        message,
      ]),
    ),
  )
}
