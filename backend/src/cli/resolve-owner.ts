import type { Queryable } from "../lib/database.ts"
import { searchUsers } from "../repositories/operator.repository.ts"
import { normalizePhoneNumber } from "../rules/phone-number.ts"
import type { Account } from "../schemas/account.schemas.ts"
import { OperatorError } from "./cli-context.ts"
import { formatOwner } from "./format-output.ts"

export const OWNER_ARGUMENT_HELP = "a mobile number, email address or owner id"

export async function resolveOwner(
  database: Queryable,
  identifier: string,
): Promise<Account> {
  const phone = normalizePhoneNumber(identifier)
  const owners = await searchUsers(
    database,
    phone.ok ? phone.value : identifier.trim(),
  )
  const [owner] = owners
  if (!owner) throw new OperatorError(`no owner matches "${identifier}"`)
  if (owners.length > 1) {
    const lines = owners.map((match) => `  ${match.id}  ${formatOwner(match)}`)
    throw new OperatorError(
      `${owners.length} owners match "${identifier}"; use an id:\n${lines.join("\n")}`,
    )
  }
  return owner
}
