import { once } from "node:events"
import { createServer } from "node:http"
import { text } from "node:stream/consumers"
import { afterEach, beforeEach, describe, expect, it } from "vitest"
import { createHttpSmsGateway } from "./http-sms-gateway.ts"

const EXPECTED_TEXT = 'Code "123456" & कोड'
let httpServer, receivedRequest, responseStatus

beforeEach(async () => {
  responseStatus = 202
  httpServer = createServer(async (request, response) => {
    const { method, url, headers } = request
    receivedRequest = { method, url, headers, body: await text(request) }
    response.writeHead(responseStatus).end()
  })
  await once(httpServer.listen(0, "127.0.0.1"), "listening")
})
afterEach(() => httpServer.close())

function sendCode({ path = "/send", ...config } = {}) {
  const gateway = createHttpSmsGateway({
    url: `http://127.0.0.1:${httpServer.address().port}${path}`,
    headers: {},
    templates: {
      verification_code: { text: 'Code "{code}" & कोड', id: "1107" },
    },
    ...config,
  })
  return gateway.send({
    phone: "+919876543210",
    template: "verification_code",
    variables: { code: "123456" },
  })
}

describe("HTTP SMS gateway", () => {
  it("sends a GET with encoded query values when there is no body", async () => {
    await sendCode({ path: "/cgi-bin/sendsms?to={phone}&text={text}" })

    const { searchParams } = new URL(receivedRequest.url, "http://localhost")
    expect([receivedRequest.method, Object.fromEntries(searchParams)]).toEqual([
      "GET",
      { to: "+919876543210", text: EXPECTED_TEXT },
    ])
  })

  it("escapes values in a JSON body", async () => {
    await sendCode({
      body: '{"to":"{digits}","text":"{text}","dlt":"{templateId}"}',
    })

    expect(JSON.parse(receivedRequest.body)).toEqual({
      to: "919876543210",
      text: EXPECTED_TEXT,
      dlt: "1107",
    })
  })

  it("encodes values in a form body", async () => {
    await sendCode({
      headers: { "content-type": "application/x-www-form-urlencoded" },
      body: "content={text}",
    })

    expect(new URLSearchParams(receivedRequest.body).get("content")).toBe(
      EXPECTED_TEXT,
    )
  })

  it("sends the configured headers", async () => {
    await sendCode({ headers: { Authorization: "Bearer key" } })

    expect(receivedRequest.headers.authorization).toBe("Bearer key")
  })

  it("rejects when the gateway answers with an error status", async () => {
    responseStatus = 403

    await expect(sendCode()).rejects.toThrow("status 403")
  })
})
