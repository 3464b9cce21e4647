import { convertToAsciiDigits } from "@rules/digits"
import { stripPhoneSeparators } from "@rules/phone-number"

type SearchableContact = {
  name: string
  company: string
  email: string
  phone: string
}

const DIALLING_PREFIX_PATTERN = /^(?:\+91|0091|91(?=0?\d{10}$))?0*/
// Latin accents, and the invisible joiners that only some Indic keyboards type.
const IGNORED_MARK_PATTERN = /[\u0300-\u036f]|\u200c|\u200d/g

// Cached by object, so a keystroke normalises only the query, and an edit only
// the edited contact.
const searchTextByContact = new WeakMap<SearchableContact, string>()

function normalizeSearchText(text: string): string {
  return convertToAsciiDigits(text.normalize("NFD"))
    .replace(IGNORED_MARK_PATTERN, "")
    .toLowerCase()
}

/** Starts with the name, so it is also the sort key. */
function getSearchText(contact: SearchableContact): string {
  let text = searchTextByContact.get(contact)
  if (text === undefined) {
    const { name, company, email, phone } = contact
    text = normalizeSearchText([name, company, email, phone].join("\n"))
    searchTextByContact.set(contact, text)
  }
  return text
}

/** A query of digits is one number however it is spaced; others are words. */
function parseSearchTerms(query: string): string[] {
  const compactQuery = stripPhoneSeparators(query)
  if (/^\+?\d+$/.test(compactQuery)) {
    return [compactQuery.replace(DIALLING_PREFIX_PATTERN, "")]
  }
  return normalizeSearchText(query).split(/\s+/)
}

/** Compares code points, since `localeCompare` is a native call on Hermes. */
export function sortContacts<Contact extends SearchableContact>(
  contacts: Contact[],
): Contact[] {
  return contacts
    .map((contact) => ({ contact, key: getSearchText(contact) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ contact }) => contact)
}

export function searchContacts<Contact extends SearchableContact>(
  contacts: Contact[],
  query: string,
): Contact[] {
  const terms = parseSearchTerms(query)
  return contacts.filter((contact) => {
    const text = getSearchText(contact)
    return terms.every((term) => text.includes(term))
  })
}
