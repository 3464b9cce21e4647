import { createTextRecord, createUriRecord } from "@/lib/ndef"
import type {
  AuthenticationResult,
  SignInResult,
} from "@/services/device/types/security"
import type { FakeAdapters } from "../fakes/fake-adapters"
import { createFakeTag, type FakeTag } from "../fakes/fake-nfc"
import { createSignInSuccess } from "../fakes/fake-security"
import { showDialog, type DialogChoice } from "./preview-dialog"

const MAX_LISTED_CARDS = 4

const TEST_LOGINS = [
  { label: "cafe", detail: "A café with 90 days of taps", value: "cafe" },
  { label: "empty", detail: "Verified, with no data", value: "empty" },
  { label: "new", detail: "Mobile number not verified", value: "new" },
]

const SAMPLE_QR_CODES = [
  { label: "Website", value: "https://example.in/menu" },
  {
    label: "Shop payment QR",
    value: "upi://pay?pa=chaikatta@okbank&pn=Chai%20Katta&mc=5812",
  },
  {
    label: "Contact",
    value:
      "BEGIN:VCARD\nVERSION:3.0\nFN:Sunil Deshpande\nORG:Deshpande Dairy\nTEL:+919822012345\nEND:VCARD",
  },
  { label: "Plain text", value: "Table 4, first floor" },
]

const SAMPLE_TAGS: Record<string, FakeTag> = {
  "Tag with a link": createFakeTag({
    id: "04A23B1A7C5E80",
    records: [createUriRecord("https://example.in/menu")],
  }),
  "Empty tag": createFakeTag({ id: "04B61C2A9D4F81" }),
  "Unformatted tag": createFakeTag({
    id: "04C7702E115A80",
    access: "unformatted",
    capacityBytes: null,
  }),
  "Locked tag": createFakeTag({
    id: "04D90E52C36B80",
    access: "read_only",
    records: [createTextRecord("Table 4", "en")],
  }),
  "Tag that moves away": createFakeTag({
    id: "04E4481B2F7C81",
    fault: "moves_away",
  }),
  "Bank card": createFakeTag({
    id: "08F1A2B3",
    access: "unsupported",
    capacityBytes: null,
  }),
}

export async function promptForTestLogin(): Promise<SignInResult> {
  const code = await showDialog({
    title: "Choose a test login",
    choices: TEST_LOGINS,
    inputLabel: "Another test login",
  })
  return code === null ? { status: "cancelled" } : createSignInSuccess(code)
}

export async function promptForBiometric(
  promptMessage: string,
): Promise<AuthenticationResult> {
  const result = await showDialog({
    title: promptMessage,
    choices: [
      { label: "Matching fingerprint", value: "success" },
      { label: "Wrong fingerprint", value: "failed" },
    ],
  })
  if (result === null) return "cancelled"
  return result === "success" ? "success" : "failed"
}

export async function promptForQrCode({
  apiUrl,
  camera,
}: Pick<FakeAdapters, "apiUrl" | "camera">) {
  const cardChoices = await fetchUnassignedCards(apiUrl).catch(() => [])
  const content = await showDialog({
    title: "Show a QR code to the camera",
    choices: [...cardChoices.slice(0, MAX_LISTED_CARDS), ...SAMPLE_QR_CODES],
    inputLabel: "QR content",
  })
  if (content !== null && camera.isRunning) camera.scan(content)
}

export async function promptForTag({ nfc }: Pick<FakeAdapters, "nfc">) {
  const name = await showDialog({
    title: "Hold a tag to the phone",
    choices: Object.keys(SAMPLE_TAGS).map((label) => ({ label, value: label })),
  })
  const tag = name === null ? undefined : SAMPLE_TAGS[name]
  if (tag && nfc.isWaiting) nfc.presentTag(tag)
}

async function fetchUnassignedCards(apiUrl: string): Promise<DialogChoice[]> {
  const response = await fetch(`${apiUrl}/dev/cards`)
  const body: { items: { code: string; kind: string; url: string }[] } =
    await response.json()
  return body.items.map(({ code, kind, url }) => ({
    label: kind === "nfc_card" ? "New NFC card" : "New QR standee",
    detail: code,
    value: url,
  }))
}
