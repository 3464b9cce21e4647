import { Router } from "express"
import { sendPage } from "../src/pages/kit/send-page.ts"
import { normalizePhoneNumber } from "../src/rules/phone-number.ts"
import type { FakeSmsGateway } from "./fake-sms-gateway.ts"
import { testLoginsPage } from "./test-logins-page.tsx"

export function createDevAuthRouter(smsGateway: FakeSmsGateway): Router {
  const router = Router()

  router.get("/dev/authorize", (request, response) => {
    sendPage(response, testLoginsPage, { state: String(request.query.state) })
  })

  router.get("/dev/sms", (request, response) => {
    // An unescaped "+" arrives as a space, which normalisation accepts.
    const phone = normalizePhoneNumber(String(request.query.phone))
    const message = smsGateway.sentMessages.findLast(
      (sent) => phone.ok && sent.phone === phone.value,
    )
    if (message) response.json({ text: message.text })
    else
      response
        .status(404)
        .json({ code: "not_found", message: "No SMS was sent to phone" })
  })

  return router
}
