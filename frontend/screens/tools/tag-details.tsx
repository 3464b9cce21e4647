import type { Tone } from "@rules/design-tokens"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Badge } from "@/components/badge"
import { IconCircle } from "@/components/icon-circle"
import { ListGroup } from "@/components/list-group"
import { ListRow } from "@/components/list-row"
import { Notice } from "@/components/notice"
import { ProgressBar } from "@/components/progress-bar"
import { Surface } from "@/components/surface"
import { Text } from "@/components/text"
import { decodeRecords, getRecordByteLength } from "@/lib/ndef"
import { findCardCode } from "@/lib/tag-operations"
import { useCurrentUser } from "@/services/api/account"
import { useCards } from "@/services/api/cards"
import type { NfcTag, TagAccess } from "@/services/device/types/nfc"
import { TagRecordRow } from "./tag-record-row"

const ACCESS_TONES: Record<TagAccess, Tone> = {
  writable: "green",
  read_only: "amber",
  unformatted: "gray",
  unsupported: "gray",
}

export function TagDetails({ tag }: { tag: NfcTag }) {
  const { t } = useTranslation()
  const { publicBaseUrl } = useCurrentUser()
  const cardCode = findCardCode(tag.records, publicBaseUrl)
  const ownCard = useCards().data?.find(({ code }) => code === cardCode)
  const records = decodeRecords(tag.records)

  return (
    <>
      <Surface className="gap-4">
        <View className="flex-row items-center gap-3">
          <IconCircle icon="radio-outline" size={44} />
          <View className="flex-1">
            <Text variant="rowTitle">{t("tools.tag.title")}</Text>
            {tag.id ? (
              <Text variant="secondary" isTabular>
                {t("tools.tag.id", { id: tag.id })}
              </Text>
            ) : null}
          </View>
          <Badge
            label={t(`tools.tag.access.${tag.access}`)}
            tone={ACCESS_TONES[tag.access]}
          />
        </View>
        <TagUsage tag={tag} />
      </Surface>

      <ListGroup title={t("tools.tag.content")}>
        {records.length === 0 ? (
          <ListRow icon="document-outline" title={t("tools.tag.empty")} />
        ) : (
          records.map((record, index) => (
            <TagRecordRow key={index} record={record} />
          ))
        )}
      </ListGroup>
      {ownCard ? (
        <Notice
          tone="success"
          message={t("tools.tag.ownCard", { name: ownCard.name })}
        />
      ) : null}
    </>
  )
}

function TagUsage({ tag: { records, capacityBytes } }: { tag: NfcTag }) {
  const { t } = useTranslation()
  if (!capacityBytes) return null

  const used = records.reduce(
    (sum, record) => sum + getRecordByteLength(record),
    0,
  )
  return (
    <View className="gap-2">
      <ProgressBar
        value={used / capacityBytes}
        label={t("tools.tag.storage")}
      />
      <Text variant="secondary" isTabular>
        {t("tools.tag.usage", { used, capacity: capacityBytes })}
      </Text>
    </View>
  )
}
