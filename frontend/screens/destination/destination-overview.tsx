import type { Destination } from "@rules/destination"
import { View } from "react-native"
import { DestinationIcon } from "@/components/destination-icon"
import { Text } from "@/components/text"
import { useDestinationSummary } from "@/components/use-destination-summary"

type DestinationOverviewProps = { label: string; destination: Destination }

export function DestinationOverview({
  label,
  destination,
}: DestinationOverviewProps) {
  const { title, value } = useDestinationSummary()(destination)

  return (
    <View className="flex-row items-center gap-3">
      <DestinationIcon type={destination.destType} />
      <View className="flex-1">
        <Text variant="secondary">{label}</Text>
        <Text variant="rowTitle">{title}</Text>
        {value !== "" && (
          <Text variant="secondary" numberOfLines={2}>
            {value}
          </Text>
        )}
      </View>
    </View>
  )
}
