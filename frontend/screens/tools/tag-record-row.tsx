import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { IconButton } from "@/components/icon-button"
import { IconCircle } from "@/components/icon-circle"
import { Text } from "@/components/text"
import type { DecodedRecord } from "@/lib/ndef"
import { useCopyText } from "@/components/use-copy-text"

const RECORD_ICONS = {
  uri: "link-outline",
  text: "text-outline",
  data: "cube-outline",
} as const

/** Shows the whole value, unlike a `ListRow`, because the owner checks it. */
export function TagRecordRow({ record }: { record: DecodedRecord }) {
  const { t } = useTranslation()
  const copyText = useCopyText()

  return (
    <View className="flex-row items-center gap-3 px-4 py-3">
      <IconCircle icon={RECORD_ICONS[record.kind]} />
      <View className="flex-1">
        <Text variant="secondary">{t(`tools.tag.records.${record.kind}`)}</Text>
        <TagRecordValue record={record} />
      </View>
      {record.kind === "data" ? null : (
        <IconButton
          icon="copy-outline"
          label={t("tools.tag.copyRecord", { text: record.text })}
          onPress={() => void copyText(record.text)}
        />
      )}
    </View>
  )
}

export function TagRecordValue({ record }: { record: DecodedRecord }) {
  const { t } = useTranslation()
  const value =
    record.kind === "data"
      ? [record.type, t("tools.tag.bytes", { count: record.byteLength })]
          .filter(Boolean)
          .join(" · ")
      : record.text

  return <Text weight="semibold">{value}</Text>
}
