import { Icon } from "./icon"

const ICONS = {
  checkbox: { selected: "checkbox", unselected: "square-outline" },
  radio: { selected: "checkmark-circle", unselected: "ellipse-outline" },
} as const

export type Selection = {
  role: keyof typeof ICONS
  isSelected: boolean
}

export function SelectionMark({ role, isSelected }: Selection) {
  return isSelected ? (
    <Icon name={ICONS[role].selected} size={24} color="accent" />
  ) : (
    <Icon name={ICONS[role].unselected} size={24} color="input-border" />
  )
}
