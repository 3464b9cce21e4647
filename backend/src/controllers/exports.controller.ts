import { pipeline } from "node:stream/promises"
import type { Response } from "express"
import { serializeCsv, type CsvColumns } from "../lib/csv.ts"
import { iterateBatches } from "../lib/pagination.ts"
import type { OwnerContext } from "../lib/route.ts"
import { serializeVCard } from "../lib/vcard.ts"
import {
  listContactsForExport,
  listEnquiriesForExport,
  listTapsForExport,
  type ExportedContact,
  type ExportedEnquiry,
  type ExportedTap,
} from "../repositories/exports.repository.ts"
import { formatContactPhone } from "../rules/contact-fields.ts"
import { formatPhoneNumber } from "../rules/phone-number.ts"

const BATCH_SIZE = 1000

const TAP_COLUMNS: CsvColumns<ExportedTap> = {
  "Time (IST)": (tap) => tap.indiaTime,
  Card: (tap) => tap.cardName,
  Source: (tap) => tap.source,
  Destination: (tap) => tap.destType,
  Device: (tap) => tap.userAgentClass,
}

const ENQUIRY_COLUMNS: CsvColumns<ExportedEnquiry> = {
  "Received (IST)": (enquiry) => enquiry.indiaTime,
  Name: (enquiry) => enquiry.name,
  Phone: (enquiry) => formatPhoneNumber(enquiry.phone),
  Message: (enquiry) => enquiry.message,
  Profile: (enquiry) => enquiry.profileName,
  State: (enquiry) => enquiry.state,
  Replies: (enquiry) => enquiry.replies.map(({ text }) => text).join("\n\n"),
}

const CONTACT_COLUMNS: CsvColumns<ExportedContact> = {
  Name: (contact) => contact.name,
  Company: (contact) => contact.company,
  Phone: (contact) => formatContactPhone(contact.phone),
  Email: (contact) => contact.email,
  Notes: (contact) => contact.notes,
  "Added (IST)": (contact) => contact.indiaTime,
}

/** A failure destroys the connection, so a partial file never looks whole. */
async function sendAttachment(
  response: Response,
  fileName: string,
  chunks: AsyncIterable<string>,
): Promise<void> {
  const contentType = fileName.endsWith(".csv") ? "text/csv" : "text/vcard"
  await pipeline(chunks, response.attachment(fileName).type(contentType))
}

function iterateContacts({ database, user }: OwnerContext) {
  return iterateBatches<ExportedContact>((lastContact) =>
    listContactsForExport(database, user.id, {
      lastContact,
      limit: BATCH_SIZE,
    }),
  )
}

async function* serializeVCards(batches: AsyncIterable<ExportedContact[]>) {
  for await (const contacts of batches) {
    yield contacts
      .map(({ name, company, phone, email, notes }) =>
        serializeVCard({
          name,
          organization: company,
          phones: [phone],
          email,
          note: notes,
        }),
      )
      .join("")
  }
}

export function exportTapsCsv({ database, user, response }: OwnerContext) {
  const batches = iterateBatches<ExportedTap>((lastTap) =>
    listTapsForExport(database, user.id, { lastTap, limit: BATCH_SIZE }),
  )
  const chunks = serializeCsv(TAP_COLUMNS, batches)
  return sendAttachment(response, "taps.csv", chunks)
}

export function exportEnquiriesCsv({ database, user, response }: OwnerContext) {
  const batches = iterateBatches<ExportedEnquiry>((lastEnquiry) =>
    listEnquiriesForExport(database, user.id, {
      lastEnquiry,
      limit: BATCH_SIZE,
    }),
  )
  const chunks = serializeCsv(ENQUIRY_COLUMNS, batches)
  return sendAttachment(response, "enquiries.csv", chunks)
}

export function exportContactsCsv(context: OwnerContext) {
  const chunks = serializeCsv(CONTACT_COLUMNS, iterateContacts(context))
  return sendAttachment(context.response, "contacts.csv", chunks)
}

export function exportContactsVCard(context: OwnerContext) {
  const chunks = serializeVCards(iterateContacts(context))
  return sendAttachment(context.response, "contacts.vcf", chunks)
}
