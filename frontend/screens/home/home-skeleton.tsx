import { View } from "react-native"
import { Skeleton, SkeletonGroup } from "@/components/skeleton"

export function TapSummarySkeleton() {
  return <Skeleton className="h-[216px] rounded-[20px]" />
}

export function HomeSkeleton() {
  return (
    <SkeletonGroup>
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
    </SkeletonGroup>
  )
}
