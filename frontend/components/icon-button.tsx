import type { ColorName } from "@rules/design-tokens"
import { CountBadge } from "./count-badge"
import { Icon, type IconName } from "./icon"
import { Spinner } from "./spinner"
import { Touchable } from "./touchable"

const VARIANTS = {
  plain: { className: "", color: "text" },
  surface: { className: "bg-surface", color: "accent" },
  inverse: { className: "bg-action", color: "on-action" },
  primary: { className: "bg-primary", color: "on-primary" },
  tint: { className: "bg-accent-tint", color: "accent" },
  overlay: { className: "bg-black/60", color: "on-inverse" },
} satisfies Record<string, { className: string; color: ColorName }>

type IconButtonProps = {
  icon: IconName
  label: string
  onPress: () => void
  variant?: keyof typeof VARIANTS
  badgeCount?: number
  isBusy?: boolean
  isDisabled?: boolean
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  badgeCount = 0,
  isBusy = false,
  isDisabled = false,
}: IconButtonProps) {
  const { className, color } = VARIANTS[variant]

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full ${className} ${isDisabled ? "opacity-40" : ""}`}
    >
      {isBusy ? (
        <Spinner color={color} />
      ) : (
        <Icon name={icon} size={23} color={color} />
      )}
      <CountBadge count={badgeCount} className="-right-0.5 -top-0.5" />
    </Touchable>
  )
}
