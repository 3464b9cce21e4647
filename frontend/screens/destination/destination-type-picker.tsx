import { DESTINATION_TYPES, type DestinationType } from "@rules/destination"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { DestinationIcon } from "@/components/destination-icon"
import { Text } from "@/components/text"
import { Touchable } from "@/components/touchable"
import { useHasShortLabels } from "../cards/use-has-short-labels"

type DestinationTypePickerProps = {
  value: DestinationType
  onChange: (type: DestinationType) => void
}

export function DestinationTypePicker({
  value,
  onChange,
}: DestinationTypePickerProps) {
  const { t } = useTranslation()
  const hasShortLabels = useHasShortLabels()

  return (
    <View
      role="radiogroup"
      aria-label={t("cardDetail.opens")}
      className="-m-1 flex-row flex-wrap"
    >
      {DESTINATION_TYPES.map((type) => {
        const isSelected = type === value
        const label =
          type === "review"
            ? t("destination.reviewShort")
            : t(`destination.types.${type}`)
        return (
          <View key={type} className="min-w-[25%] p-1">
            <Touchable
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => onChange(type)}
              className={`grow items-center gap-1 rounded-control border-2 px-0.5 pb-1.5 pt-2.5 ${
                isSelected
                  ? "border-accent bg-accent-tint"
                  : "border-divider bg-surface"
              }`}
            >
              <DestinationIcon type={type} size={36} />
              <Text
                variant={hasShortLabels ? "label" : "caption"}
                weight="semibold"
                color="text"
                className="text-center"
              >
                {label}
              </Text>
            </Touchable>
          </View>
        )
      })}
    </View>
  )
}
