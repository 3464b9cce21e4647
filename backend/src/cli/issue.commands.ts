import { writeFile } from "node:fs/promises"
import { resolve } from "node:path"
import { Option, type Command } from "commander"
import { stringify } from "csv-stringify/sync"
import { withTransaction } from "../lib/database.ts"
import { issueCards } from "../repositories/card-ownership.repository.ts"
import { buildCardLink } from "../rules/card-code.ts"
import { cardKindSchema, type CardKind } from "../schemas/cards.schemas.ts"
import {
  createChoiceParser,
  parseCount,
  parsePhoneNumber,
} from "./argument-parsers.ts"
import { OperatorError, type CliContext } from "./cli-context.ts"
import { renderQrSheet } from "./qr-sheet.tsx"

const MAX_CARD_COUNT = 10_000
const LOCAL_BASE_URL = "http://localhost:4000"

type IssueOptions = {
  kind: CardKind
  count: number
  reserve?: string
  sheet?: string
}

async function writeSheet(path: string, html: string) {
  // An existing sheet may be the only copy of an earlier batch's codes.
  await writeFile(path, html, { flag: "wx" }).catch((error: Error) => {
    throw new OperatorError(
      `no cards were issued, because the sheet cannot be written: ${error.message}`,
    )
  })
}

async function issueBatch(
  { pool, publicBaseUrl, workingDirectory, print, warn }: CliContext,
  { kind, count, reserve, sheet }: IssueOptions,
) {
  const baseUrl = publicBaseUrl ?? LOCAL_BASE_URL
  const rows = await withTransaction(pool, async (transaction) => {
    const batch = { kind, count, reservedPhone: reserve }
    const cards = (await issueCards(transaction, batch)).map(({ code }) => ({
      code,
      kind,
      qrUrl: buildCardLink(baseUrl, code, "qr"),
      nfcUrl: buildCardLink(baseUrl, code, "nfc"),
    }))
    if (sheet) {
      await writeSheet(resolve(workingDirectory, sheet), renderQrSheet(cards))
    }
    return cards
  })

  print(stringify(rows, { header: true, eof: false }))
  if (!publicBaseUrl) {
    warn(
      `warning: PUBLIC_BASE_URL is not set, so the links use ${LOCAL_BASE_URL} and work only on this computer`,
    )
  }
}

export function addIssueCommands(program: Command, context: CliContext): void {
  program
    .command("issue-cards")
    .description("create unassigned cards and print them as CSV")
    .addOption(
      new Option("--kind <kind>", "what the codes are printed on")
        .choices(cardKindSchema.options)
        .argParser(createChoiceParser(cardKindSchema.options))
        .makeOptionMandatory(),
    )
    .requiredOption("--count <count>", "how many cards", (input) =>
      parseCount(input, MAX_CARD_COUNT),
    )
    .option(
      "--reserve <phone>",
      "let only the owner with this mobile number activate them",
      parsePhoneNumber,
    )
    .option("--sheet <file>", "also write an A4 page of QR labels, as HTML")
    .action((options: IssueOptions) => issueBatch(context, options))
}
