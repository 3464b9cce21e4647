import type { TFunction } from "i18next"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import type { Schemas } from "@/services/api/client"
import { translateErrorCode } from "@/services/api/error-message"
import type { RejectedEdit } from "@/services/sync/edit"

import { Text } from "./text"

const TYPED_FIELDS = [
  "name",
  "destValue",
  "payeeName",
  "title",
  "businessName",
  "company",
  "about",
  "slug",
  "phone",
  "whatsapp",
  "email",
  "address",
  "openingHours",
  "notes",
] as const

const PICKED_FIELDS = [
  "destType",
  "timeWindows",
  "photoKeys",
  "cardPhotoKey",
  "brochureKey",
  "links",
] as const

/** One line a field. Typed values are included, so the owner can copy them. */
function describeChanges(changes: object, t: TFunction): string[] {
  const values: Record<string, unknown> = { ...changes }
  const stateLines = [
    values.state === "paused" && t("rejectedEdits.actions.pause"),
    values.state === "active" && t("rejectedEdits.actions.resume"),
    values.published === true && t("rejectedEdits.actions.publish"),
    values.published === false && t("rejectedEdits.actions.unpublish"),
  ].filter((line) => line !== false)
  const pickedLines = PICKED_FIELDS.filter((field) => field in values).map(
    (field) => t(`rejectedEdits.fields.${field}`),
  )
  const typedLines = TYPED_FIELDS.filter((field) => values[field]).map(
    (field) => `${t(`rejectedEdits.fields.${field}`)}: ${values[field]}`,
  )
  const links = (values.links ?? []) as Schemas["Profile"]["links"]
  const linkLines = links.map(({ label, url }) => `${label}: ${url}`)
  return [...stateLines, ...typedLines, ...pickedLines, ...linkLines]
}

export function RejectedEditSummary({ edit }: { edit: RejectedEdit }) {
  const { t } = useTranslation()
  const changeLines = describeChanges(edit.changes, t)

  return (
    <View className="gap-1 rounded-card border border-divider p-4">
      <Text variant="rowTitle">
        {t(`rejectedEdits.operations.${edit.operation}`, {
          name: edit.target.name,
        })}
      </Text>
      <Text color="text-muted">{translateErrorCode(edit.error, t)}</Text>
      {changeLines.length > 0 && (
        <View className="mt-2 gap-1 rounded-control bg-background p-3">
          <Text variant="label" color="text-muted">
            {t("rejectedEdits.yourChange")}
          </Text>
          <Text selectable>{changeLines.join("\n")}</Text>
        </View>
      )}
    </View>
  )
}
