type VCard = {
  name: string
  organization?: string
  title?: string
  phones?: string[]
  email?: string
  address?: string
  url?: string
  note?: string
  photoJpeg?: Buffer
}

const MAX_LINE_BYTES = 75

function escapeText(text: string): string {
  return text.replace(/[\\,;]/g, "\\$&").replace(/\r\n?|\n/g, "\\n")
}

/** Folds between code points, because a split UTF-8 sequence breaks imports. */
function foldLine(line: string): string {
  let foldedLine = ""
  let lineByteCount = 0
  for (const character of line) {
    const byteCount = Buffer.byteLength(character)
    if (lineByteCount + byteCount > MAX_LINE_BYTES) {
      foldedLine += "\r\n "
      lineByteCount = 1
    }
    foldedLine += character
    lineByteCount += byteCount
  }
  return foldedLine
}

function formatPhone(phone: string): string {
  const type = /^\+91[6-9]/.test(phone) ? "CELL" : "WORK"
  return `TEL;TYPE=${type}:${escapeText(phone)}`
}

/** Serialises one vCard 3.0 entry (RFC 2426), without its empty fields. */
export function serializeVCard(card: VCard): string {
  const phones = [...new Set(card.phones)].filter(Boolean)
  const lines = [
    "BEGIN:VCARD",
    "VERSION:3.0",
    // The whole name is the given name: word order differs between regions.
    `N:;${escapeText(card.name)};;;`,
    `FN:${escapeText(card.name)}`,
    card.organization && `ORG:${escapeText(card.organization)}`,
    card.title && `TITLE:${escapeText(card.title)}`,
    ...phones.map(formatPhone),
    card.email && `EMAIL;TYPE=INTERNET:${escapeText(card.email)}`,
    card.address && `ADR;TYPE=WORK:;;${escapeText(card.address)};;;;`,
    card.url && `URL:${card.url}`,
    card.note && `NOTE:${escapeText(card.note)}`,
    card.photoJpeg &&
      `PHOTO;ENCODING=b;TYPE=JPEG:${card.photoJpeg.toString("base64")}`,
    "END:VCARD",
  ]
  return lines.map((line) => (line ? `${foldLine(line)}\r\n` : "")).join("")
}
