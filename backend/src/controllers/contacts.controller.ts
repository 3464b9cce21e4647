import { ApiError, NotFoundError, StaleWriteError } from "../lib/errors.ts"
import { attachMedia } from "../services/media-attachment.ts"
import { createPage } from "../lib/pagination.ts"
import type { OwnerContext } from "../lib/route.ts"
import {
  countContacts,
  deleteContactRow,
  findContact,
  findContacts,
  insertContact,
  updateContactIfCurrent,
} from "../repositories/contacts.repository.ts"
import { MAX_CONTACTS_PER_ACCOUNT } from "../rules/contact-fields.ts"
import type { IdParams, List } from "../schemas/common.schemas.ts"
import type {
  Contact,
  ContactCreate,
  ContactUpdate,
} from "../schemas/contacts.schemas.ts"

// The app keeps every contact for offline search, so pages are large.
const PAGE_SIZE = 1000

async function attachCardPhoto({
  database,
  dependencies,
  user,
  body: { cardPhotoKey },
}: OwnerContext<{ body: { cardPhotoKey?: string | null } }>): Promise<void> {
  if (!cardPhotoKey) return
  await attachMedia(database, {
    ownerId: user.id,
    keys: [cardPhotoKey],
    field: "cardPhotoKey",
    kind: "image",
    now: dependencies.clock.now(),
  })
}

export async function listContacts({
  database,
  user,
  query,
}: OwnerContext<{ query: { cursor?: string } }>): Promise<List<Contact>> {
  const contacts = await findContacts(database, user.id, {
    afterId: query.cursor,
    limit: PAGE_SIZE + 1,
  })
  return createPage(contacts, PAGE_SIZE, ({ id }) => id)
}

export async function createContact(
  context: OwnerContext<{ body: ContactCreate }>,
): Promise<Contact> {
  const { database, dependencies, user, body } = context
  if ((await countContacts(database, user.id)) >= MAX_CONTACTS_PER_ACCOUNT) {
    throw new ApiError(
      409,
      "contact_limit_reached",
      `The account has the maximum of ${MAX_CONTACTS_PER_ACCOUNT} contacts`,
    )
  }
  await attachCardPhoto(context)

  const now = dependencies.clock.now()
  const contact = await insertContact(database, user.id, body, now)
  if (!contact) {
    throw new ApiError(409, "id_taken", `id ${body.id} is already in use`)
  }
  return contact
}

export async function updateContact(
  context: OwnerContext<{ params: IdParams; body: ContactUpdate }>,
): Promise<Contact> {
  const { database, user, params, body } = context
  await attachCardPhoto(context)
  const contact = await updateContactIfCurrent(
    database,
    user.id,
    params.id,
    body,
  )
  if (contact) return contact

  const current = await findContact(database, user.id, params.id)
  throw current ? new StaleWriteError(current) : new NotFoundError("Contact")
}

export async function deleteContact({
  database,
  user,
  params,
}: OwnerContext<{ params: IdParams }>): Promise<void> {
  const wasDeleted = await deleteContactRow(database, user.id, params.id)
  if (!wasDeleted) throw new NotFoundError("Contact")
}
