import { parseCardLink } from "@rules/card-code"
import type {
  NdefRecord,
  NfcTag,
  TagConnection,
} from "@/services/device/types/nfc"
import { areRecordsEqual, decodeRecords, getRecordByteLength } from "./ndef"

const EMPTY_RECORD: NdefRecord = { tnf: 0, type: "", payload: [] }

type WriteRequest = {
  record: NdefRecord
  publicBaseUrl: string
  /** The card whose link the owner has agreed to overwrite. */
  approvedCardCode?: string
}

type WriteOutcome =
  | { status: "written"; tag: NfcTag; replacedCardCode: string | null }
  | { status: "holds_card_link"; cardCode: string }
  | { status: "too_large"; requiredBytes: number; capacityBytes: number }
  | { status: "formatted" }
  | { status: "unsupported" | "read_only" | "verification_failed" }

export type LockError =
  "unsupported" | "already_locked" | "empty" | "unidentifiable"

export type LockOutcome =
  "locked" | "unverified" | "not_locked" | "different_tag"

export function findCardCode(
  records: NdefRecord[],
  publicBaseUrl: string,
): string | null {
  const cardLink = decodeRecords(records)
    .map((record) =>
      record.kind === "uri" ? parseCardLink(record.text, publicBaseUrl) : null,
    )
    .find((link) => link !== null)
  return cardLink?.code ?? null
}

/**
 * An unformatted tag is only formatted: Android reveals its capacity, and
 * allows reading it back, when it is next held to the phone.
 */
export async function writeTag(
  connection: TagConnection,
  { record, publicBaseUrl, approvedCardCode }: WriteRequest,
): Promise<WriteOutcome> {
  const { access, capacityBytes, records } = await connection.readTag()
  if (access === "unformatted") {
    await connection.formatTag([EMPTY_RECORD])
    return { status: "formatted" }
  }
  if (access !== "writable") return { status: access }

  const requiredBytes = getRecordByteLength(record)
  if (capacityBytes !== null && requiredBytes > capacityBytes) {
    return { status: "too_large", requiredBytes, capacityBytes }
  }

  const cardCode = findCardCode(records, publicBaseUrl)
  const replacedCardCode =
    cardCode === findCardCode([record], publicBaseUrl) ? null : cardCode
  if (replacedCardCode && replacedCardCode !== approvedCardCode) {
    return { status: "holds_card_link", cardCode: replacedCardCode }
  }

  await connection.writeRecords([record])
  const tag = await connection.readTag()
  return areRecordsEqual(tag.records, [record])
    ? { status: "written", tag, replacedCardCode }
    : { status: "verification_failed" }
}

export function getLockError(tag: NfcTag): LockError | null {
  if (tag.access === "unsupported") return "unsupported"
  if (tag.access === "read_only") return "already_locked"
  if (decodeRecords(tag.records).length === 0) return "empty"
  return tag.id === null ? "unidentifiable" : null
}

/**
 * Locks the tag only if it is `confirmedTag`, with the same content. Android
 * keeps reporting the old access until the tag is next held to the phone, so
 * "unverified" calls for `verifyLock` in another session.
 */
export async function lockTag(
  connection: TagConnection,
  confirmedTag: NfcTag,
): Promise<LockOutcome> {
  const initialOutcome = await verifyLock(connection, confirmedTag)
  if (initialOutcome !== "not_locked") return initialOutcome
  if (!(await connection.makeReadOnly())) return "not_locked"

  const { access } = await connection.readTag()
  return access === "read_only" ? "locked" : "unverified"
}

export async function verifyLock(
  connection: TagConnection,
  confirmedTag: NfcTag,
): Promise<LockOutcome> {
  const { id, records, access } = await connection.readTag()
  const isSameTag =
    id !== null &&
    id === confirmedTag.id &&
    areRecordsEqual(records, confirmedTag.records)

  if (!isSameTag) return "different_tag"
  return access === "read_only" ? "locked" : "not_locked"
}
