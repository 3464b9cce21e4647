import { formatPhoneNumber } from "@rules/phone-number"
import { normalizeSlug, PROFILE_RULES } from "@rules/profile-fields"
import type { RuleResult } from "@rules/rule-result"

import { unwrapRuleResult } from "@/lib/forms"
import type { Profile } from "@/services/api/profiles"

/** Everything that the editor can change. */
export type ProfileContent = Pick<
  Profile,
  keyof typeof PROFILE_RULES | "slug" | "links" | "photoKeys" | "brochureKey"
>

/** The text as typed. Files are held by `useMediaUploads`. */
export type ProfileFormValues = Omit<
  ProfileContent,
  "photoKeys" | "brochureKey"
>

export const EMPTY_PROFILE_CONTENT: ProfileContent = {
  slug: "",
  name: "",
  title: "",
  businessName: "",
  about: "",
  phone: "",
  whatsapp: "",
  email: "",
  address: "",
  openingHours: "",
  links: [],
  photoKeys: [],
  brochureKey: null,
}

/** An empty slug leaves the choice to the server, or keeps the current one. */
export function normalizeOptionalSlug(input: string): RuleResult<string> {
  return input.trim() === "" ? { ok: true, value: "" } : normalizeSlug(input)
}

export function toFormValues(content: ProfileContent): ProfileFormValues {
  return {
    slug: content.slug,
    name: content.name,
    title: content.title,
    businessName: content.businessName,
    about: content.about,
    phone: formatPhoneNumber(content.phone),
    whatsapp: formatPhoneNumber(content.whatsapp),
    email: content.email,
    address: content.address,
    openingHours: content.openingHours,
    links: content.links,
  }
}

/** Expects values that the form has validated. */
export function normalizeFormValues(
  values: ProfileFormValues,
): ProfileFormValues {
  const normalizeField = (field: keyof typeof PROFILE_RULES) =>
    unwrapRuleResult<string>(PROFILE_RULES[field](values[field]))

  return {
    slug: unwrapRuleResult(normalizeOptionalSlug(values.slug)),
    name: normalizeField("name"),
    title: normalizeField("title"),
    businessName: normalizeField("businessName"),
    about: normalizeField("about"),
    phone: normalizeField("phone"),
    whatsapp: normalizeField("whatsapp"),
    email: normalizeField("email"),
    address: normalizeField("address"),
    openingHours: normalizeField("openingHours"),
    links: values.links,
  }
}
