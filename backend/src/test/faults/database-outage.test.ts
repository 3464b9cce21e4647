import { beforeEach, expect, it } from "vitest"
import { createCard, patchCard, tapCard } from "../cards.factories.ts"
import {
  holdLock,
  startDatabaseProxy,
  waitForBlockedQuery,
} from "./database-faults.ts"
import {
  setUpFixtureServer,
  startProductionProcess,
} from "./production-processes.ts"
import { startTapLoad } from "./tap-load.ts"

const fixtures = setUpFixtureServer()
let proxy
let server
let owner
let card

beforeEach(async () => {
  proxy = await startDatabaseProxy(fixtures.databaseUrl)
  server = await startProductionProcess(proxy.url)
  owner = server.connectOwner(await fixtures.signInOwner())
  card = await createCard(fixtures, owner)
})

it("serves the retry page during an outage and resumes after it", async () => {
  const load = startTapLoad([server], [card])
  await load.waitForMoreTaps(50)

  proxy.cutConnections()
  const responseDuringOutage = await tapCard(server, card)
  proxy.restoreConnections()

  expect(responseDuringOutage).toMatchObject({
    status: 503,
    type: "text/html",
    text: expect.stringContaining("Try again"),
  })
  expect([302, 503]).toEqual(expect.arrayContaining(await load.stop()))
  expect((await tapCard(server, card)).status).toBe(302)
})

it("serves the retry page when the database stops answering", async () => {
  await tapCard(server, card).expect(302)
  proxy.stallConnections()

  const response = await tapCard(server, card)

  expect(response).toMatchObject({ status: 503, type: "text/html" })
})

it("answers 503 to an edit whose connection is cut, and accepts its retry", async () => {
  const releaseLock = await holdLock(
    fixtures.databaseUrl,
    "SELECT FROM cards FOR UPDATE",
  )
  const sendEdit = () =>
    patchCard(owner, card, { name: "Counter" }).set("Idempotency-Key", "edit-1")
  const interruptedResponse = Promise.resolve(sendEdit())
  await waitForBlockedQuery(fixtures.pool)

  proxy.cutConnections()
  expect((await interruptedResponse).status).toBe(503)
  proxy.restoreConnections()
  await releaseLock()

  expect((await sendEdit()).body.name).toBe("Counter")
})
