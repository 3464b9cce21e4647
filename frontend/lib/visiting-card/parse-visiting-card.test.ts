import {
  formatContactPhone,
  normalizeContactPhone,
} from "@rules/contact-fields"
import { normalizeOptionalEmail } from "@rules/email-address"
import fc from "fast-check"

import heldOutCards from "@/test/visiting-cards/held-out.json"
import tuningCards from "@/test/visiting-cards/tuning.json"

import { parseCardLine } from "./card-line"
import { extractFieldValue, parseVisitingCard } from "./parse-visiting-card"

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 200 }
const FIELDS = ["name", "company", "phone", "email"]

/** Lists the fields that differ from the card's labels, ignoring case. */
function listWrongFields(card) {
  const proposal = parseVisitingCard(card.text.split("\n"))
  const expected = { ...card, phone: formatContactPhone(card.phone) }
  return FIELDS.filter(
    (field) => proposal[field].toLowerCase() !== expected[field].toLowerCase(),
  ).map((field) => ({ field, actual: proposal[field] }))
}

it.each(tuningCards)("reads the tuning card of $name $company", (card) => {
  expect(listWrongFields(card)).toEqual([])
})

// The parser is never changed to fit these cards. Each count is the measured
// number of cards, out of 40, on which the field is exactly right.
it.each([
  ["name", 39],
  ["company", 36],
  ["phone", 40],
  ["email", 40],
])("reads the %s of at least %i held-out cards", (field, expectedCount) => {
  const correctCards = heldOutCards.filter((card) =>
    listWrongFields(card).every((wrongField) => wrongField.field !== field),
  )

  expect(correctCards.length).toBeGreaterThanOrEqual(expectedCount)
})

it("separates two mobile numbers from the PIN code before them", () => {
  const { phones } = parseCardLine("Pune 411001 98765 43210 / 91234 56789")

  expect(phones).toEqual([
    { phone: "+919876543210", kind: "mobile" },
    { phone: "+919123456789", kind: "mobile" },
  ])
})

it("puts every line with unused content in the notes", () => {
  const { notes } = parseVisitingCard([
    "Ravi Kale",
    "Sales Manager",
    "Kale Hardware",
    "Mob: 98765 43210",
    "Tel: 020 2445 1234",
    "Email: ravi@kale.example",
  ])

  expect(notes).toBe("Sales Manager\nTel: 020 2445 1234")
})

it("proposes nothing for no text", () => {
  expect(Object.values(parseVisitingCard([" "])).join("")).toBe("")
})

it.each([
  ["Mob: +91-98765-43210", "phone", "98765 43210"],
  ["Email: Ravi@Kale.example", "email", "ravi@kale.example"],
  ["Prop. Ravi Kale", "name", "Ravi Kale"],
  ["Market Yard", "name", "Market Yard"],
])("extracts from %j the %s %j", (text, field, expectedValue) => {
  expect(extractFieldValue(text, field)).toBe(expectedValue)
})

it("proposes only a phone and an email that the form accepts", () => {
  const fragment = fc.oneof(
    fc.string({ unit: "binary" }),
    fc.stringMatching(/^[\d +().-]{0,24}$/),
    fc.emailAddress(),
  )
  const line = fc
    .array(fragment, { maxLength: 3 })
    .map((parts) => parts.join(" "))

  fc.assert(
    fc.property(fc.array(line), (lines) => {
      const { phone, email } = parseVisitingCard(lines)

      expect(normalizeContactPhone(phone).ok).toBe(true)
      expect(normalizeOptionalEmail(email).ok).toBe(true)
    }),
    PROPERTY_OPTIONS,
  )
})

it("finds any mobile number that follows any PIN code", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 110001, max: 855117 }),
      fc.stringMatching(/^[6-9]\d{4} \d{5}$/),
      fc.constantFrom("", "0", "+91 ", "+91-"),
      (pinCode, number, prefix) => {
        const { phone } = parseVisitingCard([
          `Pune ${pinCode} ${prefix}${number}`,
        ])

        expect(phone).toBe(number)
      },
    ),
    PROPERTY_OPTIONS,
  )
})
