import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { WeeklyPeriod } from "@rules/time-windows"
import { FieldError } from "@/components/field-error"
import { Text } from "@/components/text"
import { Touchable } from "@/components/touchable"
import { getValidationMessage } from "@/lib/forms"
import { useFormatters } from "@/lib/use-formatters"
import { WEEKDAYS } from "./use-period-labels"

export function WeekdayPicker() {
  const { t } = useTranslation()
  const { formatWeekday } = useFormatters()
  const { field, fieldState } = useController<WeeklyPeriod, "weekdays">({
    name: "weekdays",
    rules: { deps: ["startMinute"] },
  })
  const errorCode = fieldState.error?.message

  return (
    <View className="gap-1.5">
      <Text variant="label" color="text-muted">
        {t("timeWindows.days")}
      </Text>
      <View className="flex-row flex-wrap gap-[3px]">
        {WEEKDAYS.map((weekday) => {
          const isSelected = field.value.includes(weekday)
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={formatWeekday(weekday, "long")}
              aria-checked={isSelected}
              onPress={() =>
                field.onChange(
                  isSelected
                    ? field.value.filter((day) => day !== weekday)
                    : [...field.value, weekday],
                )
              }
              className={`min-h-11 min-w-11 grow items-center justify-center rounded-xl border-2 px-0.5 ${
                isSelected ? "border-accent bg-accent-tint" : "border-divider"
              }`}
            >
              <Text
                variant="label"
                color={isSelected ? "accent" : "text-muted"}
              >
                {formatWeekday(weekday, "short")}
              </Text>
            </Touchable>
          )
        })}
      </View>
      {errorCode && <FieldError message={getValidationMessage(errorCode, t)} />}
    </View>
  )
}
