import type { ComponentProps } from "react"

type FormFieldProps = Pick<
  ComponentProps<"input">,
  | "autoComplete"
  | "autoFocus"
  | "defaultValue"
  | "inputMode"
  | "maxLength"
  | "placeholder"
  | "required"
  | "type"
> & {
  name: string
  label: string
  error?: string
  isMultiline?: boolean
}

export function FormField({
  label,
  error,
  isMultiline = false,
  ...inputProps
}: FormFieldProps) {
  const id = `${inputProps.name}-field`
  const errorId = `${inputProps.name}-error`
  const controlProps = {
    ...inputProps,
    id,
    ...(error && { "aria-invalid": true, "aria-describedby": errorId }),
  }

  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      {isMultiline ? (
        <textarea rows={4} {...controlProps} />
      ) : (
        <input {...controlProps} />
      )}
      {error && (
        <p className="field-error" id={errorId}>
          {error}
        </p>
      )}
    </div>
  )
}
