import type { ColorName } from "@rules/design-tokens"
import { View } from "react-native"
import type { Action } from "./button"
import { Icon, type IconName } from "./icon"
import { Text } from "./text"
import { Touchable } from "./touchable"

const NOTICE_TONES = {
  info: {
    className: "bg-accent-tint",
    color: "accent",
    icon: "information-circle",
  },
  success: {
    className: "bg-success-tint",
    color: "success",
    icon: "checkmark-circle",
  },
  warning: { className: "bg-warning-tint", color: "accent", icon: "warning" },
  danger: {
    className: "bg-danger-tint",
    color: "danger",
    icon: "alert-circle",
  },
} satisfies Record<
  string,
  { className: string; color: ColorName; icon: IconName }
>

type NoticeProps = {
  message: string
  title?: string
  tone?: keyof typeof NOTICE_TONES
  icon?: IconName
  action?: Pick<Action, "label" | "onPress">
}

export function Notice({
  message,
  title,
  tone = "info",
  icon,
  action,
}: NoticeProps) {
  const { className, color, icon: defaultIcon } = NOTICE_TONES[tone]

  return (
    <View
      role={tone === "danger" ? "alert" : undefined}
      aria-live="polite"
      className={`flex-row gap-2.5 rounded-control p-3.5 ${className}`}
    >
      <Icon name={icon ?? defaultIcon} size={20} color={color} />
      <View className="flex-1 gap-0.5">
        {title && <Text weight="semibold">{title}</Text>}
        <Text variant="secondary" color="text">
          {message}
        </Text>
        {action && (
          <Touchable
            onPress={() => action.onPress()}
            className="-mb-3 -mt-1 min-h-11 justify-center self-start"
          >
            <Text
              weight="semibold"
              color={tone === "danger" ? "danger" : "accent"}
            >
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  )
}
