import { expect, it } from "vitest"
import { createCard, patchCard } from "../cards.factories.ts"
import { setUpTestServer } from "../test-server.ts"
import { holdLock } from "./database-faults.ts"

const server = setUpTestServer()

it("answers 503 to an edit whose row stays locked", async () => {
  const owner = await server.signInOwner()
  const card = await createCard(server, owner)
  await holdLock(server.databaseUrl, "SELECT FROM cards FOR UPDATE")

  const response = await patchCard(owner, card, { name: "Counter" })

  expect(response.status).toBe(503)
})
