import type { Command } from "commander"
import { withTransaction, type Queryable } from "../lib/database.ts"
import {
  releaseCardByCode,
  setCardSuspension,
} from "../repositories/card-ownership.repository.ts"
import { findCard } from "../repositories/cards.repository.ts"
import { createNotifications } from "../repositories/notifications.repository.ts"
import {
  lockCardByCode,
  setCardReservation,
} from "../repositories/operator.repository.ts"
import { formatCardCode } from "../rules/card-code.ts"
import {
  parseCardCode,
  parsePhoneNumber,
  parseSuspensionReason,
} from "./argument-parsers.ts"
import { OperatorError, type CliContext } from "./cli-context.ts"
import { formatOwner, formatRows, formatTimestamp } from "./format-output.ts"
import { resolveOwner } from "./resolve-owner.ts"

type CardContext = {
  transaction: Queryable
  card: NonNullable<Awaited<ReturnType<typeof lockCardByCode>>>
  now: Date
}

async function describeOwnership({ transaction, card, now }: CardContext) {
  const { id, ownerId } = card
  const details = ownerId && (await findCard(transaction, { id, ownerId }, now))
  if (!details) return [["Reserved for", card.reservedPhone]]

  const { destType, destValue, timeWindows } = details
  return [
    ["Owner", formatOwner(await resolveOwner(transaction, details.ownerId))],
    ["Name", details.name],
    ["Activated", formatTimestamp(details.activatedAt)],
    ["Opens", `${destType} ${destValue}`],
    ...timeWindows.map((window) => [
      "At set times",
      `${window.destType} ${window.destValue}`,
    ]),
    ["Taps in 7 days", details.tapsLast7Days],
  ]
}

async function showCard(context: CardContext) {
  const { code, kind, state, suspensionReason } = context.card
  return formatRows([
    ["Code", formatCardCode(code)],
    ["Kind", kind],
    ["State", state],
    ["Suspended", suspensionReason],
    ...(await describeOwnership(context)),
  ])
}

async function reserveCard({ transaction, card }: CardContext, phone?: string) {
  if (card.ownerId) throw new OperatorError("the card already has an owner")
  await setCardReservation(transaction, card.id, phone ?? null)
  return phone ? `Reserved for ${phone}.` : "Anyone can now activate the card."
}

async function releaseCard({ transaction, card, now }: CardContext) {
  const { code, ownerId, name } = card
  if (!ownerId) throw new OperatorError("the card has no owner")
  await releaseCardByCode(transaction, code)
  await createNotifications(
    transaction,
    [{ ownerId, type: "card_released", data: { name: name ?? code } }],
    now,
  )
  return "Released. Anyone with the card can now activate it."
}

/** A null `reason` lifts the suspension. */
async function setSuspension(
  { transaction, card, now }: CardContext,
  reason: string | null,
) {
  if (!reason && !card.suspensionReason) {
    throw new OperatorError("the card is not suspended")
  }
  await setCardSuspension(transaction, card.code, reason)
  if (card.ownerId) {
    const name = card.name ?? card.code
    const recipient = { ownerId: card.ownerId, subjectId: card.id }
    await createNotifications(
      transaction,
      [
        reason
          ? { ...recipient, type: "card_suspended", data: { name, reason } }
          : { ...recipient, type: "card_restored", data: { name } },
      ],
      now,
    )
  }
  return reason ? "Suspended." : "Restored."
}

export function addCardCommands(
  program: Command,
  { pool, clock, print }: CliContext,
): void {
  const addCommand = (name: string, description: string) =>
    program
      .command(name)
      .description(description)
      .argument("<code>", "the printed code or the card's link", parseCardCode)

  async function runOnCard(
    code: string,
    operation: (context: CardContext) => Promise<string>,
  ) {
    const output = await withTransaction(pool, async (transaction) => {
      const card = await lockCardByCode(transaction, code)
      if (!card) {
        throw new OperatorError(`no card has the code ${formatCardCode(code)}`)
      }
      return operation({ transaction, card, now: clock.now() })
    })
    print(output)
  }

  addCommand("show-card", "show a card's owner and destination").action(
    (code: string) => runOnCard(code, showCard),
  )
  addCommand("reserve-card", "set or clear who may activate a card")
    .argument("[phone]", "omit it to clear the reservation", parsePhoneNumber)
    .action((code: string, phone?: string) =>
      runOnCard(code, (context) => reserveCard(context, phone)),
    )
  addCommand("release-card", "take a card from its owner").action(
    (code: string) => runOnCard(code, releaseCard),
  )
  addCommand("suspend-card", "stop a card from opening its destination")
    .requiredOption(
      "--reason <text>",
      "shown to the owner",
      parseSuspensionReason,
    )
    .action((code: string, { reason }: { reason: string }) =>
      runOnCard(code, (context) => setSuspension(context, reason)),
    )
  addCommand("restore-card", "lift a card's suspension").action(
    (code: string) =>
      runOnCard(code, (context) => setSuspension(context, null)),
  )
}
