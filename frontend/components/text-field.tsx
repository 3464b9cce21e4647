import { useState, type ReactNode } from "react"
import { View } from "react-native"
import { BareTextInput, type BareTextInputProps } from "./bare-text-input"
import { FieldError } from "./field-error"
import { Text } from "./text"

const COUNTER_VISIBLE_RATIO = 0.8

export type TextFieldProps = BareTextInputProps & {
  label: string
  isLabelHidden?: boolean
  error?: string
  hint?: string
  /** Fixed text before the input, such as "+91". */
  prefix?: string
  trailing?: ReactNode
  /** Shows a counter near the limit. Unlike `maxLength`, it cuts no paste. */
  characterLimit?: number
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  prefix,
  trailing,
  characterLimit = Infinity,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false)
  const characterCount = inputProps.value?.length ?? 0
  const activeBorder = error ? "border-danger" : "border-accent"
  // The padding offsets the thicker border, so that the text does not move.
  const borderClassName =
    error || isFocused
      ? `border-2 ${activeBorder}`
      : "border border-input-border p-px"

  return (
    <View className="gap-1.5">
      {!isLabelHidden && (
        <View className="flex-row gap-3">
          <Text variant="label" color="text-muted" className="flex-1">
            {label}
          </Text>
          {characterCount >= characterLimit * COUNTER_VISIBLE_RATIO && (
            <Text
              variant="secondary"
              isTabular
              color={characterCount > characterLimit ? "danger" : "text-muted"}
            >
              {characterCount}/{characterLimit}
            </Text>
          )}
        </View>
      )}
      <View
        className={`flex-row items-center rounded-xl bg-surface ${borderClassName}`}
      >
        {prefix && (
          <Text
            variant="rowTitle"
            weight="medium"
            color="text-muted"
            className="-mr-2 pl-3"
          >
            {prefix}
          </Text>
        )}
        <BareTextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          textAlignVertical={inputProps.multiline ? "top" : "center"}
          className={`mx-3 ${inputProps.multiline ? "max-h-48 min-h-28" : ""}`}
          onFocus={(event) => {
            setIsFocused(true)
            onFocus?.(event)
          }}
          onBlur={(event) => {
            setIsFocused(false)
            onBlur?.(event)
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      {error ? <FieldError message={error} /> : null}
      {!error && hint ? <Text variant="secondary">{hint}</Text> : null}
    </View>
  )
}
