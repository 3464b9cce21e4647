import { pino, type DestinationStream, type Logger } from "pino"

// Other properties are omitted: pg attaches row values to `detail`, and
// openid-client attaches tokens to `cause`.
function serializeError({ name, message, stack, code }: NodeJS.ErrnoException) {
  return { name, message, stack, code }
}

/** Creates a JSON logger. Errors are logged under the key `err`. */
export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination)
}
