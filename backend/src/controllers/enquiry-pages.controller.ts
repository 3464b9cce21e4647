import type { Request, Response } from "express"
import type { Dependencies } from "../dependencies.ts"
import { getClientNetwork } from "../lib/client-network.ts"
import { withTransaction } from "../lib/database.ts"
import { RateLimitError, ValidationError } from "../lib/errors.ts"
import { parseInput } from "../lib/validation.ts"
import { enquiryErrorPage } from "../pages/enquiry-error-page.tsx"
import type { EnquiryFormProps } from "../pages/enquiry-form.tsx"
import { enquiryNotFoundPage } from "../pages/enquiry-not-found-page.tsx"
import { enquiryPage } from "../pages/enquiry-page.tsx"
import {
  addLanguageParameter,
  getPageLanguage,
} from "../pages/kit/page-language.ts"
import { sendPage } from "../pages/kit/send-page.ts"
import { profileUnavailablePage } from "../pages/profile-unavailable-page.tsx"
import { findCustomerEnquiry } from "../repositories/customer-enquiries.repository.ts"
import { findVisibleProfile } from "../repositories/public-profiles.repository.ts"
import { getProfileHeadings } from "../rules/profile-display.ts"
import {
  enquiryFormInputSchema,
  enquiryFormSchema,
} from "../schemas/enquiry-form.schemas.ts"
import { submitEnquiry } from "../services/enquiry-submission.ts"

const ACCESS_TOKEN_PATTERN = /^[\w-]+$/

/** Shows the form again with the typed input, whatever the failure was. */
function sendFormError(
  { logger }: Dependencies,
  response: Response,
  form: EnquiryFormProps,
  error: unknown,
): void {
  if (error instanceof ValidationError) {
    const props = { ...form, errors: error.fields }
    sendPage(response, enquiryErrorPage, { ...props, failure: "invalid" }, 400)
  } else if (error instanceof RateLimitError) {
    const props = {
      ...form,
      retryAfterMinutes: Math.ceil(error.retryAfterSeconds / 60),
    }
    response.set("Retry-After", String(error.retryAfterSeconds))
    sendPage(
      response,
      enquiryErrorPage,
      { ...props, failure: "rateLimited" },
      429,
    )
  } else {
    logger.error({ err: error }, "enquiry submission failed")
    sendPage(
      response,
      enquiryErrorPage,
      { ...form, failure: "serviceUnavailable" },
      503,
    )
  }
}

export async function receiveEnquiryForm(
  dependencies: Dependencies,
  request: Request<{ slug: string }>,
  response: Response,
): Promise<void> {
  const { pool, clock } = dependencies
  const { slug } = request.params
  const values = enquiryFormInputSchema.parse(request.body ?? {})
  let businessName = slug

  try {
    const profile = await findVisibleProfile(pool, slug)
    if (!profile) return sendPage(response, profileUnavailablePage, {}, 404)
    businessName = getProfileHeadings(profile).heading

    const enquiry = {
      ...parseInput(enquiryFormSchema, values),
      ownerId: profile.ownerId,
      profileId: profile.id,
      profileName: businessName,
    }
    const accessToken = await withTransaction(pool, (transaction) =>
      submitEnquiry(transaction, enquiry, {
        clientNetwork: getClientNetwork(request),
        now: clock.now(),
      }),
    )
    const language = getPageLanguage(request)
    response.redirect(303, addLanguageParameter(`/e/${accessToken}`, language))
  } catch (error) {
    sendFormError(dependencies, response, { slug, businessName, values }, error)
  }
}

export async function sendEnquiryPage(
  { pool }: Dependencies,
  accessToken: string,
  response: Response,
): Promise<void> {
  const enquiry =
    ACCESS_TOKEN_PATTERN.test(accessToken) &&
    (await findCustomerEnquiry(pool, accessToken))
  if (!enquiry) return sendPage(response, enquiryNotFoundPage, {}, 404)
  sendPage(response, enquiryPage, enquiry)
}
