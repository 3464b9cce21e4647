import { buildContact } from "@/test/contacts"

import { searchContacts, sortContacts } from "./contact-search"

const contacts = [
  buildContact({
    name: "Sunil Rao",
    company: "Café Monsoon",
    phone: "+919876543210",
  }),
  buildContact({
    name: "anita Shah",
    company: "Shah Tea",
    phone: "+912024451234",
  }),
  buildContact({ name: "संजय कदम", company: "", phone: "+919123456789" }),
]

it.each([
  ["  RAO  sun", "Sunil Rao"],
  ["cafe", "Sunil Rao"],
  ["tea anita", "anita Shah"],
  ["कदम", "संजय कदम"],
  ["98765 43210", "Sunil Rao"],
  ["+91-98765", "Sunil Rao"],
  ["+91 098765 43210", "Sunil Rao"],
  ["91 098765 43210", "Sunil Rao"],
  ["९८७६५", "Sunil Rao"],
  ["(020) 2445", "anita Shah"],
  ["9123456789", "संजय कदम"],
])("finds by %j only %s", (query, expectedName) => {
  const names = searchContacts(contacts, query).map(({ name }) => name)

  expect(names).toEqual([expectedName])
})

it("finds a name that was typed with a zero-width joiner", () => {
  const contact = buildContact({ name: "लक्ष्\u200dमी" })

  expect(searchContacts([contact], "लक्ष्मी")).toEqual([contact])
})

it("returns every contact for a blank query", () => {
  expect(searchContacts(contacts, " ")).toEqual(contacts)
})

it("sorts by name in any letter case", () => {
  const names = sortContacts(contacts).map(({ name }) => name)

  expect(names).toEqual(["anita Shah", "Sunil Rao", "संजय कदम"])
})
