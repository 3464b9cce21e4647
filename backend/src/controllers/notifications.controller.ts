import { createPage } from "../lib/pagination.ts"
import type { OwnerContext } from "../lib/route.ts"
import {
  countUnreadNotifications,
  getLastSequence,
  listNotifications,
  listUnreadNotifications,
  markNotificationsRead,
} from "../repositories/notifications.repository.ts"
import type { List } from "../schemas/common.schemas.ts"
import type {
  Notification,
  NotificationFeed,
  NotificationQuery,
  NotificationRead,
} from "../schemas/notifications.schemas.ts"

const PAGE_SIZE = 50

export async function getNotificationPage({
  database,
  user,
  query,
}: OwnerContext<{ query: NotificationQuery }>): Promise<List<Notification>> {
  const rows = await listNotifications(database, user.id, {
    beforeSequence: query.cursor,
    limit: PAGE_SIZE + 1,
  })
  return createPage(rows, PAGE_SIZE, ({ sequence }) => String(sequence))
}

/** Without a cursor the feed starts now, so a new phone replays nothing. */
export async function getNotificationFeed({
  database,
  user,
  query: { cursor },
}: OwnerContext<{ query: NotificationQuery }>): Promise<NotificationFeed> {
  const lastSequence = await getLastSequence(database, user.id)
  // A cursor is ahead of lastSequence after the database is restored.
  if (cursor === undefined || cursor >= lastSequence) {
    return { items: [], cursor: String(lastSequence) }
  }

  const throughSequence = Math.min(lastSequence, cursor + PAGE_SIZE)
  const items = await listUnreadNotifications(database, user.id, {
    afterSequence: cursor,
    throughSequence,
  })
  return { items, cursor: String(throughSequence) }
}

export async function getNotificationSummary({ database, user }: OwnerContext) {
  return { unreadCount: await countUnreadNotifications(database, user.id) }
}

export async function readNotifications({
  database,
  dependencies: { clock },
  user,
  body,
}: OwnerContext<{ body: NotificationRead }>): Promise<void> {
  await markNotificationsRead(
    database,
    user.id,
    body.throughSequence,
    clock.now(),
  )
}
