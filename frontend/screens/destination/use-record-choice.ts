import { useEffect } from "react"
import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { getValidationMessage } from "@/lib/forms"
import type { DestinationFormValues } from "./destination-form"

/**
 * Binds a form field to one of `options`. It selects the only option without
 * a press, and clears a selection that is no longer among them.
 */
export function useRecordChoice(
  name: "profileId" | "menuId",
  options: { id: string }[] | undefined,
) {
  const { t } = useTranslation()
  const { field, fieldState } = useController<
    DestinationFormValues,
    typeof name
  >({ name })
  const { value, onChange } = field

  useEffect(() => {
    if (!options || options.some(({ id }) => id === value)) return
    const defaultId = options.length === 1 ? (options[0]?.id ?? null) : null
    if (defaultId !== value) onChange(defaultId)
  }, [options, value, onChange])

  const errorCode = fieldState.error?.message
  return {
    selectedId: value,
    selectId: (id: string) => onChange(id),
    errorMessage: errorCode && getValidationMessage(errorCode, t),
  }
}
