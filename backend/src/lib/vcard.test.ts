import ICAL from "ical.js"
import { describe, expect, it } from "vitest"

import { serializeVCard } from "./vcard.ts"

function parseVCard(text: string) {
  return new ICAL.Component(ICAL.parse(text))
}

describe("serializeVCard", () => {
  it.each([
    "Rao, Sons; Co\nPune",
    "क".repeat(30),
    "C:\\notes",
    "a\nEND:VCARD\nBEGIN:VCARD",
  ])("round-trips the organization %j", (organization) => {
    const card = parseVCard(serializeVCard({ name: "Asha", organization }))

    expect(card.getFirstPropertyValue("org")).toBe(organization)
  })

  it("keeps a name with separators in one component", () => {
    const card = parseVCard(serializeVCard({ name: "Rao; Sons" }))

    expect(card.getFirstPropertyValue("n")).toEqual([
      "",
      "Rao; Sons",
      "",
      "",
      "",
    ])
  })

  it("folds lines at 75 bytes", () => {
    const text = serializeVCard({ name: "क".repeat(80) })

    const byteCounts = text.split("\r\n").map((line) => Buffer.byteLength(line))
    expect(Math.max(...byteCounts)).toBe(75)
  })

  it("writes a repeated phone number once", () => {
    const phones = ["+919876543210", "+919876543210", ""]

    const card = parseVCard(serializeVCard({ name: "Asha", phones }))

    expect(card.getAllProperties("tel")).toHaveLength(1)
  })
})
