import { View } from "react-native"
import { SURFACE_SHADOW } from "@/theme/shadows"
import type { ChoiceProps } from "./chip-group"
import { Text } from "./text"
import { Touchable } from "./touchable"

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <View role="tablist" className="flex-row rounded-control bg-surface-muted">
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 flex-1 p-[3px]"
          >
            <View
              className={`grow justify-center rounded-[11px] p-1 ${isSelected ? "bg-surface-raised" : "bg-surface-muted"}`}
              style={isSelected ? SURFACE_SHADOW : undefined}
            >
              <Text
                variant="label"
                color={isSelected ? "text" : "text-muted"}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        )
      })}
    </View>
  )
}
