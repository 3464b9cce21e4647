import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Skeleton } from "@/components/skeleton"

export function TapSummarySkeleton() {
  return <Skeleton className="h-[216px] rounded-[20px]" />
}

export function HomeSkeleton() {
  const { t } = useTranslation()

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      className="gap-3"
    >
      <TapSummarySkeleton />
      <View className="flex-row justify-around pb-6">
        {[0, 1, 2, 3].map((index) => (
          <Skeleton key={index} className="h-[52px] w-[52px] rounded-card" />
        ))}
      </View>
      <View className="flex-row gap-3">
        <Skeleton className="h-28 flex-1 rounded-card" />
        <Skeleton className="h-28 flex-1 rounded-card" />
      </View>
      <Skeleton className="mt-11 h-[68px] rounded-card" />
    </View>
  )
}
