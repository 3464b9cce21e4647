import type { RuleResult } from "@rules/rule-result"
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from "react-hook-form"
import { useTranslation } from "react-i18next"
import { getValidationMessage } from "@/lib/forms"
import { TextField, type TextFieldProps } from "./text-field"

type FormFieldProps<Values extends FieldValues> = Omit<
  TextFieldProps,
  "value" | "error" | "ref"
> & {
  control: Control<Values>
  name: FieldPath<Values>
  /** The function from rules/ that the server also applies to this field. */
  rule?: (input: string) => RuleResult<unknown>
}

export function FormField<Values extends FieldValues>({
  control,
  name,
  rule,
  onChangeText,
  onBlur,
  ...textFieldProps
}: FormFieldProps<Values>) {
  const { t } = useTranslation()
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({
    control,
    name,
    rules: {
      validate: (value) => {
        const result = rule?.(value ?? "")
        return !result || result.ok || result.error
      },
    },
  })
  const errorCode = fieldState.error?.message

  return (
    <TextField
      {...textFieldProps}
      ref={ref}
      value={field.value ?? ""}
      error={errorCode && getValidationMessage(errorCode, t)}
      onChangeText={(text) => {
        field.onChange(text)
        onChangeText?.(text)
      }}
      onBlur={(event) => {
        field.onBlur()
        onBlur?.(event)
      }}
    />
  )
}
