import type { ReactNode } from "react"
import { View } from "react-native"
import { Icon, type IconName } from "./icon"
import { IconCircle } from "./icon-circle"
import { SelectionMark, type Selection } from "./selection-mark"
import { Spinner } from "./spinner"
import { Text } from "./text"
import { Touchable } from "./touchable"

const ROW_CLASS_NAME = "min-h-[60px] flex-row items-center gap-3 px-4 py-3"

type ListRowProps = {
  title: string
  subtitle?: string
  /** Drawn in a tinted circle. Use `leading` for anything else. */
  icon?: IconName
  leading?: ReactNode
  /** Sits beside the title, such as a badge. */
  titleAccessory?: ReactNode
  value?: string
  trailing?: ReactNode
  selection?: Selection
  onPress?: () => void
  onLongPress?: () => void
  /** Defaults to true for a pressable row that ends in nothing else. */
  hasChevron?: boolean
  isDestructive?: boolean
  isDisabled?: boolean
  isBusy?: boolean
  accessibilityLabel?: string
  accessibilityHint?: string
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  titleAccessory,
  value,
  trailing,
  selection,
  onPress,
  onLongPress,
  isDestructive = false,
  hasChevron = Boolean(onPress) && !trailing && !selection && !isDestructive,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel,
  accessibilityHint,
}: ListRowProps) {
  const content = (
    <>
      {icon ? (
        <IconCircle icon={icon} isDestructive={isDestructive} />
      ) : (
        leading
      )}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
          <Text
            variant="rowTitle"
            weight={leading ? "semibold" : "medium"}
            color={isDestructive ? "danger" : "text"}
            className="max-w-full"
          >
            {title}
          </Text>
          {titleAccessory}
        </View>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </View>
      {value ? (
        <Text variant="secondary" isTabular className="max-w-[40%] text-right">
          {value}
        </Text>
      ) : null}
      {trailing}
      {selection && <SelectionMark {...selection} />}
      {isBusy && <Spinner />}
      {hasChevron && !isBusy && (
        <Icon name="chevron-forward" size={18} color="text-muted" />
      )}
    </>
  )

  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>

  return (
    <Touchable
      role={selection?.role}
      aria-label={accessibilityLabel}
      accessibilityHint={accessibilityHint}
      aria-checked={selection?.isSelected}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      className={`${ROW_CLASS_NAME} ${isDisabled ? "opacity-50" : ""}`}
    >
      {content}
    </Touchable>
  )
}
