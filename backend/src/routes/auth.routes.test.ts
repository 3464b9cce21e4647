import { describe, expect, it } from "vitest"
import { PUBLIC_BASE_URL, setUpTestServer } from "../test/test-server.ts"

const DAY_SECONDS = 86_400
const server = setUpTestServer()

function signIn(code, providerId = "dev") {
  return server.api
    .post("/auth/session")
    .send({ providerId, code, codeVerifier: "verifier", nonce: "nonce" })
}

async function createSignedInClient(code) {
  return server.createClient((await signIn(code)).body.token)
}

describe("GET /auth/providers", () => {
  it("names the server's callback as the redirect URI", async () => {
    const response = await server.api.get("/auth/providers")

    expect(response.body.items).toMatchObject([
      { id: "dev", redirectUri: `${PUBLIC_BASE_URL}/auth/callback` },
    ])
  })
})

describe("GET /auth/callback", () => {
  it("relays only code, state and error, to the app's fixed address", async () => {
    const response = await server.api
      .get(
        "/auth/callback?code=a%26b&state=s&redirect_uri=https://other.example",
      )
      .expect(302)

    expect(response.headers.location).toBe(
      "tapsetu://auth/callback?code=a%26b&state=s",
    )
  })
})

describe("POST /auth/session", () => {
  it("creates an account with an unverified phone on the first sign-in", async () => {
    const response = await signIn("asha")

    expect(response.body.user).toMatchObject({
      authSubject: "asha",
      phoneVerifiedAt: null,
    })
  })

  it("returns the same account on a later sign-in", async () => {
    const owner = await server.signInOwner()

    const response = await signIn(owner.subject)

    expect(response.body.user).toMatchObject({
      id: owner.id,
      phone: owner.phone,
    })
  })

  it("returns 400 for an unknown provider", async () => {
    const response = await signIn("asha", "other")

    expect(response.body.fields).toEqual({ providerId: "invalid" })
  })
})

describe("session tokens", () => {
  it.each([
    [89, 200],
    [91, 401],
  ])("after %i days give status %i", async (dayCount, expectedStatus) => {
    const api = await createSignedInClient("asha")
    server.clock.advanceSeconds(dayCount * DAY_SECONDS)

    expect((await api.get("/me")).status).toBe(expectedStatus)
  })

  it("last 90 more days once renewed", async () => {
    const api = await createSignedInClient("asha")
    server.clock.advanceSeconds(80 * DAY_SECONDS)
    const { token } = (await api.post("/auth/session/renew")).body
    server.clock.advanceSeconds(80 * DAY_SECONDS)

    expect((await server.createClient(token).get("/me")).status).toBe(200)
  })

  it("are rejected with another token's signature", async () => {
    const [header, payload] = (await signIn("asha")).body.token.split(".")
    const signature = (await signIn("ravi")).body.token.split(".")[2]

    const response = await server
      .createClient(`${header}.${payload}.${signature}`)
      .get("/me")

    expect(response.status).toBe(401)
  })
})

describe("signing out", () => {
  it.each([
    ["/auth/session", [401, 200]],
    ["/auth/sessions", [401, 401]],
  ])(
    "DELETE %s leaves this device and another with statuses %j",
    async (path, expectedStatuses) => {
      const devices = [
        await createSignedInClient("asha"),
        await createSignedInClient("asha"),
      ]

      await devices[0].delete(path).expect(204)

      const responses = await Promise.all(devices.map((api) => api.get("/me")))
      expect(responses.map(({ status }) => status)).toEqual(expectedStatuses)
    },
  )
})
