import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Skeleton } from "@/components/skeleton"
import { Surface } from "@/components/surface"

export function ProfileSkeleton() {
  const { t } = useTranslation()
  return (
    <View accessible role="progressbar" aria-label={t("common.loading")}>
      <Surface isPadded={false}>
        <Skeleton className="h-32 rounded-t-card" />
        <View className="gap-3 px-4 pb-4">
          <View className="-ml-1 -mt-9 self-start rounded-full bg-surface p-1">
            <Skeleton className="h-16 w-16 rounded-full" />
          </View>
          <Skeleton className="h-5 w-1/2 rounded-full" />
          <Skeleton className="h-3.5 w-3/4 rounded-full" />
          <Skeleton className="mt-2 h-12 rounded-control" />
          <Skeleton className="h-11 rounded-control" />
        </View>
      </Surface>
    </View>
  )
}
