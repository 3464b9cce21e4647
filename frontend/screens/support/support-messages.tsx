import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Button } from "@/components/button"
import { EnlargeableImage } from "@/components/enlargeable-image"
import { MessageBubble } from "@/components/message-bubble"
import { Surface } from "@/components/surface"
import { Text } from "@/components/text"
import { useToast } from "@/components/toast"
import { getErrorMessage } from "@/services/api/error-message"
import {
  useSupportRequestClosure,
  type SupportRequest,
} from "@/services/api/support"
import { SupportStateBadge } from "./support-state-badge"
import { TranscriptCard } from "./transcript-card"

function SolvedButton({ requestId }: { requestId: string }) {
  const { t } = useTranslation()
  const toast = useToast()
  const { mutateAsync, isPending } = useSupportRequestClosure(requestId)

  // The button unmounts on success, which would drop mutate()'s callbacks.
  function closeRequest() {
    mutateAsync().then(
      () => toast.showSuccess(t("support.thread.solved")),
      (error) => toast.showError(getErrorMessage(error, t)),
    )
  }

  return (
    <Button
      variant="text"
      size="small"
      icon="checkmark-circle-outline"
      label={t("support.thread.markSolved")}
      isBusy={isPending}
      onPress={closeRequest}
    />
  )
}

export function SupportMessages({ request }: { request: SupportRequest }) {
  const { t } = useTranslation()
  const { state, transcript, screenshotKey } = request

  return (
    <>
      <Surface className="gap-1.5">
        <Text role="heading" variant="section">
          {request.subject}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="secondary">
            {t(`support.categories.${request.category}`)}
          </Text>
          <SupportStateBadge state={state} />
        </View>
      </Surface>
      {transcript && (
        <TranscriptCard
          title={t("support.thread.transcript")}
          transcript={transcript}
        />
      )}
      <MessageBubble
        text={request.message}
        sentAt={request.createdAt}
        isOutgoing
      >
        {screenshotKey && (
          <EnlargeableImage
            mediaKey={screenshotKey}
            label={t("support.thread.screenshot")}
            className="h-56 min-w-52 rounded-control"
          />
        )}
      </MessageBubble>
      {request.replies.map(({ author, text, at }, index) => (
        <MessageBubble
          key={index}
          text={text}
          sentAt={at}
          isOutgoing={author === "owner"}
          author={
            author === "support" ? t("support.thread.teamName") : undefined
          }
        />
      ))}
      {state !== "answered" && (
        <Text variant="secondary" className="px-4 pt-1 text-center">
          {state === "open"
            ? t("support.thread.waiting")
            : t("support.thread.closedNote")}
        </Text>
      )}
      {state !== "closed" && <SolvedButton requestId={request.id} />}
    </>
  )
}
