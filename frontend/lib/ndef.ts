import type { NdefRecord } from "@/services/device/types/nfc"

const TNF_EMPTY = 0
const TNF_WELL_KNOWN = 1
const TNF_MEDIA_TYPE = 2
const TNF_ABSOLUTE_URI = 3

const UTF16_FLAG = 0x80
const LANGUAGE_LENGTH_MASK = 0x3f
/** From this length, the encoder spends four bytes on the payload length. */
const LONG_PAYLOAD_BYTES = 255

/** The NFC Forum's URI abbreviations, indexed by the payload's first byte. */
// prettier-ignore
const URI_PREFIXES = [
  "", "http://www.", "https://www.", "http://", "https://", "tel:", "mailto:",
  "ftp://anonymous:anonymous@", "ftp://ftp.", "ftps://", "sftp://", "smb://",
  "nfs://", "ftp://", "dav://", "news:", "telnet://", "imap:", "rtsp://",
  "urn:", "pop:", "sip:", "sips:", "tftp:", "btspp://", "btl2cap://",
  "btgoep://", "tcpobex://", "irdaobex://", "file://", "urn:epc:id:",
  "urn:epc:tag:", "urn:epc:pat:", "urn:epc:raw:", "urn:epc:", "urn:nfc:",
]

export type DecodedRecord =
  | { kind: "uri" | "text"; text: string }
  | { kind: "data"; type: string; byteLength: number }

export function createUriRecord(uri: string): NdefRecord {
  const prefix = URI_PREFIXES.filter((known) => uri.startsWith(known)).reduce(
    (longest, known) => (known.length > longest.length ? known : longest),
  )
  const remainder = encodeUtf8(uri.slice(prefix.length))
  const payload = [URI_PREFIXES.indexOf(prefix), ...remainder]
  return { tnf: TNF_WELL_KNOWN, type: "U", payload }
}

export function createTextRecord(text: string, language: string): NdefRecord {
  const payload = [language.length, ...encodeUtf8(language + text)]
  return { tnf: TNF_WELL_KNOWN, type: "T", payload }
}

/** The encoded size, which is what a tag's capacity limits. */
export function getRecordByteLength({ type, payload }: NdefRecord): number {
  const headerBytes = payload.length < LONG_PAYLOAD_BYTES ? 3 : 6
  return headerBytes + type.length + payload.length
}

export function areRecordsEqual(left: NdefRecord[], right: NdefRecord[]) {
  return serializeRecords(left) === serializeRecords(right)
}

/** Leaves out the empty record that a newly formatted tag holds. */
export function decodeRecords(records: NdefRecord[]): DecodedRecord[] {
  return records.filter(({ tnf }) => tnf !== TNF_EMPTY).map(decodeRecord)
}

function decodeRecord({ tnf, type, payload }: NdefRecord): DecodedRecord {
  if (tnf === TNF_WELL_KNOWN && type === "U") {
    const [prefixIndex = 0, ...remainder] = payload
    const prefix = URI_PREFIXES[prefixIndex] ?? ""
    return { kind: "uri", text: prefix + decodeUtf8(remainder) }
  }
  if (tnf === TNF_WELL_KNOWN && type === "T") {
    return { kind: "text", text: decodeTextPayload(payload) }
  }
  if (tnf === TNF_ABSOLUTE_URI) return { kind: "uri", text: type }
  if (tnf === TNF_MEDIA_TYPE && type.toLowerCase().startsWith("text/")) {
    return { kind: "text", text: decodeUtf8(payload) }
  }
  return { kind: "data", type, byteLength: payload.length }
}

/** The NFC library's own decoder ignores the UTF-16 flag. */
function decodeTextPayload([status = 0, ...bytes]: number[]): string {
  const textBytes = bytes.slice(status & LANGUAGE_LENGTH_MASK)
  return status & UTF16_FLAG ? decodeUtf16(textBytes) : decodeUtf8(textBytes)
}

/** Expo's `TextDecoder` supports only UTF-8. The default is big-endian. */
function decodeUtf16(bytes: number[]): string {
  const isLittleEndian = bytes[0] === 0xff && bytes[1] === 0xfe
  const view = new DataView(Uint8Array.from(bytes).buffer)
  const codeUnits = Array.from({ length: bytes.length >> 1 }, (_, index) =>
    view.getUint16(index * 2, isLittleEndian),
  )
  return String.fromCharCode(...codeUnits).replace(/^\uFEFF/, "")
}

function encodeUtf8(text: string): Uint8Array {
  return new TextEncoder().encode(text)
}

function decodeUtf8(bytes: number[]): string {
  return new TextDecoder().decode(Uint8Array.from(bytes))
}

function serializeRecords(records: NdefRecord[]): string {
  return JSON.stringify(
    records.map(({ tnf, type, payload }) => [tnf, type, payload]),
  )
}
