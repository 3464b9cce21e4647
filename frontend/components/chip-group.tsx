import { ScrollView, View } from "react-native"
import { Chip } from "./chip"

export type ChoiceProps<Value> = {
  options: readonly { value: Value; label: string }[]
  value: Value | null | undefined
  onChange: (value: Value) => void
}

type ChipGroupProps<Value> = ChoiceProps<Value> & {
  /** Wraps onto more lines instead of scrolling to the screen's edges. */
  isWrapped?: boolean
}

export function ChipGroup<Value extends string | number>({
  options,
  value,
  onChange,
  isWrapped = false,
}: ChipGroupProps<Value>) {
  const chips = options.map((option) => (
    <Chip
      key={option.value}
      role="radio"
      label={option.label}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ))

  if (isWrapped) {
    return (
      <View role="radiogroup" className="-my-1 flex-row flex-wrap gap-x-2">
        {chips}
      </View>
    )
  }
  return (
    <View role="radiogroup" className="-mx-4 -my-1">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {chips}
      </ScrollView>
    </View>
  )
}
