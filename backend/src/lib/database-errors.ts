import pg from "pg"

// SQLSTATE classes: connection exception, insufficient resources and operator
// intervention.
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57)/
// pg reports its own connection failures as plain errors without a code.
const UNAVAILABLE_MESSAGE_PATTERN =
  /^Connection terminated|timeout exceeded when trying to connect|is not queryable|^Query read timeout/
const SOCKET_ERROR_CODES = ["ECONNREFUSED", "ECONNRESET", "EPIPE", "ETIMEDOUT"]

export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    return (
      error.severity === "FATAL" ||
      UNAVAILABLE_SQLSTATE_PATTERN.test(error.code ?? "")
    )
  }
  return (
    error instanceof Error &&
    (UNAVAILABLE_MESSAGE_PATTERN.test(error.message) ||
      ("code" in error && SOCKET_ERROR_CODES.includes(String(error.code))))
  )
}

function hasSqlState(error: unknown, prefix: string): boolean {
  return error instanceof pg.DatabaseError && !!error.code?.startsWith(prefix)
}

/** True for a value that its column's type cannot hold. */
export function isDataException(error: unknown): boolean {
  return hasSqlState(error, "22")
}

export function isForeignKeyViolation(error: unknown): boolean {
  return hasSqlState(error, "23503")
}

export function isLockTimeout(error: unknown): boolean {
  return hasSqlState(error, "55P03")
}
