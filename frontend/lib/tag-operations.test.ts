import { createFakeTag, FakeNfc } from "@/dev/fakes/fake-nfc"
import { createTextRecord, createUriRecord } from "./ndef"
import { getLockError, lockTag, verifyLock, writeTag } from "./tag-operations"

const CARD_CODE = "7KQ4M2XD9RTA"
const CARD_RECORD = createUriRecord(`https://tapsetu.test/n/${CARD_CODE}`)
const MENU_RECORD = createUriRecord("https://example.in/menu")

async function runOnTag(tag, operation, { hasSystemSheet = false } = {}) {
  const nfc = Object.assign(new FakeNfc(), { hasSystemSheet })
  const session = nfc.runSession(new AbortController(), operation)
  nfc.presentTag(tag)
  return (await session).value
}

function writeToTag(tag, request = {}) {
  return runOnTag(tag, (connection) =>
    writeTag(connection, {
      record: MENU_RECORD,
      publicBaseUrl: "https://tapsetu.test",
      ...request,
    }),
  )
}

describe("writeTag", () => {
  it("returns the tag as read back", async () => {
    expect(await writeToTag(createFakeTag())).toMatchObject({
      status: "written",
      tag: { records: [MENU_RECORD] },
      replacedCardCode: null,
    })
  })

  it("refuses 50 × क on a 137-byte tag before writing", async () => {
    const tag = createFakeTag({ capacityBytes: 137 })
    const record = createTextRecord("क".repeat(50), "hi")

    expect(await writeToTag(tag, { record })).toEqual({
      status: "too_large",
      requiredBytes: 157,
      capacityBytes: 137,
    })
    expect(tag.records).toEqual([])
  })

  it.each([
    ["written", { capacityBytes: 20 }],
    ["too_large", { capacityBytes: 19 }],
    ["read_only", { access: "read_only" }],
    ["unsupported", { access: "unsupported" }],
    ["formatted", { access: "unformatted", capacityBytes: null }],
    ["verification_failed", { fault: "drops_writes" }],
  ])("returns %s for 20 bytes on a tag with %j", async (status, fields) => {
    expect(await writeToTag(createFakeTag(fields))).toMatchObject({ status })
  })

  it.each([undefined, "4HB8W1NC6ZPE"])(
    "keeps a card's link when approvedCardCode is %s",
    async (approvedCardCode) => {
      const tag = createFakeTag({ records: [CARD_RECORD] })

      expect(await writeToTag(tag, { approvedCardCode })).toEqual({
        status: "holds_card_link",
        cardCode: CARD_CODE,
      })
      expect(tag.records).toEqual([CARD_RECORD])
    },
  )

  it("replaces the link of the approved card", async () => {
    const tag = createFakeTag({ records: [CARD_RECORD] })

    expect(
      await writeToTag(tag, { approvedCardCode: CARD_CODE }),
    ).toMatchObject({ status: "written", replacedCardCode: CARD_CODE })
  })

  it("rewrites a card's own link without approval", async () => {
    const tag = createFakeTag({ records: [CARD_RECORD] })

    expect(await writeToTag(tag, { record: CARD_RECORD })).toMatchObject({
      status: "written",
    })
  })
})

describe("locking", () => {
  const confirmedTag = createFakeTag({ records: [MENU_RECORD] })
  const lockConfirmedTag = (connection) => lockTag(connection, confirmedTag)

  it.each([
    [null, {}],
    ["already_locked", { access: "read_only" }],
    ["unsupported", { access: "unsupported" }],
    ["empty", { records: [] }],
    ["unidentifiable", { id: null }],
  ])("returns the error %s for a tag with %j", (expected, fields) => {
    expect(getLockError({ ...confirmedTag, ...fields })).toBe(expected)
  })

  it("returns locked when the tag then reads as read-only", async () => {
    const outcome = await runOnTag({ ...confirmedTag }, lockConfirmedTag, {
      hasSystemSheet: true,
    })

    expect(outcome).toBe("locked")
  })

  it("returns unverified while the system reports the old access", async () => {
    expect(await runOnTag({ ...confirmedTag }, lockConfirmedTag)).toBe(
      "unverified",
    )
  })

  it("returns not_locked when makeReadOnly resolves false", async () => {
    const tag = { ...confirmedTag, fault: "refuses_lock" }

    expect(await runOnTag(tag, lockConfirmedTag)).toBe("not_locked")
  })

  it.each([{ id: "04FFFFFFFFFFFF" }, { records: [CARD_RECORD] }])(
    "leaves a tag writable when it differs by %j",
    async (difference) => {
      const tag = { ...confirmedTag, ...difference }

      expect(await runOnTag(tag, lockConfirmedTag)).toBe("different_tag")
      expect(tag.access).toBe("writable")
    },
  )

  it.each([
    ["read_only", "locked"],
    ["writable", "not_locked"],
  ])("verifies a %s tag as %s", async (access, expected) => {
    const outcome = await runOnTag({ ...confirmedTag, access }, (connection) =>
      verifyLock(connection, confirmedTag),
    )

    expect(outcome).toBe(expected)
  })
})
