import { MAX_UPI_ID_LENGTH, MAX_UPI_LINK_LENGTH } from "./card-limits.ts"
import { convertToAsciiDigits } from "./digits.ts"
import { trimPadding } from "./https-url.ts"
import type { RuleResult } from "./rule-result.ts"

const UPI_ID_PATTERN = /^[\w.-]+@\w+$/
const MISSING_HANDLE_PATTERN = /^[\w.-]+@?$/
const UPI_SCHEME_PATTERN = /^upi:/i
const PAYMENT_LINK_PATTERN = /^upi:\/\/pay\/?\?(.*)$/is
// The payload format indicator that starts every EMV merchant QR.
const EMV_PREFIX = "000201"

// buildUpiLink writes pa, pn and cu itself. am, mam and amrule fix the amount,
// and sign is a signature over the original link, which no longer matches.
const OMITTED_PARAMETER_NAMES = [
  "pa",
  "pn",
  "cu",
  "am",
  "mam",
  "amrule",
  "sign",
]

type UpiParameter = [name: string, value: string]

export type UpiPayee = {
  upiId: string
  payeeName: string
  merchantParameters: UpiParameter[]
}

type UpiIdError = "required" | "upi_id_missing_handle" | "invalid_upi_id"

export type PaymentQrError =
  | "payment_qr_not_upi"
  | "payment_qr_emv"
  | "payment_qr_not_payment"
  | "payment_qr_invalid_id"
  | "payment_qr_expiring"
  | "payment_qr_foreign_currency"
  | "payment_qr_too_long"

export function normalizeUpiId(input: string): RuleResult<string, UpiIdError> {
  // Spaces inside the ID stay and fail: removing them could name another payee.
  const upiId = convertToAsciiDigits(input.normalize("NFKC"))
    .split("@")
    .map(trimPadding)
    .join("@")
    .toLowerCase()

  if (upiId === "") return { ok: false, error: "required" }
  if (MISSING_HANDLE_PATTERN.test(upiId)) {
    return { ok: false, error: "upi_id_missing_handle" }
  }
  if (upiId.length > MAX_UPI_ID_LENGTH || !UPI_ID_PATTERN.test(upiId)) {
    return { ok: false, error: "invalid_upi_id" }
  }
  return { ok: true, value: upiId }
}

export function isUpiLink(text: string): boolean {
  return UPI_SCHEME_PATTERN.test(trimPadding(text))
}

function readParameters(
  input: string,
): RuleResult<UpiParameter[], PaymentQrError> {
  const text = trimPadding(input)
  if (text.startsWith(EMV_PREFIX)) return { ok: false, error: "payment_qr_emv" }
  if (!isUpiLink(text)) return { ok: false, error: "payment_qr_not_upi" }
  if (text.length > MAX_UPI_LINK_LENGTH) {
    return { ok: false, error: "payment_qr_too_long" }
  }
  const query = PAYMENT_LINK_PATTERN.exec(text)?.[1]
  if (query === undefined) return { ok: false, error: "payment_qr_not_payment" }
  return { ok: true, value: [...new URLSearchParams(query)] }
}

function listValues(parameters: UpiParameter[], lowerCaseName: string) {
  return parameters
    .filter(([name]) => name.toLowerCase() === lowerCaseName)
    .map(([, value]) => value.trim())
}

function toPayee(parameters: UpiParameter[]): UpiPayee | null {
  // Payment apps disagree on which of two pa values applies.
  const upiIds = listValues(parameters, "pa")
  const upiId = normalizeUpiId(upiIds[0] ?? "")
  if (!upiId.ok || upiIds.length > 1) return null

  return {
    upiId: upiId.value,
    payeeName: listValues(parameters, "pn")[0] ?? "",
    merchantParameters: parameters.filter(
      ([name, value]) =>
        /^\w+$/.test(name) &&
        value !== "" &&
        !OMITTED_PARAMETER_NAMES.includes(name.toLowerCase()),
    ),
  }
}

/** Reads whom a payment QR pays, even when a card could not use that QR. */
export function readUpiPayee(input: string): UpiPayee | null {
  const parameters = readParameters(input)
  return parameters.ok ? toPayee(parameters.value) : null
}

/**
 * Reads a stored UPI link or a payment QR that a card can use, without any
 * fixed amount. `payeeName` is empty when the link has none.
 */
export function parseUpiLink(
  input: string,
): RuleResult<UpiPayee, PaymentQrError> {
  const parameters = readParameters(input)
  if (!parameters.ok) return parameters

  const payee = toPayee(parameters.value)
  if (!payee) return { ok: false, error: "payment_qr_invalid_id" }
  if (listValues(parameters.value, "qrexpire").some(Boolean)) {
    return { ok: false, error: "payment_qr_expiring" }
  }
  const currencies = listValues(parameters.value, "cu")
  if (currencies.some((currency) => !/^(INR)?$/i.test(currency))) {
    return { ok: false, error: "payment_qr_foreign_currency" }
  }
  return { ok: true, value: payee }
}

/**
 * Keeps "@" literal and writes spaces as %20, because some payment apps
 * misread the %40 and "+" that URLSearchParams produces.
 */
export function buildUpiLink(payee: UpiPayee): string {
  const parameters: UpiParameter[] = [
    ["pa", payee.upiId],
    ["pn", payee.payeeName],
    ...payee.merchantParameters,
    ["cu", "INR"],
  ]
  const query = parameters
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join("&")
  return `upi://pay?${query.replaceAll("%40", "@")}`
}
