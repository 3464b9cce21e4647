import { Option, type Command } from "commander"
import { withTransaction, type Queryable } from "../lib/database.ts"
import { getMediaFileId } from "../services/media-files.ts"
import { createNotifications } from "../repositories/notifications.repository.ts"
import {
  appendSupportReply,
  findSupportRequestByNumber,
  listSupportRequestsByState,
  setSupportRequestClosed,
} from "../repositories/support.repository.ts"
import { SUPPORT_MESSAGE_CONSTRAINTS } from "../rules/support-limits.ts"
import {
  SUPPORT_STATES,
  type SupportRequest,
} from "../schemas/support.schemas.ts"
import {
  createChoiceParser,
  createTextParser,
  parseRecordNumber,
} from "./argument-parsers.ts"
import { OperatorError, type CliContext } from "./cli-context.ts"
import { formatOwner, formatRows, formatTimestamp } from "./format-output.ts"
import { resolveOwner } from "./resolve-owner.ts"

async function requireRequest(database: Queryable, number: number) {
  const request = await findSupportRequestByNumber(database, number)
  if (!request) {
    throw new OperatorError(`no support request has number ${number}`)
  }
  return request
}

function notifyOwner(
  transaction: Queryable,
  { id, ownerId, subject }: SupportRequest,
  type: "support_reply" | "support_closed",
  now: Date,
) {
  return createNotifications(
    transaction,
    [{ ownerId, subjectId: id, type, data: { subject } }],
    now,
  )
}

function formatScreenshotPath({ ownerId, screenshotKey }: SupportRequest) {
  if (!screenshotKey) return null
  const { fileName } = getMediaFileId({ ownerId, key: screenshotKey }, "large")
  return `$MEDIA_DIRECTORY/${ownerId}/${fileName}`
}

// The indentation keeps an owner's text from posing as another message.
function formatMessage(heading: string, text: string): string {
  return `\n${heading}\n${text.replace(/^/gm, "  ")}`
}

async function listRequests(
  { pool, print }: CliContext,
  state: SupportRequest["state"],
) {
  const requests = await listSupportRequestsByState(pool, state)
  if (requests.length === 0) return print(`No request is ${state}.`)
  print(
    formatRows([
      ["Number", "Since", "Owner", "Category", "Subject"],
      ...requests.map((request) => [
        request.number,
        formatTimestamp(request.updatedAt),
        request.ownerPhone,
        request.category,
        request.subject,
      ]),
    ]),
  )
}

async function showRequest({ pool, print }: CliContext, number: number) {
  const request = await requireRequest(pool, number)
  const owner = await resolveOwner(pool, request.ownerId)
  print(
    formatRows([
      ["Subject", request.subject],
      ["State", request.state],
      ["Category", request.category],
      ["Owner", formatOwner(owner)],
      ["Language", owner.language],
      ["Screenshot", formatScreenshotPath(request)],
    ]),
  )
  if (request.transcript) {
    print(formatMessage("Chat with the assistant", request.transcript))
  }
  const messages = [
    { author: "owner", text: request.message, at: request.createdAt },
    ...request.replies,
  ]
  for (const { author, text, at } of messages) {
    print(formatMessage(`${formatTimestamp(at)}, ${author}`, text))
  }
}

async function answerRequest(
  { pool, clock, print }: CliContext,
  number: number,
  text: string,
) {
  const now = clock.now()
  await withTransaction(pool, async (transaction) => {
    const request = await requireRequest(transaction, number)
    const reply = { author: "support" as const, text, at: now.toISOString() }
    await appendSupportReply(transaction, request, reply)
    await notifyOwner(transaction, request, "support_reply", now)
  })
  print(`Request ${number} is answered.`)
}

async function closeRequest(
  { pool, clock, print }: CliContext,
  number: number,
) {
  const now = clock.now()
  await withTransaction(pool, async (transaction) => {
    const request = await requireRequest(transaction, number)
    if (request.state === "closed") {
      throw new OperatorError(`request ${number} is already closed`)
    }
    await setSupportRequestClosed(transaction, request, now)
    await notifyOwner(transaction, request, "support_closed", now)
  })
  print(`Request ${number} is closed.`)
}

export function addSupportCommands(
  program: Command,
  context: CliContext,
): void {
  const addCommand = (name: string, description: string) =>
    program
      .command(name)
      .description(description)
      .argument("<number>", "the request's number", parseRecordNumber)

  program
    .command("list-support")
    .description("list support requests, longest waiting first")
    .addOption(
      new Option("--state <state>", "which requests")
        .choices(SUPPORT_STATES)
        .argParser(createChoiceParser(SUPPORT_STATES))
        .default("open"),
    )
    .action(({ state }: Pick<SupportRequest, "state">) =>
      listRequests(context, state),
    )
  addCommand("show-support", "show a request's messages").action(
    (number: number) => showRequest(context, number),
  )
  addCommand("answer-support", "send the owner a reply")
    .requiredOption(
      "--message <text>",
      "the reply",
      createTextParser(SUPPORT_MESSAGE_CONSTRAINTS),
    )
    .action((number: number, { message }: { message: string }) =>
      answerRequest(context, number, message),
    )
  addCommand("close-support", "close a request").action((number: number) =>
    closeRequest(context, number),
  )
}
