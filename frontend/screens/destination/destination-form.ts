import {
  normalizeDestination,
  type Destination,
  type DestinationInput,
  type DestinationType,
} from "@rules/destination"
import { formatPhoneNumber } from "@rules/phone-number"
import {
  buildUpiLink,
  normalizeUpiId,
  parseUpiLink,
  type UpiPayee,
} from "@rules/upi"
import type { FieldError } from "react-hook-form"
import { formatDestinationValue } from "@/lib/destination-value"

export type TypedDestinationType = Exclude<DestinationType, "profile">

/** Each type has its own text field, so switching types loses nothing. */
export type DestinationFormValues = Record<TypedDestinationType, string> & {
  destType: DestinationType
  payeeName: string
  /** From a payment QR. Its parameters apply only while its UPI ID does. */
  merchant: UpiPayee | null
  menuSource: "upload" | "link"
  menuId: string | null
  profileId: string | null
}

type DestinationErrors = Partial<
  Record<keyof DestinationFormValues, FieldError>
>

const EMPTY_VALUES: DestinationFormValues = {
  destType: "review",
  review: "",
  upi: "",
  instagram: "",
  whatsapp: "",
  menu: "",
  website: "",
  payeeName: "",
  merchant: null,
  menuSource: "upload",
  menuId: null,
  profileId: null,
}

function toTextValues(
  destination: Destination,
): Partial<DestinationFormValues> {
  const { destType, destValue } = destination
  if (destValue === "") return {}
  if (destType === "menu") return { menu: destValue, menuSource: "link" }
  if (destType === "review" || destType === "website") {
    return { [destType]: destValue }
  }
  const payee = parseUpiLink(destValue)
  return {
    [destType]: formatDestinationValue(destination),
    ...(payee.ok && {
      payeeName: payee.value.payeeName,
      merchant: payee.value,
    }),
  }
}

export function toDestinationFormValues(
  destination: Destination | undefined,
  ownerPhone: string | null,
): DestinationFormValues {
  return {
    ...EMPTY_VALUES,
    whatsapp: formatPhoneNumber(ownerPhone ?? ""),
    ...(destination && {
      destType: destination.destType,
      menuId: destination.menuId,
      profileId: destination.profileId,
      ...toTextValues(destination),
    }),
  }
}

function getUpiValue({ upi, merchant }: DestinationFormValues): string {
  const upiId = normalizeUpiId(upi)
  return upiId.ok && upiId.value === merchant?.upiId
    ? buildUpiLink({ ...merchant, payeeName: "" })
    : upi
}

function toDestinationInput(values: DestinationFormValues): DestinationInput {
  const { destType, payeeName, profileId, menuId } = values
  if (destType === "profile") return { destType, profileId }
  if (destType === "upi") {
    return { destType, destValue: getUpiValue(values), payeeName }
  }
  if (destType === "menu" && values.menuSource === "upload") {
    return { destType, menuId }
  }
  return { destType, destValue: values[destType] }
}

export function toFieldError(code: string): FieldError {
  return { type: "validate", message: code }
}

/** Returns the destination, or errors in react-hook-form's format. */
export function validateDestinationForm(
  values: DestinationFormValues,
  publicBaseUrl: string,
): { destination?: Destination; errors: DestinationErrors } {
  const input = toDestinationInput(values)
  if (input.destType === "menu" && input.menuId === null) {
    return { errors: { menuId: toFieldError("menu_required") } }
  }

  const result = normalizeDestination(input, publicBaseUrl)
  if (result.ok) return { destination: result.value, errors: {} }
  const field = result.field === "destValue" ? values.destType : result.field
  return { errors: { [field]: toFieldError(result.error) } }
}

/** Whether closing the form would lose text, not only a choice. */
export function hasTypedChanges(dirtyFields: object): boolean {
  const choiceFields = ["destType", "menuSource", "menuId", "profileId"]
  return Object.keys(dirtyFields).some((name) => !choiceFields.includes(name))
}
