import { View } from "react-native"
import { Text } from "./text"

const MAX_SHOWN_COUNT = 99

type CountBadgeProps = {
  count: number
  className: string
}

/** Decorative. The control under it includes `count` in its label. */
export function CountBadge({ count, className }: CountBadgeProps) {
  if (count === 0) return null

  return (
    <View
      aria-hidden
      className={`absolute min-w-[18px] items-center rounded-full bg-danger px-1 ${className}`}
    >
      <Text
        variant="caption"
        weight="bold"
        color="on-danger"
        allowFontScaling={false}
      >
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  )
}
