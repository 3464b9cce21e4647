import { ApiError, NotFoundError } from "../lib/errors.ts"
import { createPage } from "../lib/pagination.ts"
import type { OwnerContext } from "../lib/route.ts"
import {
  appendEnquiryReply,
  findEnquiry,
  listEnquiries,
  markEnquiryRead,
  setEnquiryState,
  summarizeEnquiries,
} from "../repositories/enquiries.repository.ts"
import { markSubjectNotificationsRead } from "../repositories/notifications.repository.ts"
import { MAX_REPLIES_PER_ENQUIRY } from "../rules/enquiry-limits.ts"
import type { IdParams, List } from "../schemas/common.schemas.ts"
import type {
  Enquiry,
  EnquiryListQuery,
  EnquiryReply,
  EnquirySummary,
  EnquiryUpdate,
} from "../schemas/enquiries.schemas.ts"

const PAGE_SIZE = 50

type EnquiryContext<Input = unknown> = OwnerContext<
  Input & { params: IdParams }
>

function getEnquiryKey({ user, params }: EnquiryContext) {
  return { ownerId: user.id, id: params.id }
}

export async function getEnquiryPage({
  database,
  user,
  query,
}: OwnerContext<{ query: EnquiryListQuery }>): Promise<List<Enquiry>> {
  const rows = await listEnquiries(database, user.id, {
    ...query,
    limit: PAGE_SIZE + 1,
  })
  return createPage(rows, PAGE_SIZE, ({ id }) => id)
}

export function getEnquirySummary({
  database,
  user,
}: OwnerContext): Promise<EnquirySummary> {
  return summarizeEnquiries(database, user.id)
}

export async function getEnquiry(context: EnquiryContext): Promise<Enquiry> {
  const enquiry = await findEnquiry(context.database, getEnquiryKey(context))
  if (!enquiry) throw new NotFoundError("Enquiry")
  return enquiry
}

export async function readEnquiry(context: EnquiryContext): Promise<Enquiry> {
  const { database, dependencies, user } = context
  const now = dependencies.clock.now()

  const enquiry = await markEnquiryRead(database, getEnquiryKey(context), now)
  if (!enquiry) throw new NotFoundError("Enquiry")
  await markSubjectNotificationsRead(database, user.id, enquiry.id, now)
  return enquiry
}

export async function updateEnquiry(
  context: EnquiryContext<{ body: EnquiryUpdate }>,
): Promise<Enquiry> {
  const { database, body } = context
  await readEnquiry(context)
  return setEnquiryState(database, getEnquiryKey(context), body.state)
}

export async function replyToEnquiry(
  context: EnquiryContext<{ body: EnquiryReply }>,
): Promise<Enquiry> {
  const { database, dependencies, body } = context
  await readEnquiry(context)

  const enquiry = await appendEnquiryReply(database, getEnquiryKey(context), {
    text: body.text,
    at: dependencies.clock.now(),
  })
  if (!enquiry) {
    throw new ApiError(
      409,
      "too_many_replies",
      `Reply count is at the limit of ${MAX_REPLIES_PER_ENQUIRY}`,
    )
  }
  return enquiry
}
