import { DESTINATION_TYPES, type DestinationType } from "@rules/destination"
import { useTranslation } from "react-i18next"
import { useWindowDimensions, View } from "react-native"
import { DestinationIcon } from "@/components/destination-icon"
import { Text } from "@/components/text"
import { Touchable } from "@/components/touchable"
import { useLanguage } from "@/providers/language-provider"

const FOUR_COLUMN_MIN_WIDTH = 350

type DestinationTypePickerProps = {
  value: DestinationType
  onChange: (type: DestinationType) => void
}

export function DestinationTypePicker({
  value,
  onChange,
}: DestinationTypePickerProps) {
  const { t } = useTranslation()
  const { language } = useLanguage()
  const { width, fontScale } = useWindowDimensions()
  // Only the English labels fit four to a row.
  const hasFourColumns =
    language === "en" && width / fontScale >= FOUR_COLUMN_MIN_WIDTH

  return (
    <View role="radiogroup" className="-m-1 flex-row flex-wrap">
      {DESTINATION_TYPES.map((type) => {
        const isSelected = type === value
        const label =
          type === "review"
            ? t("destination.reviewShort")
            : t(`destination.types.${type}`)
        return (
          <View
            key={type}
            className={`p-1 ${hasFourColumns ? "w-1/4" : "w-1/3"}`}
          >
            <Touchable
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => onChange(type)}
              className={`grow items-center gap-1 rounded-control border-2 pb-1.5 pt-2.5 ${
                isSelected
                  ? "border-accent bg-accent-tint"
                  : "border-divider bg-surface"
              }`}
            >
              <DestinationIcon type={type} size={36} />
              <Text variant="label" color="text" className="text-center">
                {label}
              </Text>
            </Touchable>
          </View>
        )
      })}
    </View>
  )
}
