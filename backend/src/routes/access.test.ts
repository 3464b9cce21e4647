import { describe, expect, it } from "vitest"
import { createPopulatedOwner } from "../test/account.factories.ts"
import {
  buildRequest,
  operations,
  sendRequest,
} from "../test/api-operations.ts"
import { setUpTestServer } from "../test/test-server.ts"

// Listed here and not read from the routes, so that opening one fails a test.
const PUBLIC_OPERATION_IDS = [
  "checkHealth",
  "listAuthProviders",
  "relayAuthCallback",
  "createSession",
  "downloadMedia",
]
const UNVERIFIED_PATH_PATTERN = /^\/(auth|me)(\/|$)/

const server = setUpTestServer()
const privateOperations = operations.filter(
  ({ operationId }) => !PUBLIC_OPERATION_IDS.includes(operationId),
)
const ownerOperations = privateOperations.filter(
  ({ path }) => !UNVERIFIED_PATH_PATTERN.test(path),
)

describe.each(privateOperations)("$method $path", (operation) => {
  it("returns 401 without a token", async () => {
    expect(
      (await sendRequest(server.api, buildRequest(operation))).status,
    ).toBe(401)
  })

  it("returns 401 for a revoked token", async () => {
    const { api } = await server.signInOwner()
    await api.delete("/auth/session")

    expect((await sendRequest(api, buildRequest(operation))).status).toBe(401)
  })
})

it.each(ownerOperations)(
  "$method $path returns 403 for an unverified phone",
  async (operation) => {
    const { api } = await server.signInOwner({ phone: null })

    expect((await sendRequest(api, buildRequest(operation))).status).toBe(403)
  },
)

it.each(operations.filter(({ hasPathParameter }) => hasPathParameter))(
  "$method $path finds the record only for its owner",
  async (operation) => {
    const owner = await createPopulatedOwner(server)
    const otherOwner = await server.signInOwner()
    const request = buildRequest(operation, owner.records)

    const otherResponse = await sendRequest(otherOwner.api, request)
    const ownerResponse = await sendRequest(owner.api, request)

    expect([otherResponse.status, ownerResponse.status]).toEqual([
      404,
      expect.not.toBeOneOf([400, 404]),
    ])
  },
)

it.each(
  ownerOperations.filter(
    ({ method, hasPathParameter }) => method === "get" && !hasPathParameter,
  ),
)("$method $path is unchanged by another owner's data", async (operation) => {
  const { api } = await server.signInOwner()
  const expectedResponse = await sendRequest(api, buildRequest(operation))
  await createPopulatedOwner(server)

  const response = await sendRequest(api, buildRequest(operation))

  expect(response.text).toBe(expectedResponse.text)
})
