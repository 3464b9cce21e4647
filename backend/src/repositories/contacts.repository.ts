import { getOnlyRow, type Queryable } from "../lib/database.ts"
import type {
  Contact,
  ContactCreate,
  ContactUpdate,
} from "../schemas/contacts.schemas.ts"

const CONTACT_COLUMNS = `id, name, company, phone, email, notes,
  card_photo_key AS "cardPhotoKey", created_at AS "createdAt",
  updated_at AS "updatedAt"`

/** Ordered by id, which no edit changes, so paging never skips a contact. */
export async function findContacts(
  database: Queryable,
  ownerId: string,
  { afterId, limit }: { afterId?: string; limit: number },
): Promise<Contact[]> {
  const { rows } = await database.query<Contact>(
    `SELECT ${CONTACT_COLUMNS} FROM contacts
     WHERE owner_id = $1 AND ($2::uuid IS NULL OR id > $2)
     ORDER BY id LIMIT $3`,
    [ownerId, afterId, limit],
  )
  return rows
}

export async function findContact(
  database: Queryable,
  ownerId: string,
  contactId: string,
): Promise<Contact | undefined> {
  const { rows } = await database.query<Contact>(
    `SELECT ${CONTACT_COLUMNS} FROM contacts WHERE owner_id = $1 AND id = $2`,
    [ownerId, contactId],
  )
  return rows[0]
}

export async function countContacts(
  database: Queryable,
  ownerId: string,
): Promise<number> {
  const result = await database.query<{ count: number }>(
    "SELECT count(*) FROM contacts WHERE owner_id = $1",
    [ownerId],
  )
  return getOnlyRow(result).count
}

/** Resolves to undefined when `id` is already in use. */
export async function insertContact(
  database: Queryable,
  ownerId: string,
  contact: ContactCreate,
  createdAt: Date,
): Promise<Contact | undefined> {
  const { id, name, company = "", phone = "", email = "", notes = "" } = contact
  const { rows } = await database.query<Contact>(
    `INSERT INTO contacts
       (owner_id, id, name, company, phone, email, notes, card_photo_key,
        created_at)
     VALUES ($1, coalesce($2, gen_random_uuid()), $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT (id) DO NOTHING
     RETURNING ${CONTACT_COLUMNS}`,
    [
      ownerId,
      id,
      name,
      company,
      phone,
      email,
      notes,
      contact.cardPhotoKey,
      createdAt,
    ],
  )
  return rows[0]
}

/** Resolves to undefined when no contact has this id and `updatedAt`. */
export async function updateContactIfCurrent(
  database: Queryable,
  ownerId: string,
  contactId: string,
  changes: ContactUpdate,
): Promise<Contact | undefined> {
  const { rows } = await database.query<Contact>(
    `UPDATE contacts SET
       name = coalesce($4, name),
       company = coalesce($5, company),
       phone = coalesce($6, phone),
       email = coalesce($7, email),
       notes = coalesce($8, notes),
       card_photo_key = CASE WHEN $9 THEN $10 ELSE card_photo_key END,
       updated_at = get_next_updated_at(updated_at)
     WHERE owner_id = $1 AND id = $2 AND updated_at = $3
     RETURNING ${CONTACT_COLUMNS}`,
    [
      ownerId,
      contactId,
      changes.updatedAt,
      changes.name,
      changes.company,
      changes.phone,
      changes.email,
      changes.notes,
      changes.cardPhotoKey !== undefined,
      changes.cardPhotoKey,
    ],
  )
  return rows[0]
}

/** Resolves to whether the contact existed. */
export async function deleteContactRow(
  database: Queryable,
  ownerId: string,
  contactId: string,
): Promise<boolean> {
  const { rowCount } = await database.query(
    "DELETE FROM contacts WHERE owner_id = $1 AND id = $2",
    [ownerId, contactId],
  )
  return rowCount === 1
}
