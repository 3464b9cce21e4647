import type { ColorName } from "@rules/design-tokens"
import { Icon, type IconName } from "./icon"
import { Spinner } from "./spinner"
import { Text } from "./text"
import { Touchable } from "./touchable"

const VARIANTS = {
  primary: { className: "rounded-control bg-primary", color: "on-primary" },
  secondary: { className: "rounded-control bg-accent-tint", color: "accent" },
  inverse: {
    className: "rounded-full bg-action pl-3 pr-4",
    color: "on-action",
  },
  danger: { className: "rounded-control bg-danger", color: "on-danger" },
  dangerText: { className: "rounded-control", color: "danger" },
  text: { className: "rounded-control", color: "accent" },
} satisfies Record<string, { className: string; color: ColorName }>

const SIZES = {
  large: {
    className: "min-h-[50px] gap-2 px-4",
    iconSize: 20,
    textVariant: "rowTitle",
  },
  small: {
    className: "min-h-11 gap-1.5 px-2",
    iconSize: 17,
    textVariant: "body",
  },
} as const

/** A button that another component draws for its caller. */
export type Action = {
  label: string
  onPress: () => void
  icon?: IconName
  isBusy?: boolean
}

type ButtonProps = Action & {
  variant?: keyof typeof VARIANTS
  size?: keyof typeof SIZES
  isDisabled?: boolean
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string
  className?: string
}

export function Button({
  label,
  onPress,
  icon,
  variant = "primary",
  size = "large",
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  className = "",
}: ButtonProps) {
  const { color, className: variantClassName } = VARIANTS[variant]
  const { iconSize, textVariant, className: sizeClassName } = SIZES[size]

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      className={`max-w-full flex-row items-center justify-center py-2 ${variantClassName} ${sizeClassName} ${isDisabled ? "opacity-50" : ""} ${className}`}
    >
      {isBusy && <Spinner color={color} />}
      {!isBusy && icon && <Icon name={icon} size={iconSize} color={color} />}
      <Text
        variant={textVariant}
        weight="semibold"
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  )
}
