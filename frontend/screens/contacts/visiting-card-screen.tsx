import { useQuery } from "@tanstack/react-query"
import { useTranslation } from "react-i18next"

import { Screen } from "@/components/screen"
import { Skeleton } from "@/components/skeleton"
import { Text } from "@/components/text"
import type { ScreenProps } from "@/navigation/route-params"
import { useAdapters } from "@/providers/adapters-provider"
import { queryKeys } from "@/services/api/query-keys"

import { LocalCardPhoto } from "./card-photo"
import { VisitingCardForm } from "./visiting-card-form"

export function VisitingCardScreen({
  navigation,
  route,
}: ScreenProps<"VisitingCard">) {
  const { t } = useTranslation()
  const { textRecognition } = useAdapters()
  const { photo } = route.params
  const { data: lines } = useQuery({
    queryKey: queryKeys.recognizedText(photo.uri),
    // A recognition error is handled like an unreadable photo.
    queryFn: () => textRecognition.recognizeLines(photo.uri).catch(() => []),
    staleTime: "static",
    gcTime: 0,
    meta: { isPersisted: false },
  })

  if (lines) {
    return (
      <VisitingCardForm
        key={photo.uri}
        photo={photo}
        lines={lines}
        onRetake={(newPhoto) => navigation.setParams({ photo: newPhoto })}
      />
    )
  }
  return (
    <Screen title={t("contacts.card.title")} backIcon="close">
      <LocalCardPhoto photo={photo} />
      <Text color="text-muted" className="text-center" aria-live="polite">
        {t("contacts.card.reading")}
      </Text>
      <Skeleton className="h-[52px] rounded-control" />
      <Skeleton className="h-[52px] rounded-control" />
      <Skeleton className="h-[52px] rounded-control" />
    </Screen>
  )
}
