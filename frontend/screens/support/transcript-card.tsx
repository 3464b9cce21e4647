import { useState } from "react"
import { View } from "react-native"
import { Divider } from "@/components/divider"
import { Icon } from "@/components/icon"
import { IconCircle } from "@/components/icon-circle"
import { Surface } from "@/components/surface"
import { Text } from "@/components/text"
import { Touchable } from "@/components/touchable"

type TranscriptCardProps = { title: string; transcript: string }

export function TranscriptCard({ title, transcript }: TranscriptCardProps) {
  const [isExpanded, setIsExpanded] = useState(false)

  return (
    <Surface isPadded={false}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="flex-row items-center gap-3 px-4 py-3"
      >
        <IconCircle icon="sparkles-outline" />
        <Text weight="medium" className="flex-1">
          {title}
        </Text>
        <Icon
          name={isExpanded ? "chevron-up" : "chevron-down"}
          size={18}
          color="text-muted"
        />
      </Touchable>
      {isExpanded && (
        <View className="gap-3 px-4 pb-4">
          <Divider />
          <Text selectable variant="secondary">
            {transcript}
          </Text>
        </View>
      )}
    </Surface>
  )
}
