import { execFile } from "node:child_process"
import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { promisify } from "node:util"
import { parse } from "csv-parse/sync"
import { describe, expect, it, onTestFinished } from "vitest"
import { formatCardCode } from "../rules/card-code.ts"
import { runOperator } from "../test/operator.factories.ts"
import { PUBLIC_BASE_URL, setUpTestServer } from "../test/test-server.ts"

const server = setUpTestServer()

const ISSUE_TWO_CARDS = ["issue-cards", "--kind", "nfc_card", "--count", "2"]

async function issueTwoCards(options = [], overrides = {}) {
  const result = await runOperator(
    server,
    [...ISSUE_TWO_CARDS, ...options],
    overrides,
  )
  return { ...result, cards: parse(result.stdout, { columns: true }) }
}

async function createTemporaryDirectory() {
  const directory = await mkdtemp(join(tmpdir(), "tapsetu-sheet-"))
  onTestFinished(() => rm(directory, { recursive: true }))
  return directory
}

describe("issue-cards", () => {
  it("prints one CSV row for each card, with both links", async () => {
    const { cards } = await issueTwoCards()

    expect(cards).toHaveLength(2)
    expect(cards[0]).toEqual({
      code: expect.stringMatching(/^[0-9A-Z]{12}$/),
      kind: "nfc_card",
      qrUrl: `${PUBLIC_BASE_URL}/q/${cards[0].code}`,
      nfcUrl: `${PUBLIC_BASE_URL}/n/${cards[0].code}`,
    })
  })

  it.each([
    ["+919876543210", 200],
    ["+919123456789", 409],
  ])("answers %s with %i for a reserved card", async (phone, status) => {
    const owner = await server.signInOwner({ phone })
    const { cards } = await issueTwoCards(["--reserve", "098765 43210"])

    const response = await owner.api
      .post("/cards/activate")
      .send({ code: cards[0].code })

    expect(response.status).toBe(status)
  })

  it("writes a label with the link and printed code to the sheet", async () => {
    const workingDirectory = await createTemporaryDirectory()

    const { cards } = await issueTwoCards(["--sheet", "a.html"], {
      workingDirectory,
    })

    const html = await readFile(join(workingDirectory, "a.html"), "utf8")
    expect(html).toContain(`aria-label="${cards[1].qrUrl}"`)
    expect(html).toContain(formatCardCode(cards[1].code))
  })

  it("issues nothing when the sheet's file already exists", async () => {
    const path = join(await createTemporaryDirectory(), "a.html")
    await writeFile(path, "earlier batch")

    const { exitCode } = await issueTwoCards(["--sheet", path])

    expect(exitCode).toBe(1)
    expect(await readFile(path, "utf8")).toBe("earlier batch")
    expect((await server.pool.query("SELECT FROM cards")).rowCount).toBe(0)
  })

  it.each([
    [["--count", "0"], "whole number from 1 to 10000"],
    [["--count", "1.5"], "whole number from 1 to 10000"],
    [["--count", "10001"], "whole number from 1 to 10000"],
    [["--kind", "sticker"], "nfc_card, qr_standee"],
    [["--reserve", "12345"], "10-digit Indian mobile number"],
  ])("refuses %j", async (options, expectedMessage) => {
    const { exitCode, stderr } = await issueTwoCards(options)

    expect(exitCode).toBe(1)
    expect(stderr).toContain(expectedMessage)
  })

  it("runs as a process with only DATABASE_URL, warning about the links", async () => {
    const { stdout, stderr } = await promisify(execFile)(
      process.execPath,
      ["--import", "tsx", "src/cli/index.ts", ...ISSUE_TWO_CARDS],
      {
        env: {
          ...process.env,
          PUBLIC_BASE_URL: "",
          DATABASE_URL: server.databaseUrl,
        },
      },
    )

    expect(stdout).toMatch(/^code,kind,qrUrl,nfcUrl\n(.+\n){2}$/)
    expect(stderr).toContain("PUBLIC_BASE_URL is not set")
  }, 30_000)
})
