import { DeviceEventEmitter, Platform } from "react-native"
import { createTextRecord, getRecordByteLength } from "@/lib/ndef"
import {
  nativeNfc,
  resetNativeNfc,
  setNativeError,
  setNativeResult,
} from "@/test/nfc-native-module"
import { createNfcAdapter } from "./nfc"

const readTag = (connection) => connection.readTag()

function runSession(operation, signal = new AbortController().signal) {
  const options = { promptMessage: "Hold the tag", signal }
  return createNfcAdapter().runSession(options, operation)
}

beforeEach(resetNativeNfc)
afterEach(() => jest.useRealTimers())

it("reports a phone without NFC as unsupported", async () => {
  setNativeResult("isSupported", false)

  expect(await createNfcAdapter().getAvailability()).toBe("unsupported")
})

it("reserves the reader on Android only", () => {
  createNfcAdapter().reserveReader()

  expect(nativeNfc.registerTagEvent).toHaveBeenCalledTimes(
    Platform.select({ android: 1, ios: 0 }),
  )
})

it("reads a tag's id, access, capacity and records", async () => {
  const ndefMessage = [{ tnf: 1, type: [0x55], id: [], payload: [4, 97] }]
  setNativeResult("getNdefMessage", { ndefMessage })

  expect((await runSession(readTag)).value).toEqual({
    id: "04A23B",
    access: "writable",
    capacityBytes: 137,
    records: [{ tnf: 1, type: "U", payload: [4, 97] }],
  })
})

it("reads a locked tag as read_only", async () => {
  setNativeResult("queryNdefStatus", { isWritable: false, status: 3 })

  expect((await runSession(readTag)).value.access).toBe("read_only")
})

it.each([0, 251, 252, 253, 800])(
  "writes getRecordByteLength bytes for a text of length %i",
  async (length) => {
    const record = createTextRecord("a".repeat(length), "en")

    await runSession((connection) => connection.writeRecords([record]))

    const [bytes] = nativeNfc.writeNdefMessage.mock.lastCall
    expect(bytes).toHaveLength(getRecordByteLength(record))
  },
)

it.each([
  [true, true],
  [undefined, true],
  [false, false],
])("maps makeReadOnly's result %s to %s", async (nativeResult, expected) => {
  setNativeResult("makeReadOnly", nativeResult)

  const result = await runSession((connection) => connection.makeReadOnly())

  expect(result.value).toBe(expected)
})

it("releases the session when the operation throws", async () => {
  await runSession(() => Promise.reject(new Error("Unexpected")))

  expect(nativeNfc.cancelTechnologyRequest).toHaveBeenCalledTimes(1)
})

it("times out after 30 s without a tag", async () => {
  jest.useFakeTimers()
  nativeNfc.requestTechnology.mockImplementation(() => {})

  const result = runSession(readTag)
  await jest.advanceTimersByTimeAsync(30_000)

  expect(await result).toEqual({ ok: false, error: "timeout" })
})

it("is cancelled by an abort while it waits", async () => {
  const controller = new AbortController()
  nativeNfc.requestTechnology.mockImplementation(() => controller.abort())

  const result = await runSession(readTag, controller.signal)

  expect(result).toEqual({ ok: false, error: "cancelled" })
})

it("completes an operation despite an abort", async () => {
  const controller = new AbortController()

  const result = await runSession((connection) => {
    controller.abort()
    return connection.makeReadOnly()
  }, controller.signal)

  expect(result).toEqual({ ok: true, value: true })
})

it.each(
  Platform.select({
    ios: [
      ["NFCError:200", "cancelled"],
      ["NFCError:201", "timeout"],
      ["NFCError:100", "tag_lost"],
      ["NFCError:203", "failed"],
    ],
    android: [
      ["cancelled", "cancelled"],
      ["android.nfc.TagLostException", "tag_lost"],
      ["java.lang.SecurityException: Tag is out of date", "tag_lost"],
      ["no tech request available", "tag_lost"],
      ["android.nfc.FormatException", "failed"],
    ],
  }),
)("maps the native error %j to %s", async (nativeError, expected) => {
  setNativeError("getNdefMessage", nativeError)

  expect(await runSession(readTag)).toEqual({ ok: false, error: expected })
})

if (Platform.OS === "ios") {
  it("reads a zero-length message as no records", async () => {
    setNativeError("getNdefMessage", "NFCError:403")

    expect((await runSession(readTag)).value.records).toEqual([])
  })
}

if (Platform.OS === "android") {
  it("reports NFC that is switched off as disabled", async () => {
    setNativeResult("isEnabled", false)

    expect(await createNfcAdapter().getAvailability()).toBe("disabled")
  })

  it("reports a change of the NFC switch", () => {
    const listener = jest.fn()
    createNfcAdapter().subscribeToAvailability(listener)

    DeviceEventEmitter.emit("NfcManagerStateChanged", { state: "on" })

    expect(listener).toHaveBeenCalledWith("enabled")
  })

  it.each([
    ["NdefFormatable", "unformatted"],
    [null, "unsupported"],
  ])("reads a tag of technology %s as %s", async (technology, expected) => {
    setNativeResult("requestTechnology", technology)

    expect((await runSession(readTag)).value.access).toBe(expected)
  })

  it.each(["android.nfc.tech.Ndef", "android.nfc.tech.NdefFormatable"])(
    "reports a failed connection to a tag with %s as tag_lost",
    async (techType) => {
      setNativeResult("requestTechnology", null)
      setNativeResult("getTag", { id: "04A23B", techTypes: [techType] })

      expect(await runSession(readTag)).toEqual({
        ok: false,
        error: "tag_lost",
      })
    },
  )

  it("reports a failed status query of an NDEF tag as tag_lost", async () => {
    const techTypes = ["android.nfc.tech.Ndef"]
    setNativeResult("getTag", { id: "04A23B", techTypes })
    setNativeError("queryNdefStatus", "java.lang.SecurityException")

    expect(await runSession(readTag)).toEqual({ ok: false, error: "tag_lost" })
  })

  it("reads a bank card as unsupported", async () => {
    const techTypes = ["android.nfc.tech.IsoDep", "android.nfc.tech.NfcA"]
    setNativeResult("requestTechnology", null)
    setNativeResult("getTag", { id: "08A23B", techTypes })

    expect((await runSession(readTag)).value.access).toBe("unsupported")
  })

  it("formats a tag with a valid empty message", async () => {
    const emptyRecord = { tnf: 0, type: "", payload: [] }

    await runSession((connection) => connection.formatTag([emptyRecord]))

    expect(nativeNfc.formatNdef.mock.lastCall[0]).toEqual([0xd0, 0, 0])
  })
}
