import { Children, type PropsWithChildren } from "react"
import { View } from "react-native"

/** Spreads buttons across a row, and wraps them when their labels are long. */
export function ButtonRow({ children }: PropsWithChildren) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.map(
        children,
        (child) =>
          child && <View className="min-w-[28%] max-w-full grow">{child}</View>,
      )}
    </View>
  )
}
