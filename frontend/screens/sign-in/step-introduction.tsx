import { useWindowDimensions, View } from "react-native"

import type { IconName } from "@/components/icon"
import { IconCircle } from "@/components/icon-circle"
import { Text } from "@/components/text"

// On a shorter screen the icon would push the field under the keyboard.
const MIN_WINDOW_HEIGHT_FOR_ICON = 760

type StepIntroductionProps = { icon: IconName; title: string; message: string }

export function StepIntroduction({
  icon,
  title,
  message,
}: StepIntroductionProps) {
  const hasIcon = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_ICON

  return (
    <View className="gap-2 pb-2 pt-2">
      {hasIcon && <IconCircle icon={icon} size={56} />}
      <Text variant="heading" role="heading" className="pt-1">
        {title}
      </Text>
      <Text color="text-muted">{message}</Text>
    </View>
  )
}
