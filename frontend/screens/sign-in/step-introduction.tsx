import { View } from "react-native"

import type { IconName } from "@/components/icon"
import { IconCircle } from "@/components/icon-circle"
import { Text } from "@/components/text"

type StepIntroductionProps = { icon: IconName; title: string; message: string }

export function StepIntroduction({
  icon,
  title,
  message,
}: StepIntroductionProps) {
  return (
    <View className="gap-2 pb-2 pt-2">
      <IconCircle icon={icon} size={56} />
      <Text variant="heading" role="heading" className="pt-1">
        {title}
      </Text>
      <Text color="text-muted">{message}</Text>
    </View>
  )
}
