import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { ProgressBar } from "@/components/progress-bar"
import { Surface } from "@/components/surface"
import { Text } from "@/components/text"

const LARGEST_MODEL = { model: "NTAG216", capacity: 868 }
const COMMON_MODELS = [
  { model: "NTAG213", capacity: 137 },
  { model: "NTAG215", capacity: 492 },
  LARGEST_MODEL,
]

/** A guide while typing. The tag's real capacity is checked before writing. */
export function TagSizeMeter({ byteLength }: { byteLength: number }) {
  const { t } = useTranslation()
  const smallestFit = COMMON_MODELS.find(
    ({ capacity }) => byteLength <= capacity,
  )
  const shownModel = smallestFit ?? LARGEST_MODEL

  return (
    <Surface className="gap-2">
      <View className="flex-row items-center justify-between gap-3">
        <Text className="shrink">{t("tools.write.size")}</Text>
        <Text variant="rowTitle" isTabular>
          {t("tools.tag.bytes", { count: byteLength })}
        </Text>
      </View>
      <ProgressBar
        value={Math.min(byteLength / shownModel.capacity, 1)}
        label={t("tools.write.size")}
      />
      <Text variant="secondary" color={smallestFit ? "text-muted" : "danger"}>
        {t(
          smallestFit ? "tools.write.fits" : "tools.write.fitsNone",
          shownModel,
        )}
      </Text>
    </Surface>
  )
}
