import { beforeEach, describe, expect, it, vi } from "vitest"
import { withTransaction } from "../lib/database.ts"
import { findCardOwnership } from "../repositories/card-ownership.repository.ts"
import {
  closeAccount,
  purgeClosedAccounts,
} from "../services/account-deletion.ts"
import { createPopulatedOwner } from "../test/account.factories.ts"
import {
  issueCard,
  patchCard,
  postActivation,
} from "../test/cards.factories.ts"
import {
  holdLock,
  waitForBlockedQuery,
} from "../test/faults/database-faults.ts"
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

describe("a request that races with the deletion", () => {
  /** Sends the request after the deletion's statements and before its commit. */
  async function sendDuringDeletion(request) {
    const { response } = await withTransaction(
      server.pool,
      async (transaction) => {
        await closeAccount(transaction, owner.id, server.clock.now())
        const pending = { response: Promise.resolve(request) }
        await waitForBlockedQuery(server.pool)
        return pending
      },
    )
    return response
  }

  it("cannot activate a card", async () => {
    const { code } = await issueCard(server)

    const response = await sendDuringDeletion(postActivation(owner, code))

    expect(response.body.code).toBe("deletion_pending")
  })

  it("cannot edit a card", async () => {
    const response = await sendDuringDeletion(
      patchCard(owner, owner.records.cards, { name: "Counter" }),
    )

    expect(response.status).toBe(404)
  })

  it("has its card released if it activates the card first", async () => {
    const { code } = await issueCard(server)
    const releaseLock = await holdLock(
      server.databaseUrl,
      "SELECT FROM cards WHERE code = $1 FOR UPDATE",
      [code],
    )
    const activation = Promise.resolve(postActivation(owner, code))
    await waitForBlockedQuery(server.pool)
    const deletion = Promise.resolve(owner.api.delete("/me"))
    await waitForBlockedQuery(server.pool, 2)

    await releaseLock()
    await Promise.all([activation, deletion])

    expect(await findCardOwnership(server.pool, code)).toMatchObject({
      ownerId: null,
    })
  })
})

describe("purgeClosedAccounts", () => {
  it("purges other accounts when one account's files cannot be deleted", async () => {
    const otherOwner = await server.signInOwner()
    await owner.api.delete("/me")
    await otherOwner.api.delete("/me")
    vi.spyOn(server.mediaStore, "deleteOwnerFiles").mockRejectedValueOnce(
      new Error("EIO"),
    )

    await purgeAfterDays(7)

    expect((await server.pool.query("SELECT FROM users")).rowCount).toBe(1)
  })
})
