import fc from "fast-check"
import {
  createTextRecord,
  createUriRecord,
  decodeRecords,
  getRecordByteLength,
} from "./ndef"

const PROPERTY_OPTIONS = { seed: 4, numRuns: 200 }

function parseHex(hex) {
  return [...Buffer.from(hex.replaceAll(" ", ""), "hex")]
}

describe("decodeRecords", () => {
  it.each([
    ["UTF-8", "02 65 6E 48 69"],
    ["UTF-16 with a big-endian mark", "82 65 6E FE FF 00 48 00 69"],
    ["UTF-16 with a little-endian mark", "82 65 6E FF FE 48 00 69 00"],
    ["UTF-16 without a mark", "82 65 6E 00 48 00 69"],
    ["UTF-8 after a five-byte language", "05 65 6E 2D 49 4E 48 69"],
  ])("decodes a text record in %s", (_, hex) => {
    const record = { tnf: 1, type: "T", payload: parseHex(hex) }

    expect(decodeRecords([record])).toEqual([{ kind: "text", text: "Hi" }])
  })

  it.each([
    [
      { tnf: 1, type: "U", payload: parseHex("05 31 30 30") },
      { kind: "uri", text: "tel:100" },
    ],
    [
      { tnf: 3, type: "https://example.in", payload: [] },
      { kind: "uri", text: "https://example.in" },
    ],
    [
      { tnf: 2, type: "text/vCard", payload: parseHex("48 69") },
      { kind: "text", text: "Hi" },
    ],
    [
      { tnf: 2, type: "image/png", payload: [1, 2, 3] },
      { kind: "data", type: "image/png", byteLength: 3 },
    ],
  ])("decodes %j", (record, expected) => {
    expect(decodeRecords([record])).toEqual([expected])
  })

  it("omits the empty record of a newly formatted tag", () => {
    expect(decodeRecords([{ tnf: 0, type: "", payload: [] }])).toEqual([])
  })

  it("decodes any payload without throwing", () => {
    const record = fc.record({
      tnf: fc.integer({ min: 1, max: 7 }),
      type: fc.constantFrom("T", "U", "Sp", "text/plain", ""),
      payload: fc.array(fc.integer({ min: 0, max: 255 }), { maxLength: 80 }),
    })

    fc.assert(
      fc.property(record, (value) => decodeRecords([value]).length === 1),
      PROPERTY_OPTIONS,
    )
  })
})

describe("createUriRecord", () => {
  it("abbreviates the longest known prefix", () => {
    expect(createUriRecord("https://www.a.in").payload).toEqual(
      parseHex("02 61 2E 69 6E"),
    )
  })

  it("round-trips any URL", () => {
    fc.assert(
      fc.property(fc.webUrl({ withQueryParameters: true }), (url) => {
        expect(decodeRecords([createUriRecord(url)])).toEqual([
          { kind: "uri", text: url },
        ])
      }),
      PROPERTY_OPTIONS,
    )
  })
})

describe("createTextRecord", () => {
  it("round-trips any text", () => {
    fc.assert(
      fc.property(fc.string({ unit: "grapheme" }), (text) => {
        expect(decodeRecords([createTextRecord(text, "hi")])).toEqual([
          { kind: "text", text },
        ])
      }),
      PROPERTY_OPTIONS,
    )
  })
})

describe("getRecordByteLength", () => {
  it("counts three bytes for an Indic code point", () => {
    expect(getRecordByteLength(createTextRecord("क".repeat(50), "hi"))).toBe(
      157,
    )
  })
})
