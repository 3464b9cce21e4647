import { beforeEach, describe, expect, it } from "vitest"
import { setUpTestServer } from "../test/test-server.ts"

const PHONE = "+919876543210"
const server = setUpTestServer()
let owner

const signInUnverified = () => server.signInOwner({ phone: null })
const requestCode = (phone = PHONE, { api } = owner) =>
  api.post("/auth/phone/start").send({ phone })
const submitCode = (code, { api } = owner) =>
  api.post("/auth/phone/verify").send({ code })
const getSentCode = () => server.smsGateway.sentMessages.at(-1).variables.code
const getWrongCode = () => (getSentCode() === "000000" ? "111111" : "000000")

async function repeatAction(count, action) {
  for (let index = 0; index < count; index++) await action(index)
}

beforeEach(async () => {
  server.clock.setTime("2027-01-11T05:00:00Z")
  owner = await signInUnverified()
})

describe("POST /auth/phone/start", () => {
  it("sends six digits to the normalised number", async () => {
    await requestCode("098765 43210").expect(200)

    expect(server.smsGateway.sentMessages).toMatchObject([
      { phone: PHONE, variables: { code: expect.stringMatching(/^\d{6}$/) } },
    ])
  })

  it("returns 400 for an invalid number", async () => {
    const response = await requestCode("5876543210")

    expect(response.body.fields).toEqual({ phone: "invalid_phone" })
  })

  it("stores only a hash of the code", async () => {
    await requestCode()

    const { rows } = await server.pool.query(
      "SELECT * FROM phone_verifications",
    )
    expect(Object.values(rows[0])).not.toContain(getSentCode())
  })

  it("returns 429 with Retry-After for a resend within 30 s", async () => {
    await requestCode()
    server.clock.advanceSeconds(12)

    const response = await requestCode().expect(429)

    expect(response.headers["retry-after"]).toBe("18")
  })

  it("resends after 30 s", async () => {
    await requestCode()
    server.clock.advanceSeconds(30)

    await requestCode()

    expect(server.smsGateway.sentMessages).toHaveLength(2)
  })

  it("sends one SMS for concurrent requests", async () => {
    await Promise.all([requestCode(), requestCode(), requestCode()])

    expect(server.smsGateway.sentMessages).toHaveLength(1)
  })

  it("sends at most 5 codes an hour for one account", async () => {
    await repeatAction(6, async (index) => {
      await requestCode(`987654321${index}`)
      server.clock.advanceSeconds(30)
    })

    expect(server.smsGateway.sentMessages).toHaveLength(5)
  })

  it("sends at most 5 codes an hour to one number", async () => {
    await repeatAction(6, async () =>
      requestCode(PHONE, await signInUnverified()),
    )

    expect(server.smsGateway.sentMessages).toHaveLength(5)
  })

  it("returns 502 sms_failed when the gateway fails", async () => {
    server.smsGateway.isFailing = true

    const response = await requestCode().expect(502)

    expect(response.body.code).toBe("sms_failed")
  })

  it("allows an immediate retry after gateway failures", async () => {
    server.smsGateway.isFailing = true
    await repeatAction(6, () => requestCode())
    server.smsGateway.isFailing = false

    expect((await requestCode()).status).toBe(200)
  })

  it("returns 409 once the account has a verified number", async () => {
    const response = await requestCode(PHONE, await server.signInOwner())

    expect(response.body.code).toBe("phone_already_verified")
  })
})

describe("POST /auth/phone/verify", () => {
  beforeEach(() => requestCode().expect(200))

  it("verifies the number with the sent code", async () => {
    const response = await submitCode(getSentCode())

    expect(response.body).toMatchObject({
      phone: PHONE,
      phoneVerifiedAt: "2027-01-11T05:00:00.000Z",
    })
  })

  it("accepts the code in Devanagari digits", async () => {
    const code = getSentCode().replace(/\d/g, (digit) => "०१२३४५६७८९"[digit])

    expect((await submitCode(code)).status).toBe(200)
  })

  it("leaves phoneVerifiedAt null for a wrong code", async () => {
    await submitCode(getWrongCode()).expect(400)

    expect((await owner.api.get("/me")).body.phoneVerifiedAt).toBeNull()
  })

  it("accepts a code once", async () => {
    const responses = await Promise.all([
      submitCode(getSentCode()),
      submitCode(getSentCode()),
    ])

    expect(responses.filter(({ ok }) => ok)).toHaveLength(1)
  })

  it.each([
    [599, 200],
    [600, 400],
  ])("after %i s returns %i", async (seconds, expectedStatus) => {
    server.clock.advanceSeconds(seconds)

    expect((await submitCode(getSentCode())).status).toBe(expectedStatus)
  })

  it("returns 429 after 5 wrong codes, even after a resend to another number", async () => {
    await repeatAction(5, () => submitCode(getWrongCode()))
    server.clock.advanceSeconds(30)
    await requestCode("9123456789")

    expect((await submitCode(getSentCode())).status).toBe(429)
  })

  it("returns 429 after 5 wrong codes for the number from another account", async () => {
    await repeatAction(5, () => submitCode(getWrongCode()))
    const otherOwner = await signInUnverified()
    await requestCode(PHONE, otherOwner)

    expect((await submitCode(getSentCode(), otherOwner)).status).toBe(429)
  })

  it("logs no token, code or phone number", async () => {
    await submitCode(getSentCode())

    const loggedValues = server.logLines
      .flatMap(({ time, pid, ...line }) => Object.values(line))
      .join()
    expect(loggedValues).not.toMatch(
      new RegExp(`${owner.token}|${getSentCode()}|9876543210`),
    )
  })
})
