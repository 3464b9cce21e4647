import {
  SUPPORT_CATEGORIES,
  SUPPORT_MESSAGE_CONSTRAINTS,
  SUPPORT_SUBJECT_CONSTRAINTS,
} from "@rules/support-limits"
import { normalizeText } from "@rules/text"
import { useController, useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Button } from "@/components/button"
import { ChipGroup } from "@/components/chip-group"
import { useDiscardGuard } from "@/components/discard-guard"
import { FieldError } from "@/components/field-error"
import { FormField } from "@/components/form-field"
import { PhotoUploadGrid } from "@/components/photo-upload-grid"
import { Screen } from "@/components/screen"
import { Surface } from "@/components/surface"
import { Text } from "@/components/text"
import { useToast } from "@/components/toast"
import type { ScreenProps } from "@/navigation/route-params"
import { useStoredChat } from "@/services/api/assistant"
import { getErrorMessage } from "@/services/api/error-message"
import { useMediaUploads } from "@/services/api/media-uploads"
import {
  useSupportRequestCreation,
  type NewSupportRequest,
} from "@/services/api/support"
import { buildChatRequest } from "./chat-request"
import { TranscriptCard } from "./transcript-card"

export function NewSupportRequestScreen({
  route,
  navigation,
}: ScreenProps<"NewSupportRequest">) {
  const { category = "card", subject = "", includesChat } = route.params ?? {}
  const { t } = useTranslation()
  const toast = useToast()
  const chat = useStoredChat()
  const chatRequest = includesChat
    ? buildChatRequest(chat?.messages ?? [], t)
    : undefined
  const { control, handleSubmit, formState, setFocus } =
    useForm<NewSupportRequest>({
      defaultValues: chatRequest ?? { category, subject, message: "" },
    })
  const categoryField = useController({ control, name: "category" }).field
  const uploads = useMediaUploads([])
  const creation = useSupportRequestCreation()
  const { allowLeave } = useDiscardGuard(
    formState.isDirty || uploads.items.length > 0,
  )
  const transcript = formState.defaultValues?.transcript

  const sendRequest = handleSubmit((values) => {
    if (!uploads.isSettled) return
    creation.mutate(
      { ...values, screenshotKey: uploads.keys[0] },
      {
        onSuccess: ({ id }) => {
          allowLeave()
          toast.showSuccess(t("support.form.sent"))
          navigation.replace("SupportThread", { requestId: id })
        },
      },
    )
  })

  const errorText =
    formState.isSubmitted && !uploads.isSettled
      ? t("support.form.screenshotNotReady")
      : creation.error && getErrorMessage(creation.error, t)

  return (
    <Screen
      title={t("support.newRequest")}
      footer={
        <>
          {errorText && <FieldError message={errorText} />}
          <Button
            label={t("support.form.submit")}
            isBusy={creation.isPending}
            onPress={sendRequest}
          />
        </>
      }
    >
      <Surface className="gap-4">
        <View className="gap-2">
          <Text variant="label" color="text-muted">
            {t("support.form.category")}
          </Text>
          <ChipGroup
            isWrapped
            options={SUPPORT_CATEGORIES.map((value) => ({
              value,
              label: t(`support.categories.${value}`),
            }))}
            value={categoryField.value}
            onChange={categoryField.onChange}
          />
        </View>
        <FormField
          control={control}
          name="subject"
          label={t("support.form.subject")}
          rule={(input) => normalizeText(input, SUPPORT_SUBJECT_CONSTRAINTS)}
          characterLimit={SUPPORT_SUBJECT_CONSTRAINTS.maxLength}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus("message")}
        />
        <FormField
          multiline
          control={control}
          name="message"
          label={t("support.form.message")}
          placeholder={t("support.form.messagePlaceholder")}
          rule={(input) => normalizeText(input, SUPPORT_MESSAGE_CONSTRAINTS)}
          characterLimit={SUPPORT_MESSAGE_CONSTRAINTS.maxLength}
        />
      </Surface>
      {transcript && (
        <TranscriptCard
          title={t("support.form.transcriptAttached")}
          transcript={transcript}
        />
      )}
      <Surface className="gap-2">
        <Text variant="label" color="text-muted">
          {t("support.form.screenshot")}
        </Text>
        <PhotoUploadGrid uploads={uploads} maxCount={1} />
      </Surface>
    </Screen>
  )
}
