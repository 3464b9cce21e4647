// Titles and initials, as in "Dr. Meera Rao" or "K Suresh", then one word.
const GREETING_NAME_PATTERN = /^(?:(?:\S+\.|[a-z]|dr|mrs?|ms)\s+)*\S+/i

/** Shortens a full name to the part that a greeting uses. */
export function getGreetingName(displayName: string): string {
  return GREETING_NAME_PATTERN.exec(displayName.trim())?.[0] ?? ""
}
