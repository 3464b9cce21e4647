import type { Command } from "commander"
import { withTransaction } from "../lib/database.ts"
import { createNotifications } from "../repositories/notifications.repository.ts"
import { lockProfileBySlug } from "../repositories/operator.repository.ts"
import { setProfileSuspension } from "../repositories/profiles.repository.ts"
import { parseSuspensionReason } from "./argument-parsers.ts"
import { OperatorError, type CliContext } from "./cli-context.ts"

function parseSlug(input: string): string {
  const [, linkedSlug] = /\/p\/([\w-]+)/.exec(input) ?? []
  return (linkedSlug ?? input).trim().toLowerCase()
}

/** A null `reason` lifts the suspension. */
async function setSuspension(
  { pool, clock, print }: CliContext,
  slug: string,
  reason: string | null,
) {
  await withTransaction(pool, async (transaction) => {
    const profile = await lockProfileBySlug(transaction, slug)
    if (!profile) throw new OperatorError(`no profile has the slug "${slug}"`)
    if (!reason && !profile.suspensionReason) {
      throw new OperatorError("the profile is not suspended")
    }
    await setProfileSuspension(transaction, slug, reason)

    const { name } = profile
    const recipient = { ownerId: profile.ownerId, subjectId: profile.id }
    await createNotifications(
      transaction,
      [
        reason
          ? { ...recipient, type: "profile_suspended", data: { name, reason } }
          : { ...recipient, type: "profile_restored", data: { name } },
      ],
      clock.now(),
    )
  })
  print(reason ? "Suspended." : "Restored.")
}

export function addProfileCommands(
  program: Command,
  context: CliContext,
): void {
  const slugHelp = "the profile's slug or link"
  program
    .command("suspend-profile")
    .description("take a profile's public page offline")
    .argument("<slug>", slugHelp, parseSlug)
    .requiredOption(
      "--reason <text>",
      "shown to the owner",
      parseSuspensionReason,
    )
    .action((slug: string, { reason }: { reason: string }) =>
      setSuspension(context, slug, reason),
    )
  program
    .command("restore-profile")
    .description("lift a profile's suspension")
    .argument("<slug>", slugHelp, parseSlug)
    .action((slug: string) => setSuspension(context, slug, null))
}
