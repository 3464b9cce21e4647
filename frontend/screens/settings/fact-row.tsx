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
    <View className="gap-2 p-4">
      <View className="flex-row items-center gap-3">
        <IconCircle icon={icon} isDestructive={isDestructive} />
        <Text role="heading" variant="rowTitle" className="flex-1">
          {title}
        </Text>
      </View>
      <Text color="text-muted">{text}</Text>
    </View>
  )
}
