import { DELIVERY_STATUSES, type OrderStatus } from "@rules/orders"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Icon } from "@/components/icon"
import { Text } from "@/components/text"
import { useFormatters } from "@/lib/use-formatters"
import type { Order } from "@/services/api/orders"

function StepMarker({
  status,
  isReached,
}: {
  status: OrderStatus
  isReached: boolean
}) {
  const className = "h-[22px] w-[22px] items-center justify-center rounded-full"
  if (!isReached) {
    return <View className={`${className} border-2 border-divider`} />
  }
  const isCancelled = status === "cancelled"
  return (
    <View
      className={`${className} ${isCancelled ? "bg-danger" : "bg-primary"}`}
    >
      <Icon
        name={isCancelled ? "close" : "checkmark"}
        size={14}
        color={isCancelled ? "on-danger" : "on-primary"}
      />
    </View>
  )
}

export function OrderTimeline({ order }: { order: Order }) {
  const { t } = useTranslation()
  const { formatDateTime } = useFormatters()
  const statuses: readonly OrderStatus[] =
    order.status === "cancelled"
      ? order.timeline.map(({ status }) => status)
      : DELIVERY_STATUSES
  const currentIndex = statuses.indexOf(order.status)

  return (
    <View>
      {statuses.map((status, index) => {
        const event = order.timeline.find((entry) => entry.status === status)
        const isReached = index <= currentIndex
        const isLast = index === statuses.length - 1
        return (
          <View key={status} className="flex-row gap-3">
            <View className="items-center">
              <StepMarker status={status} isReached={isReached} />
              {!isLast && (
                <View
                  className={`w-0.5 flex-1 ${index < currentIndex ? "bg-primary" : "bg-divider"}`}
                />
              )}
            </View>
            <View className={`flex-1 ${isLast ? "" : "pb-4"}`}>
              <View className="flex-row flex-wrap items-center justify-between gap-x-2">
                <Text
                  weight={index === currentIndex ? "semibold" : "regular"}
                  color={isReached ? "text" : "text-muted"}
                >
                  {t(`orders.statuses.${status}`)}
                </Text>
                {event && (
                  <Text variant="secondary" isTabular>
                    {formatDateTime(event.at)}
                  </Text>
                )}
              </View>
              {event?.note && (
                <Text selectable variant="secondary">
                  {event.note}
                </Text>
              )}
            </View>
          </View>
        )
      })}
    </View>
  )
}
