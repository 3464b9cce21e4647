import { NotFoundError } from "../lib/errors.ts"
import { attachMedia } from "../services/media-attachment.ts"
import { consumeRateLimit, type RateLimit } from "../lib/rate-limit.ts"
import type { OwnerContext } from "../lib/route.ts"
import { markSubjectNotificationsRead } from "../repositories/notifications.repository.ts"
import {
  appendSupportReply,
  insertSupportRequest,
  listOwnerSupportRequests,
  setSupportReadPosition,
  setSupportRequestClosed,
} from "../repositories/support.repository.ts"
import {
  MAX_SUPPORT_REPLIES_PER_DAY,
  MAX_SUPPORT_REQUESTS_PER_DAY,
} from "../rules/support-limits.ts"
import type { IdParams, List } from "../schemas/common.schemas.ts"
import type {
  NewSupportReply,
  NewSupportRequest,
  SupportReadPosition,
  SupportRequest,
} from "../schemas/support.schemas.ts"

const REQUEST_LIMIT: RateLimit = {
  name: "support-request",
  maxCount: MAX_SUPPORT_REQUESTS_PER_DAY,
  windowSeconds: 86_400,
}

const REPLY_LIMIT: RateLimit = {
  name: "support-reply",
  maxCount: MAX_SUPPORT_REPLIES_PER_DAY,
  windowSeconds: 86_400,
}

function requireRequest(request: SupportRequest | undefined): SupportRequest {
  if (!request) throw new NotFoundError("Support request")
  return request
}

export async function listSupportRequests({
  database,
  user,
}: OwnerContext): Promise<List<SupportRequest>> {
  const items = await listOwnerSupportRequests(database, user.id)
  return { items, nextCursor: null }
}

export async function createSupportRequest({
  database,
  dependencies: { clock },
  user,
  body,
}: OwnerContext<{ body: NewSupportRequest }>): Promise<SupportRequest> {
  const now = clock.now()
  await consumeRateLimit(database, REQUEST_LIMIT, user.id)
  if (body.screenshotKey) {
    await attachMedia(database, {
      ownerId: user.id,
      keys: [body.screenshotKey],
      field: "screenshotKey",
      kind: "image",
      now,
    })
  }
  return insertSupportRequest(database, user.id, body, now)
}

export async function replyToSupportRequest({
  database,
  dependencies: { clock },
  user,
  params,
  body,
}: OwnerContext<{
  params: IdParams
  body: NewSupportReply
}>): Promise<SupportRequest> {
  await consumeRateLimit(database, REPLY_LIMIT, user.id)
  return requireRequest(
    await appendSupportReply(
      database,
      { id: params.id, ownerId: user.id },
      { author: "owner", text: body.text, at: clock.now().toISOString() },
    ),
  )
}

export async function markSupportRequestRead({
  database,
  dependencies: { clock },
  user,
  params,
  body,
}: OwnerContext<{
  params: IdParams
  body: SupportReadPosition
}>): Promise<SupportRequest> {
  const key = { id: params.id, ownerId: user.id }
  const request = requireRequest(
    await setSupportReadPosition(database, key, body.replyCount),
  )
  if (request.unreadReplyCount === 0) {
    await markSubjectNotificationsRead(database, user.id, key.id, clock.now())
  }
  return request
}

export async function closeSupportRequest({
  database,
  dependencies: { clock },
  user,
  params,
}: OwnerContext<{ params: IdParams }>): Promise<SupportRequest> {
  const key = { id: params.id, ownerId: user.id }
  return requireRequest(
    await setSupportRequestClosed(database, key, clock.now()),
  )
}
