import type { PropsWithChildren } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import Animated, { useReducedMotion } from "react-native-reanimated"
import { useThemeColors } from "@/theme/use-theme-colors"
import { ListGroup } from "./list-group"

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: 800,
  animationDirection: "alternate",
  animationIterationCount: "infinite",
} as const

type SkeletonProps = {
  /** The size and corner radius of the content that is loading. */
  className: string
}

export function Skeleton({ className }: SkeletonProps) {
  const colors = useThemeColors()
  const isMotionReduced = useReducedMotion()

  return (
    <View aria-hidden className={`overflow-hidden ${className}`}>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: colors["surface-muted"] },
          !isMotionReduced && PULSE_ANIMATION,
        ]}
      />
    </View>
  )
}

/** Stacks skeletons, and reads as "Loading" to a screen reader. */
export function SkeletonGroup({ children }: PropsWithChildren) {
  const { t } = useTranslation()

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      className="gap-3"
    >
      {children}
    </View>
  )
}

type ListSkeletonProps = { rowCount?: number }

export function ListSkeleton({ rowCount = 5 }: ListSkeletonProps) {
  return (
    <SkeletonGroup>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3 px-4 py-3">
            <Skeleton className="h-11 w-11 rounded-control" />
            <View className="flex-1 gap-2">
              <Skeleton className="h-3.5 w-1/2 rounded-full" />
              <Skeleton className="h-3 w-3/4 rounded-full" />
            </View>
          </View>
        ))}
      </ListGroup>
    </SkeletonGroup>
  )
}
