import { beforeEach, describe, expect, it } from "vitest"
import { purgeClosedAccounts } from "../services/account-deletion.ts"
import { createPopulatedOwner } from "../test/account.factories.ts"
import { listTableNames } from "../test/test-database.ts"
import { setUpTestServer } from "../test/test-server.ts"

const DAY_SECONDS = 86_400
const server = setUpTestServer()
let owner

beforeEach(async () => {
  owner = await createPopulatedOwner(server)
})

async function listNonEmptyTables() {
  const tableNames = await listTableNames(server.pool)
  const results = await Promise.all(
    tableNames.map((name) => server.pool.query(`SELECT FROM ${name} LIMIT 1`)),
  )
  return tableNames.filter((_name, index) => results[index].rowCount)
}

async function signInAgain() {
  const { body } = await server.api.post("/auth/session").send({
    providerId: "dev",
    code: owner.subject,
    codeVerifier: "verifier",
    nonce: "nonce",
  })
  return server.createClient(body.token)
}

function purgeAfterDays(dayCount) {
  server.clock.advanceSeconds(dayCount * DAY_SECONDS)
  return purgeClosedAccounts(server.dependencies)
}

// A new table fails here until createPopulatedOwner fills it, which makes the
// purge tests below cover it.
it("starts from an owner with a row in every table", async () => {
  expect(await listNonEmptyTables()).toEqual(await listTableNames(server.pool))
})

describe("DELETE /me", () => {
  beforeEach(() => owner.api.delete("/me").expect(204))

  it("revokes the token", async () => {
    expect((await owner.api.get("/me")).status).toBe(401)
  })

  it("takes the profiles offline", async () => {
    const response = await server.api.get(`/p/${owner.records.profiles.slug}`)

    expect(response.text).toContain("Profile not available")
  })

  it("returns the cards to unassigned, without name or destination", async () => {
    const { rows } = await server.pool.query(
      "SELECT DISTINCT state, owner_id, name, dest_value FROM cards",
    )

    expect(rows).toEqual([
      { state: "unassigned", owner_id: null, name: null, dest_value: null },
    ])
  })

  it("withholds the data from a new session", async () => {
    const response = await (await signInAgain()).get("/contacts")

    expect(response.body.code).toBe("deletion_pending")
  })

  it("is cancelled by POST /me/restore", async () => {
    const api = await signInAgain()
    await api.post("/me/restore")

    await purgeAfterDays(8)

    expect((await api.get("/contacts")).body.items).toHaveLength(1)
  })

  it("keeps the data for 6 days", async () => {
    await purgeAfterDays(6)

    expect(await listNonEmptyTables()).toContain("contacts")
  })

  it("leaves only unassigned cards and hashed rate limits after 7 days", async () => {
    await purgeAfterDays(7)

    expect((await listNonEmptyTables()).sort()).toEqual([
      "cards",
      "rate_limits",
    ])
  })

  it("leaves no file after 7 days", async () => {
    await purgeAfterDays(7)

    expect(server.mediaStore.listPaths()).toEqual([])
  })

  it("does not affect another account", async () => {
    const otherOwner = await createPopulatedOwner(server)

    await purgeAfterDays(7)

    expect(
      (await otherOwner.api.get(`/media/${otherOwner.records.media.key}`))
        .status,
    ).toBe(200)
  })
})
