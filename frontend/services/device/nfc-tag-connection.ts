import NfcManager, {
  Ndef,
  NdefStatus,
  NfcError,
  NfcTech,
  type NdefRecord as LibraryRecord,
} from "react-native-nfc-manager"
import type { NdefRecord, NfcTag, TagConnection } from "./types/nfc"

const ANDROID_NDEF_TECH_TYPES = [
  "android.nfc.tech.Ndef",
  "android.nfc.tech.NdefFormatable",
]

/** `technology` is null when Android connected to none of the requested ones. */
export function createTagConnection(technology: NfcTech | null): TagConnection {
  return {
    readTag: () => readTag(technology),
    writeRecords: (records) =>
      NfcManager.ndefHandler.writeNdefMessage(encodeRecords(records)),
    formatTag: (records) =>
      NfcManager.ndefFormatableHandlerAndroid.formatNdef(
        encodeRecords(records),
      ),
    async makeReadOnly() {
      // Typed as void, but Android resolves with a boolean.
      const result: unknown = await NfcManager.ndefHandler.makeReadOnly()
      return result !== false
    },
  }
}

async function readTag(technology: NfcTech | null): Promise<NfcTag> {
  const tag = await NfcManager.getTag({ readNdef: false })
  const emptyTag = { id: tag?.id || null, capacityBytes: null, records: [] }

  if (technology === NfcTech.NdefFormatable) {
    return { ...emptyTag, access: "unformatted" }
  }
  const { status, capacity } = await NfcManager.ndefHandler.getNdefStatus()
  if (!technology || status === NdefStatus.NotSupported) {
    // Android reports a tag that left the field like one without NDEF.
    const supportsNdef = tag?.techTypes?.some((techType) =>
      ANDROID_NDEF_TECH_TYPES.includes(techType),
    )
    if (supportsNdef) throw new NfcError.TagConnectionLost()
    return { ...emptyTag, access: "unsupported" }
  }
  return {
    id: emptyTag.id,
    access: status === NdefStatus.ReadWrite ? "writable" : "read_only",
    capacityBytes: capacity,
    records: await readRecords(),
  }
}

/** Reads from the tag itself; `getTag` returns a cached message on Android. */
async function readRecords(): Promise<NdefRecord[]> {
  try {
    const message = await NfcManager.ndefHandler.getNdefMessage()
    return (message?.ndefMessage ?? []).map(toNdefRecord)
  } catch (error) {
    // iOS reports an empty tag as an error.
    if (error instanceof NfcError.ZeroLengthMessage) return []
    throw error
  }
}

function toNdefRecord({ tnf, type, payload }: LibraryRecord): NdefRecord {
  const typeName =
    typeof type === "string" ? type : String.fromCharCode(...type)
  return { tnf, type: typeName, payload }
}

function encodeRecords(records: NdefRecord[]): number[] {
  return Ndef.encodeMessage(
    records.map(({ tnf, type, payload }) =>
      Ndef.record(tnf, type, [], payload),
    ),
  )
}
