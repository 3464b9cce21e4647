import fc from "fast-check"
import { describe, expect, it } from "vitest"
import {
  buildUpiLink,
  normalizeUpiId,
  parseUpiLink,
  readUpiPayee,
} from "./upi.ts"

describe("normalizeUpiId", () => {
  it.each([
    [" shop@okbank ", "shop@okbank"],
    ["Shop@OkBank", "shop@okbank"],
    ["shop @ okbank", "shop@okbank"],
    ["९८७६५४३२१०@ybl", "9876543210@ybl"],
    ["chai.katta-1_a@okbank", "chai.katta-1_a@okbank"],
  ])("normalises %j to %s", (input, expectedUpiId) => {
    expect(normalizeUpiId(input)).toEqual({ ok: true, value: expectedUpiId })
  })

  it.each([
    ["", "required"],
    ["shop@", "upi_id_missing_handle"],
    ["shop", "upi_id_missing_handle"],
    ["@okbank", "invalid_upi_id"],
    ["shop@okbank&am=1", "invalid_upi_id"],
    ["my shop@okbank", "invalid_upi_id"],
    ["shop@gmail.com", "invalid_upi_id"],
  ])("rejects %j with %s", (input, error) => {
    expect(normalizeUpiId(input)).toEqual({ ok: false, error })
  })
})

describe("parseUpiLink", () => {
  it.each([
    "upi://pay?pa=shop@okbank&pn=Chai%20Katta",
    "upi://pay?pn=Chai+Katta&pa=shop%40okbank&cu=INR",
    "UPI://PAY?PA=SHOP@OKBANK&PN=Chai Katta\n",
  ])("reads the payee of %j", (link) => {
    expect(parseUpiLink(link)).toEqual({
      ok: true,
      value: {
        upiId: "shop@okbank",
        payeeName: "Chai Katta",
        merchantParameters: [],
      },
    })
  })

  it("keeps the merchant parameters", () => {
    const result = parseUpiLink("upi://pay?pa=a@b&mc=5812&aid=uG%2Bx&mode=02")

    expect(result.value.merchantParameters).toEqual([
      ["mc", "5812"],
      ["aid", "uG+x"],
      ["mode", "02"],
    ])
  })

  it.each(["am=250.00", "AM=250", "mam=10", "sign=MEUCIQ"])(
    "drops %s",
    (parameter) => {
      const result = parseUpiLink(`upi://pay?pa=shop@okbank&${parameter}`)

      expect(result.value.merchantParameters).toEqual([])
    },
  )

  it.each([
    ["00020101021126580010A000000524", "payment_qr_emv"],
    ["https://example.in/pay", "payment_qr_not_upi"],
    ["upi://mandate?pa=shop@okbank", "payment_qr_not_payment"],
    ["upi://pay?pn=Chai", "payment_qr_invalid_id"],
    ["upi://pay?pa=shop@okbank&pa=other@okbank", "payment_qr_invalid_id"],
    ["upi://pay?pa=shop@okbank&QRexpire=2027-01-11", "payment_qr_expiring"],
    ["upi://pay?pa=shop@okbank&cu=USD", "payment_qr_foreign_currency"],
  ])("rejects %s with %s", (content, error) => {
    expect(parseUpiLink(content)).toEqual({ ok: false, error })
  })

  it("rejects a link above the maximum length", () => {
    const result = parseUpiLink(`upi://pay?pa=a@b&tr=${"1".repeat(1500)}`)

    expect(result).toEqual({ ok: false, error: "payment_qr_too_long" })
  })

  it("reads back any payee name written by buildUpiLink", () => {
    const payeeName = fc
      .string({ unit: "grapheme", maxLength: 20 })
      .map((name) => name.trim())
    fc.assert(
      fc.property(payeeName, (name) => {
        const payee = { upiId: "a@b", payeeName: name, merchantParameters: [] }
        expect(parseUpiLink(buildUpiLink(payee)).value).toEqual(payee)
      }),
      { seed: 1 },
    )
  })
})

describe("readUpiPayee", () => {
  it("reads the payee of an expiring QR", () => {
    const payee = readUpiPayee("upi://pay?pa=shop@okbank&QRexpire=2027-01-11")

    expect(payee).toMatchObject({ upiId: "shop@okbank" })
  })
})
