import { once } from "node:events"
import { createServer } from "node:http"
import supertest from "supertest"
import { afterAll, afterEach, beforeEach } from "vitest"
import {
  createDevIdentity,
  createFakeIdentityProvider,
} from "../../dev/fake-identity-provider.ts"
import { createFakeMediaStore } from "../../dev/fake-media-store.ts"
import { createFakeSmsGateway } from "../../dev/fake-sms-gateway.ts"
import { createApp } from "../app.ts"
import { createAssistant } from "../gateways/assistant.ts"
import { createTapPool } from "../lib/database.ts"
import { createLogger } from "../lib/logger.ts"
import {
  getSessionExpiry,
  signSessionToken,
} from "../services/session-token.ts"
import { insertSession } from "../repositories/sessions.repository.ts"
import {
  setVerifiedPhone,
  upsertUser,
} from "../repositories/users.repository.ts"
import { assertResponseMatchesOpenApi } from "./openapi-validator.ts"
import { createTestClock } from "./test-clock.ts"
import { setUpTestDatabase } from "./test-database.ts"

export const PUBLIC_BASE_URL = "https://tapsetu.example"

// Tests move the clock by years, which must not expire their tokens.
const TOKEN_ISSUE_DATE = new Date("2100-01-01T00:00:00Z")

/**
 * Starts the app before each test, with an empty database and new fakes. The
 * result has every dependency as a property; `createOverrides` replaces some.
 */
export function setUpTestServer(createOverrides = (_dependencies) => ({})) {
  const { databaseUrl, pool } = setUpTestDatabase()
  const tapPool = createTapPool(databaseUrl, createLogger("silent"))
  const server = { databaseUrl, createClient, signInOwner }
  let httpServer
  let ownerCount = 0

  function createClient(token?) {
    const client = supertest
      .agent(httpServer)
      .use((request) => request.expect(assertResponseMatchesOpenApi))
    return token ? client.auth(token, { type: "bearer" }) : client
  }

  /** Creates an account, verified unless `phone` is null, with its client. */
  async function signInOwner({ phone = `+91${9000000001 + ownerCount}` } = {}) {
    const subject = `owner-${++ownerCount}`
    const { id } = await upsertUser(pool, createDevIdentity(subject))
    if (phone) await setVerifiedPhone(pool, id, phone, server.clock.now())
    const token = await signSessionToken(server.config.sessionSecret, {
      sessionId: await insertSession(
        pool,
        id,
        getSessionExpiry(TOKEN_ISSUE_DATE),
      ),
      userId: id,
      issuedAt: TOKEN_ISSUE_DATE,
    })
    return { id, subject, phone, token, api: createClient(token) }
  }

  beforeEach(async () => {
    const logLines = []
    const logger = createLogger("info", {
      write: (line) => logLines.push(JSON.parse(line)),
    })
    const defaults = {
      config: {
        publicBaseUrl: PUBLIC_BASE_URL,
        sessionSecret: "test-session-secret",
        trustProxy: 0,
      },
      pool,
      tapPool,
      logger,
      clock: createTestClock(),
      identityProviders: [createFakeIdentityProvider(PUBLIC_BASE_URL)],
      smsGateway: createFakeSmsGateway(),
      mediaStore: createFakeMediaStore(),
      assistant: createAssistant(undefined, logger),
    }
    const dependencies = { ...defaults, ...(await createOverrides(defaults)) }
    httpServer = createServer(createApp(dependencies)).listen(0, "127.0.0.1")
    await once(httpServer, "listening")
    Object.assign(server, dependencies, {
      dependencies,
      logLines,
      api: createClient(),
    })
  })
  afterEach(({ task }) => {
    if (task.result?.state === "fail")
      console.error(server.logLines.filter(({ err }) => err))
    httpServer.close().closeAllConnections()
  })
  afterAll(() => tapPool.end())

  return server
}
