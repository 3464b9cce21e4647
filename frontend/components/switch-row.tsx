import { Switch } from "react-native"
import { useThemeColors } from "@/theme/use-theme-colors"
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

export function SwitchRow({
  value,
  onValueChange,
  isDisabled,
  ...rowProps
}: SwitchRowProps) {
  const colors = useThemeColors()

  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onValueChange}
          disabled={isDisabled}
          hitSlop={12}
          thumbColor={colors["on-inverse"]}
          trackColor={{ false: colors["input-border"], true: colors.chart }}
          ios_backgroundColor={colors["input-border"]}
        />
      }
    />
  )
}
