import type { IconName } from "./icon"
import { ListRow } from "./list-row"

type SwitchRowProps = {
  title: string
  subtitle?: string
  icon?: IconName
  value: boolean
  onValueChange: (value: boolean) => void
  isDisabled?: boolean
}

/** The whole row is the switch, so that it is easy to hit. */
export function SwitchRow({
  value,
  onValueChange,
  ...rowProps
}: SwitchRowProps) {
  return (
    <ListRow
      {...rowProps}
      accessibilityLabel={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      selection={{ role: "switch", isSelected: value }}
      onPress={() => onValueChange(!value)}
    />
  )
}
