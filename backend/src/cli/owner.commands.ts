import type { Command } from "commander"
import { closeAccount } from "../services/account-deletion.ts"
import { withTransaction } from "../lib/database.ts"
import { listCards } from "../repositories/cards.repository.ts"
import {
  findMembership,
  upsertMembership,
} from "../repositories/memberships.repository.ts"
import { createNotifications } from "../repositories/notifications.repository.ts"
import {
  deleteCustomerEnquiries,
  listReservedCards,
} from "../repositories/operator.repository.ts"
import { listOwnerOrders } from "../repositories/orders.repository.ts"
import { findProfiles } from "../repositories/profiles.repository.ts"
import { listOwnerSupportRequests } from "../repositories/support.repository.ts"
import { formatCardCode } from "../rules/card-code.ts"
import { getMembershipState } from "../rules/membership.ts"
import {
  createTextParser,
  parseEndOfDay,
  parsePhoneNumber,
} from "./argument-parsers.ts"
import { OperatorError, type CliContext } from "./cli-context.ts"
import {
  formatOrderItems,
  formatOwner,
  formatRows,
  formatSection,
  formatTimestamp,
} from "./format-output.ts"
import { OWNER_ARGUMENT_HELP, resolveOwner } from "./resolve-owner.ts"

const MAX_PLAN_LENGTH = 40

type MembershipOptions = { plan: string; endsOn: Date }

function formatMembership(plan: string, endsAt: string, now: Date): string {
  const state = getMembershipState(endsAt, now)
  return `${plan} until ${formatTimestamp(endsAt)} (${state})`
}

async function showOwner(
  { pool, clock, print }: CliContext,
  identifier: string,
) {
  const now = clock.now()
  const owner = await resolveOwner(pool, identifier)
  const [membership, cards, reservedCards, profiles, orders, requests] =
    await Promise.all([
      findMembership(pool, owner.id),
      listCards(pool, owner.id, now),
      listReservedCards(pool, owner.phone),
      findProfiles(pool, owner.id),
      listOwnerOrders(pool, owner.id),
      listOwnerSupportRequests(pool, owner.id),
    ])
  const { deletionRequestedAt } = owner

  print(
    formatRows([
      ["Owner", formatOwner(owner)],
      ["Id", owner.id],
      ["Language", owner.language],
      ["Joined", formatTimestamp(owner.createdAt)],
      [
        "Membership",
        membership && formatMembership(membership.plan, membership.endsAt, now),
      ],
      [
        "Deletion requested",
        deletionRequestedAt && formatTimestamp(deletionRequestedAt),
      ],
    ]),
  )
  const sections = {
    Cards: cards.map((card) => [
      formatCardCode(card.code),
      card.suspensionReason ? "suspended" : card.state,
      card.destType,
      card.name,
    ]),
    "Reserved cards": reservedCards.map(({ code, kind }) => [
      formatCardCode(code),
      kind,
    ]),
    Profiles: profiles.map(({ slug, name, published, suspensionReason }) => [
      slug,
      suspensionReason ? "suspended" : published ? "published" : "draft",
      name,
    ]),
    Orders: orders.map(({ number, status, items }) => [
      number,
      status,
      formatOrderItems(items),
    ]),
    "Support requests": requests.map(({ number, state, subject }) => [
      number,
      state,
      subject,
    ]),
  }
  for (const [title, rows] of Object.entries(sections)) {
    print(formatSection(title, rows))
  }
}

async function setMembership(
  { pool, clock, print }: CliContext,
  identifier: string,
  { plan, endsOn }: MembershipOptions,
) {
  const owner = await resolveOwner(pool, identifier)
  const data = { plan, endsAt: endsOn.toISOString() }
  await withTransaction(pool, async (transaction) => {
    await upsertMembership(transaction, { ownerId: owner.id, ...data })
    await createNotifications(
      transaction,
      [{ ownerId: owner.id, type: "membership_updated", data }],
      clock.now(),
    )
  })
  print(
    `${formatOwner(owner)}: ${formatMembership(plan, data.endsAt, clock.now())}`,
  )
}

async function deleteAccount(
  { pool, clock, print }: CliContext,
  identifier: string,
  { confirm }: { confirm?: true },
) {
  const owner = await resolveOwner(pool, identifier)
  if (owner.deletionRequestedAt) {
    throw new OperatorError("the account is already scheduled for deletion")
  }
  if (!confirm) {
    throw new OperatorError(
      `this releases every card of ${formatOwner(owner)} and deletes the account; add --confirm to proceed`,
    )
  }
  await withTransaction(pool, (transaction) =>
    closeAccount(transaction, owner.id, clock.now()),
  )
  print(`Closed ${formatOwner(owner)}. Its data is scheduled for deletion.`)
}

async function deleteEnquiries(
  { pool, print }: CliContext,
  identifier: string,
  customerPhone: string,
) {
  const owner = await resolveOwner(pool, identifier)
  const count = await deleteCustomerEnquiries(pool, owner.id, customerPhone)
  if (count === 0) {
    throw new OperatorError(`the owner has no enquiry from ${customerPhone}`)
  }
  print(`Enquiries deleted: ${count}.`)
}

export function addOwnerCommands(program: Command, context: CliContext): void {
  program
    .command("show-owner")
    .description("show an owner's membership, cards, orders and requests")
    .argument("<owner>", OWNER_ARGUMENT_HELP)
    .action((owner: string) => showOwner(context, owner))
  program
    .command("set-membership")
    .description("start, renew or end an owner's membership")
    .argument("<owner>", OWNER_ARGUMENT_HELP)
    .requiredOption(
      "--plan <name>",
      "shown to the owner",
      createTextParser({ maxLength: MAX_PLAN_LENGTH }),
    )
    .requiredOption(
      "--ends-on <date>",
      "the last day, as YYYY-MM-DD in IST",
      parseEndOfDay,
    )
    .action((owner: string, options: MembershipOptions) =>
      setMembership(context, owner, options),
    )
  program
    .command("delete-enquiries")
    .description("erase one customer's enquiries to an owner")
    .argument("<owner>", OWNER_ARGUMENT_HELP)
    .requiredOption("--from <phone>", "the customer's number", parsePhoneNumber)
    .action((owner: string, { from }: { from: string }) =>
      deleteEnquiries(context, owner, from),
    )
  program
    .command("delete-account")
    .description("close an account and schedule its data for deletion")
    .argument("<owner>", OWNER_ARGUMENT_HELP)
    .option("--confirm", "without it, only name the account")
    .action((owner: string, options: { confirm?: true }) =>
      deleteAccount(context, owner, options),
    )
}
