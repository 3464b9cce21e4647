import fc from "fast-check"
import { classifyQrContent } from "./qr-content"

const PROPERTY_OPTIONS = { seed: 4, numRuns: 200 }

function classifyContent(content) {
  return classifyQrContent(content, "https://tapsetu.test")
}

function buildVCard(...lines) {
  return ["BEGIN:VCARD", "VERSION:3.0", ...lines, "END:VCARD"].join("\r\n")
}

describe("links", () => {
  it.each([
    ["https://example.in/menu", "example.in", null],
    [" HTTPS://EXAMPLE.IN/menu\n", "example.in", null],
    ["www.example.in", "www.example.in", null],
    ["http://example.in", "example.in", "unencrypted"],
    ["https://bank.in@other.example", "other.example", "disguised_host"],
    ["https://xn--bnk-sla.example", "xn--bnk-sla.example", "disguised_host"],
  ])("reads %j as host %s with warning %s", (content, host, warning) => {
    expect(classifyContent(content)).toMatchObject({ link: { host, warning } })
  })

  it("warns of a host with a Cyrillic letter", () => {
    expect(classifyContent("https://bаnk.example").link.warning).toBe(
      "disguised_host",
    )
  })

  it.each([
    "javascript:alert(1)",
    "intent://scan#Intent;end",
    "tapsetu://settings",
    "file:///etc/hosts",
    "https://",
    "https://example.in is our website",
    "",
  ])("treats %j as text", (content) => {
    expect(classifyContent(content)).toEqual({ kind: "text" })
  })

  it("reports the host of the URL that it opens", () => {
    const content = fc
      .array(fc.constantFrom("a.in", "b.in", "@", "\\", "/", ":", "#", "?"))
      .map((parts) => `https://${parts.join("")}`)

    fc.assert(
      fc.property(content, (text) => {
        const { link } = classifyContent(text)
        return !link || new URL(link.url).hostname === link.host
      }),
      PROPERTY_OPTIONS,
    )
  })
})

describe("card links", () => {
  it.each([
    "https://tapsetu.test/q/7KQ4M2XD9RTA",
    "HTTPS://TAPSETU.TEST/N/7kq4m2xd9rta",
  ])("reads the code in %s", (content) => {
    expect(classifyContent(content)).toEqual({
      kind: "card",
      code: "7KQ4M2XD9RTA",
    })
  })

  it("treats a card path on another host as a link", () => {
    expect(classifyContent("https://other.example/q/7KQ4M2XD9RTA").kind).toBe(
      "link",
    )
  })
})

describe("UPI links", () => {
  it.each(["", "&am=120", "&QRexpire=2027-01-11T10:00:00"])(
    "reads the payee with the extra parameters %j",
    (parameters) => {
      const link = `upi://pay?pa=shop@okbank&pn=Tea%20%26%20Toast${parameters}`

      expect(classifyContent(link)).toEqual({
        kind: "upi",
        upiId: "shop@okbank",
        payeeName: "Tea & Toast",
      })
    },
  )

  it("names no payee for a link with two IDs", () => {
    expect(classifyContent("upi://pay?pa=a@okbank&pa=b@okbank").kind).toBe(
      "text",
    )
  })
})

describe("vCards", () => {
  it.each([
    [["FN:Sunil Deshpande"], { name: "Sunil Deshpande" }],
    [["N:Rao;Meera;;Dr.;"], { name: "Dr. Meera Rao" }],
    [["FN:Sunil Desh", " pande"], { name: "Sunil Deshpande" }],
    [["ORG:Rao\\, Sons\\; Co"], { company: "Rao, Sons; Co" }],
    [["item1.email;type=WORK:a@example.in"], { email: "a@example.in" }],
    [["TEL;VALUE=uri:tel:+919822012345"], { phone: "+919822012345" }],
    [
      ["FN;ENCODING=QUOTED-PRINTABLE:=E0=A4=B0=E0=", "=A4=BE=E0=A4=B5"],
      { name: "राव" },
    ],
    [
      ["TEL:020 2612 3456", "TEL:98220 12345", "TITLE:Owner"],
      { phone: "98220 12345", notes: "020 2612 3456\nOwner" },
    ],
  ])("reads %j", (lines, expected) => {
    expect(classifyContent(buildVCard(...lines)).contact).toMatchObject(
      expected,
    )
  })

  it("treats a vCard without details as text", () => {
    expect(classifyContent(buildVCard()).kind).toBe("text")
  })

  it("round-trips any escaped name", () => {
    const name = fc
      .array(fc.constantFrom("क", "a", "n", "\\", ";", ",", ":", "\n"))
      .map((characters) => `a${characters.join("")}a`)

    fc.assert(
      fc.property(name, (value) => {
        const escaped = value.replace(/[\\;,]/g, "\\$&").replace(/\n/g, "\\n")
        expect(classifyContent(buildVCard(`FN:${escaped}`)).contact.name).toBe(
          value,
        )
      }),
      PROPERTY_OPTIONS,
    )
  })
})

it("classifies any content without throwing", () => {
  const prefix = fc.constantFrom("", "https://", "upi://pay?", "BEGIN:VCARD\n")

  fc.assert(
    fc.property(prefix, fc.string({ unit: "binary" }), (start, rest) => {
      expect(classifyContent(start + rest).kind).toEqual(expect.any(String))
    }),
    PROPERTY_OPTIONS,
  )
})
