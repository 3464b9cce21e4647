import type { FieldError } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { useToast } from "@/components/toast"
import { getValidationMessage } from "@/lib/forms"

const CHOICE_FIELDS = [
  "weekdays",
  "startMinute",
  "menuId",
  "profileId",
] as const

type ChoiceErrors = Partial<
  Record<(typeof CHOICE_FIELDS)[number], Pick<FieldError, "message">>
>

/**
 * Returns an invalid-submit handler. Only a text field takes focus and scrolls
 * into view on an error, so the error of any other field also gets a toast.
 */
export function useChoiceErrorToast() {
  const { t } = useTranslation()
  const toast = useToast()

  return function showChoiceError(errors: ChoiceErrors) {
    const code = CHOICE_FIELDS.map((name) => errors[name]?.message).find(
      Boolean,
    )
    if (code) toast.showError(getValidationMessage(code, t))
  }
}
