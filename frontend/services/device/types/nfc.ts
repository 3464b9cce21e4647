import type { Unsubscribe } from "./system"

export type NfcAvailability = "unsupported" | "disabled" | "enabled"

export type NdefRecord = {
  /** The type name format, which says how to interpret `type`. */
  tnf: 0 | 1 | 2 | 3 | 4 | 5 | 6 | 7
  type: string
  payload: number[]
}

export type TagAccess = "writable" | "read_only" | "unformatted" | "unsupported"

export type NfcTag = {
  /** The UID in hexadecimal, or null when the system does not report one. */
  id: string | null
  access: TagAccess
  /** Null until the tag is formatted. */
  capacityBytes: number | null
  records: NdefRecord[]
}

/** The tag in the field. Each method rejects when the tag has moved away. */
export type TagConnection = {
  readTag: () => Promise<NfcTag>
  writeRecords: (records: NdefRecord[]) => Promise<void>
  /** Formats an unformatted tag with `records` as its first message. */
  formatTag: (records: NdefRecord[]) => Promise<void>
  /** Resolves false when the tag refuses. */
  makeReadOnly: () => Promise<boolean>
}

export type NfcSessionFailure = "cancelled" | "timeout" | "tag_lost" | "failed"

export type NfcSessionResult<Value> =
  { ok: true; value: Value } | { ok: false; error: NfcSessionFailure }

export type NfcAdapter = {
  /** False on Android, where the app shows its own waiting sheet. */
  hasSystemSheet: boolean
  getAvailability: () => Promise<NfcAvailability>
  /** Android's quick settings switch NFC without leaving the app. */
  subscribeToAvailability: (
    listener: (availability: NfcAvailability) => void,
  ) => Unsubscribe
  /** Until released, Android does not open the link on a tag that it meets. */
  reserveReader: () => Unsubscribe
  openSettings: () => Promise<void>
  /** Waits for a tag, runs `operation` on it and releases it. Never rejects. */
  runSession: <Value>(
    options: { promptMessage: string; signal: AbortSignal },
    operation: (connection: TagConnection) => Promise<Value>,
  ) => Promise<NfcSessionResult<Value>>
}
