import { View } from "react-native"
import type { IconName } from "@/components/icon"
import { IconCircle } from "@/components/icon-circle"
import { Text } from "@/components/text"

type FactRowProps = {
  icon: IconName
  title: string
  text: string
  isDestructive?: boolean
}

/** A titled paragraph in a ListGroup. */
export function FactRow({ icon, title, text, isDestructive }: FactRowProps) {
  return (
    <View className="flex-row gap-3 p-4">
      <IconCircle icon={icon} isDestructive={isDestructive} />
      <View className="flex-1 gap-0.5">
        <Text role="heading" variant="rowTitle">
          {title}
        </Text>
        <Text color="text-muted">{text}</Text>
      </View>
    </View>
  )
}
