import { normalizeText } from "@rules/text"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { BareTextInput } from "./bare-text-input"
import { FieldError } from "./field-error"
import { IconButton } from "./icon-button"

type MessageComposerProps = {
  value: string
  onChangeText: (value: string) => void
  /** Receives the normalised text. */
  onSend: (text: string) => void
  label: string
  sendLabel: string
  maxLength: number
  errorText?: string | null
  isBusy?: boolean
}

/** A growing text box with a send button, for a Screen's footer. */
export function MessageComposer({
  value,
  onChangeText,
  onSend,
  label,
  sendLabel,
  maxLength,
  errorText,
  isBusy = false,
}: MessageComposerProps) {
  const { t } = useTranslation()
  const message = normalizeText(value, {
    maxLength,
    isRequired: true,
    isMultiline: true,
  })
  const isTooLong = !message.ok && message.error === "too_long"
  const shownError = isTooLong
    ? t("composer.tooLong", { maxLength })
    : errorText

  return (
    <>
      {shownError && <FieldError message={shownError} />}
      <View className="flex-row items-end gap-2">
        <View className="flex-1 flex-row rounded-3xl border border-input-border bg-background px-4">
          <BareTextInput
            multiline
            numberOfLines={value ? undefined : 1}
            value={value}
            onChangeText={onChangeText}
            aria-label={label}
            placeholder={label}
            className="max-h-32"
          />
        </View>
        <IconButton
          icon="send"
          variant="primary"
          label={sendLabel}
          isBusy={isBusy}
          isDisabled={!message.ok}
          onPress={() => message.ok && onSend(message.value)}
        />
      </View>
    </>
  )
}
