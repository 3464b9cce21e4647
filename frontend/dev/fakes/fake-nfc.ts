import { createStore } from "zustand/vanilla"
import type {
  NdefRecord,
  NfcAdapter,
  NfcAvailability,
  NfcSessionFailure,
  NfcSessionResult,
  NfcTag,
  TagConnection,
} from "@/services/device/types/nfc"

const NTAG213_CAPACITY_BYTES = 137

export type FakeTag = NfcTag & {
  fault?: "moves_away" | "drops_writes" | "refuses_lock" | "ignores_lock"
}

export function createFakeTag(overrides: Partial<FakeTag> = {}): FakeTag {
  return {
    id: "04A23B1A7C5E80",
    access: "writable",
    capacityBytes: NTAG213_CAPACITY_BYTES,
    records: [],
    ...overrides,
  }
}

type FieldEvent = FakeTag | NfcSessionFailure

/** Behaves like Android unless `hasSystemSheet` is set. */
export class FakeNfc implements NfcAdapter {
  hasSystemSheet = false
  settingsOpenCount = 0
  isReaderReserved = false
  private readonly availabilityStore = createStore<NfcAvailability>(
    () => "enabled",
  )
  /** Holds the waiting session's resolver, or null when none is waiting. */
  readonly sessionStore = createStore<{
    resolve: ((event: FieldEvent) => void) | null
  }>(() => ({ resolve: null }))

  get isWaiting() {
    return this.sessionStore.getState().resolve !== null
  }

  getAvailability = async () => this.availabilityStore.getState()

  setAvailability = (availability: NfcAvailability) =>
    this.availabilityStore.setState(availability)

  subscribeToAvailability = (listener: (value: NfcAvailability) => void) =>
    this.availabilityStore.subscribe((availability) => listener(availability))

  reserveReader = () => {
    this.isReaderReserved = true
    return () => {
      this.isReaderReserved = false
    }
  }

  openSettings = async () => {
    this.settingsOpenCount += 1
  }

  /** Holds `tag` to the phone. Writing and locking mutate it. */
  presentTag = (tag: FakeTag) => this.endWait(tag)

  failSession = (failure: NfcSessionFailure) => this.endWait(failure)

  runSession = async <Value>(
    { signal }: { signal: AbortSignal },
    operation: (connection: TagConnection) => Promise<Value>,
  ): Promise<NfcSessionResult<Value>> => {
    if (this.isWaiting) return { ok: false, error: "failed" }

    const event = await new Promise<FieldEvent>((resolve) => {
      this.sessionStore.setState({ resolve })
      signal.addEventListener("abort", () => resolve("cancelled"))
    })
    this.sessionStore.setState({ resolve: null })
    if (typeof event === "string") return { ok: false, error: event }

    return operation(this.connectTag(event)).then(
      (value) => ({ ok: true, value }),
      () => ({ ok: false, error: "tag_lost" }),
    )
  }

  private endWait(event: FieldEvent) {
    const { resolve } = this.sessionStore.getState()
    if (!resolve) throw new Error("No NFC session is waiting for a tag")
    resolve(event)
  }

  private connectTag(tag: FakeTag): TagConnection {
    // Android reports the access that the tag had when it was discovered.
    const discoveredAccess = tag.access

    async function storeRecords(records: NdefRecord[]) {
      if (tag.fault === "moves_away") throw new Error("TagLostException")
      if (tag.fault !== "drops_writes") tag.records = records
    }

    return {
      readTag: async () => ({
        id: tag.id,
        access: this.hasSystemSheet ? tag.access : discoveredAccess,
        capacityBytes: tag.capacityBytes,
        records: discoveredAccess === "unformatted" ? [] : tag.records,
      }),
      writeRecords: async (records) => {
        if (discoveredAccess !== "writable") throw new Error("IOException")
        await storeRecords(records)
      },
      formatTag: async (records) => {
        await storeRecords(records)
        tag.access = "writable"
        tag.capacityBytes = NTAG213_CAPACITY_BYTES
      },
      makeReadOnly: async () => {
        if (tag.fault === "moves_away") throw new Error("TagLostException")
        if (tag.fault === "refuses_lock") return false
        if (tag.fault !== "ignores_lock") tag.access = "read_only"
        return true
      },
    }
  }
}
