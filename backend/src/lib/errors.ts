/** An error that is sent to the client as `{ code, message, ...details }`. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message)
    this.name = new.target.name
  }
}

export class ValidationError extends ApiError {
  /** `fields` maps a field's path to the error code of the rule it broke. */
  constructor(readonly fields: Record<string, string>) {
    const summary = Object.entries(fields)
      .map(([field, code]) => `${field} (${code})`)
      .join(", ")
    super(400, "validation_failed", `Invalid fields: ${summary}`, { fields })
  }
}

export class NotFoundError extends ApiError {
  constructor(resourceName: string) {
    super(404, "not_found", `${resourceName} not found`)
  }
}

export class DeletionPendingError extends ApiError {
  constructor() {
    super(403, "deletion_pending", "deletionRequestedAt is set")
  }
}

export class StaleWriteError extends ApiError {
  constructor(current: { updatedAt: string }) {
    super(
      409,
      "stale_write",
      `updatedAt differs from the stored value ${current.updatedAt}`,
      { current },
    )
  }
}

export class RateLimitError extends ApiError {
  constructor(
    readonly retryAfterSeconds: number,
    code = "rate_limited",
  ) {
    super(429, code, `Rate limit exceeded; retry in ${retryAfterSeconds} s`, {
      retryAfterSeconds,
    })
  }
}
