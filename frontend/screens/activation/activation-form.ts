import type { Destination } from "@rules/destination"
import type { ResolverResult } from "react-hook-form"
import { normalizeCardName } from "../cards/card-name-field"
import {
  toFieldError,
  validateDestinationForm,
  type DestinationFormValues,
} from "../destination/destination-form"

export type ActivationFormValues = DestinationFormValues & { name: string }
export type CardSetup = Destination & { name: string }

export function resolveActivationForm(
  values: ActivationFormValues,
  publicBaseUrl: string,
): ResolverResult<ActivationFormValues, CardSetup> {
  const { destination, errors } = validateDestinationForm(values, publicBaseUrl)
  const name = normalizeCardName(values.name)

  if (!name.ok) {
    return { values: {}, errors: { name: toFieldError(name.error), ...errors } }
  }
  if (!destination) return { values: {}, errors }
  return { values: { ...destination, name: name.value }, errors: {} }
}
