import { describe, expect, it } from "vitest"
import { readConfig } from "./read-config.ts"

const REQUIRED_VARIABLES = {
  DATABASE_URL: "postgres://localhost/tapsetu",
  PUBLIC_BASE_URL: "https://tapsetu.example/",
  SESSION_SECRET: "s".repeat(32),
  MEDIA_DIRECTORY: "/var/lib/tapsetu",
  OIDC_ISSUER: "https://login.example",
  OIDC_CLIENT_ID: "client",
  OIDC_CLIENT_SECRET: "secret",
  SMS_URL: "https://sms.example/send?to={phone}&text={text}",
}

describe("readConfig", () => {
  it.each(Object.keys(REQUIRED_VARIABLES))(
    "names %s when nothing is set",
    (name) => {
      expect(() => readConfig({})).toThrow(`${name}: is not set`)
    },
  )

  it.each([
    ["SESSION_SECRET", "short"],
    ["PUBLIC_BASE_URL", "tapsetu.example"],
    ["PUBLIC_BASE_URL", "https://tapsetu.example/app"],
    ["TRUST_PROXY", "true"],
    ["SMS_HEADERS", "Authorization: key"],
  ])("rejects %s=%s", (name, value) => {
    expect(() => readConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(
      name,
    )
  })

  it("removes the trailing slash from PUBLIC_BASE_URL", () => {
    expect(readConfig(REQUIRED_VARIABLES).app.publicBaseUrl).toBe(
      "https://tapsetu.example",
    )
  })

  it("keeps the placeholders in SMS_URL", () => {
    expect(readConfig(REQUIRED_VARIABLES).sms.url).toBe(
      REQUIRED_VARIABLES.SMS_URL,
    )
  })

  it("reads an SMS template's text and id", () => {
    const config = readConfig({
      ...REQUIRED_VARIABLES,
      SMS_VERIFICATION_CODE_TEXT: "OTP {code}",
      SMS_VERIFICATION_CODE_TEMPLATE_ID: "1107",
    })

    expect(config.sms.templates.verification_code).toEqual({
      text: "OTP {code}",
      id: "1107",
    })
  })

  it("names the missing variables of a partly configured second provider", () => {
    expect(() =>
      readConfig({
        ...REQUIRED_VARIABLES,
        OIDC_SECONDARY_ISSUER: "https://id.example",
      }),
    ).toThrow("OIDC_SECONDARY_CLIENT_ID")
  })
})
