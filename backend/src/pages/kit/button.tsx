import type { ComponentProps } from "react"

import { Icon, type IconName } from "./icon.tsx"

type ButtonAppearance = { variant?: "primary" | "secondary"; icon?: IconName }

export function ButtonLink({
  variant = "primary",
  icon,
  children,
  ...anchorProps
}: ButtonAppearance & Omit<ComponentProps<"a">, "className">) {
  return (
    <a className={`button ${variant}`} {...anchorProps}>
      {icon && <Icon name={icon} />}
      <span>{children}</span>
    </a>
  )
}

export function Button({
  variant = "primary",
  icon,
  children,
  ...buttonProps
}: ButtonAppearance & Omit<ComponentProps<"button">, "className">) {
  return (
    <button className={`button ${variant}`} {...buttonProps}>
      {icon && <Icon name={icon} />}
      <span>{children}</span>
    </button>
  )
}
