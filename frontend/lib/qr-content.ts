import { parseCardLink } from "@rules/card-code"
import { parseTypedUrl, trimPadding } from "@rules/https-url"
import { readUpiPayee } from "@rules/upi"
import { parseVCardContact, type VCardContact } from "./vcard-contact"

export type WebLink = {
  url: string
  /** The host that a browser would contact. */
  host: string
  warning: "disguised_host" | "unencrypted" | null
}

type QrContent =
  | { kind: "card"; code: string }
  | { kind: "link"; link: WebLink }
  | { kind: "upi"; upiId: string; payeeName: string }
  | { kind: "contact"; contact: VCardContact }
  | { kind: "text" }

const WEB_LINK_PATTERN = /^(?:https?:\/\/|www\.)\S+$/i
/** An internationalised host can imitate another with lookalike letters. */
const INTERNATIONAL_HOST_PATTERN = /(?:^|\.)xn--|[^\x20-\x7e]/

/** Only web links can be opened; any other scheme is plain text. */
export function classifyQrContent(
  content: string,
  publicBaseUrl: string,
): QrContent {
  const text = trimPadding(content)

  const link = parseWebLink(text)
  if (link) {
    const cardLink = parseCardLink(link.url, publicBaseUrl)
    return cardLink
      ? { kind: "card", code: cardLink.code }
      : { kind: "link", link }
  }

  const payee = readUpiPayee(text)
  if (payee) {
    const { upiId, payeeName } = payee
    return { kind: "upi", upiId, payeeName }
  }

  const contact = parseVCardContact(text)
  return contact ? { kind: "contact", contact } : { kind: "text" }
}

function parseWebLink(text: string): WebLink | null {
  const url = WEB_LINK_PATTERN.test(text) ? parseTypedUrl(text) : null
  if (!url || !/^https?:$/.test(url.protocol)) return null
  return { url: url.href, host: url.hostname, warning: getLinkWarning(url) }
}

function getLinkWarning(url: URL): WebLink["warning"] {
  const hasCredentials = url.username !== "" || url.password !== ""
  if (hasCredentials || INTERNATIONAL_HOST_PATTERN.test(url.hostname)) {
    return "disguised_host"
  }
  return url.protocol === "http:" ? "unencrypted" : null
}
