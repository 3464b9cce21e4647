import { isEndingNextDay, type WeeklyPeriod } from "@rules/time-windows"
import { useCallback, useState } from "react"
import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Icon } from "@/components/icon"
import { FieldError } from "@/components/field-error"
import { Text } from "@/components/text"
import { Touchable } from "@/components/touchable"
import { getValidationMessage } from "@/lib/forms"
import { useFormatters } from "@/lib/use-formatters"
import { useAdapters } from "@/providers/adapters-provider"

type TimeFieldName = "startMinute" | "endMinute"

// An overlap is reported on startMinute, whichever time causes it.
const END_MINUTE_RULES = { deps: "startMinute" } as const

type TimeButtonProps = {
  label: string
  time: string
  isOpen: boolean
  onPress: () => void
}

function TimeButton({ label, time, isOpen, onPress }: TimeButtonProps) {
  return (
    <View className="flex-1 gap-1.5">
      <Text variant="label" color="text-muted">
        {label}
      </Text>
      <Touchable
        aria-label={`${label}, ${time}`}
        aria-expanded={isOpen}
        onPress={onPress}
        className={`min-h-[50px] flex-row items-center gap-2 rounded-xl border px-3 ${
          isOpen ? "border-accent bg-accent-tint" : "border-input-border"
        }`}
      >
        <Icon name="time-outline" size={20} color="accent" />
        <Text variant="rowTitle" isTabular className="shrink">
          {time}
        </Text>
      </Touchable>
    </View>
  )
}

export function TimeRangeFields() {
  const { t } = useTranslation()
  const { formatClockTime } = useFormatters()
  const { TimePicker } = useAdapters().timePicker
  const [openName, setOpenName] = useState<TimeFieldName | null>(null)
  const closePicker = useCallback(() => setOpenName(null), [])

  const { field: start, fieldState } = useController<
    WeeklyPeriod,
    TimeFieldName
  >({
    name: "startMinute",
  })
  const { field: end } = useController<WeeklyPeriod, TimeFieldName>({
    name: "endMinute",
    rules: END_MINUTE_RULES,
  })
  const openField = [start, end].find(({ name }) => name === openName)
  const errorCode = fieldState.error?.message
  const period = { startMinute: start.value, endMinute: end.value }

  return (
    <View className="gap-2">
      <View className="flex-row gap-3">
        {[start, end].map(({ name, value }) => (
          <TimeButton
            key={name}
            label={
              name === "startMinute"
                ? t("timeWindows.from")
                : t("timeWindows.until")
            }
            time={formatClockTime(value)}
            isOpen={name === openName}
            onPress={() => setOpenName(name === openName ? null : name)}
          />
        ))}
      </View>
      {openField && (
        <TimePicker
          key={openField.name}
          minuteOfDay={openField.value}
          onChange={openField.onChange}
          onClose={closePicker}
        />
      )}
      {isEndingNextDay(period) && (
        <Text variant="secondary">
          {t("timeWindows.endsNextDay", { time: formatClockTime(end.value) })}
        </Text>
      )}
      {errorCode && <FieldError message={getValidationMessage(errorCode, t)} />}
    </View>
  )
}
