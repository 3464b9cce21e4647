import type { Request, Response } from "express"
import type { Dependencies } from "../dependencies.ts"
import { getClientNetwork } from "../lib/client-network.ts"
import { consumeRateLimit } from "../lib/rate-limit.ts"
import { deletionPage, deletionRequestedPage } from "../pages/deletion-page.tsx"
import { sendPage } from "../pages/kit/send-page.ts"
import { getTranslator } from "../pages/kit/translation.ts"
import { insertSupportRequest } from "../repositories/support.repository.ts"
import { listOpenAccountsByPhone } from "../repositories/users.repository.ts"
import { normalizePhoneNumber } from "../rules/phone-number.ts"

const ADDRESS_LIMIT = {
  name: "deletion_address",
  maxCount: 30,
  windowSeconds: 3600,
}
const PHONE_LIMIT = {
  name: "deletion_phone",
  maxCount: 2,
  windowSeconds: 86_400,
}

/**
 * Anyone can submit any number, so this only opens a support request for the
 * operator to confirm. The response does not reveal whether an account exists.
 */
export async function submitDeletionRequest(
  { pool, clock }: Dependencies,
  request: Request,
  response: Response,
): Promise<void> {
  const typedPhone = String(request.body?.phone ?? "")
  const phone = normalizePhoneNumber(typedPhone)
  if (!phone.ok) {
    sendPage(response, deletionPage, { invalidPhone: typedPhone }, 400)
    return
  }
  await consumeRateLimit(pool, ADDRESS_LIMIT, getClientNetwork(request))
  await consumeRateLimit(pool, PHONE_LIMIT, phone.value)

  for (const { id, language } of await listOpenAccountsByPhone(
    pool,
    phone.value,
  )) {
    const t = getTranslator(language)
    await insertSupportRequest(
      pool,
      id,
      {
        category: "account",
        subject: t("deletion.supportSubject"),
        message: t("deletion.supportMessage"),
      },
      clock.now(),
    )
  }
  sendPage(response, deletionRequestedPage, {})
}
