import { View } from "react-native"
import type { Action } from "./button"
import { Text } from "./text"
import { Touchable } from "./touchable"

type SectionHeaderProps = {
  title: string
  action?: Pick<Action, "label" | "onPress">
}

export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <View className="-mb-2 min-h-11 flex-row items-center gap-3">
      <Text role="heading" variant="section" className="flex-1 py-1.5">
        {title}
      </Text>
      {action && (
        <Touchable
          onPress={() => action.onPress()}
          className="min-h-11 min-w-11 max-w-[45%] justify-center"
        >
          <Text weight="semibold" color="accent" className="text-right">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  )
}
