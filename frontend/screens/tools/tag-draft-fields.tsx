import { formatCardCode } from "@rules/card-code"
import { normalizeHttpsUrl } from "@rules/https-url"
import { useController, type Control } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { FormField } from "@/components/form-field"
import { ListGroup } from "@/components/list-group"
import { ListRow } from "@/components/list-row"
import { SegmentedControl } from "@/components/segmented-control"
import { useCards } from "@/services/api/cards"
import { normalizeTagText, type TagDraft } from "./tag-draft"

export function TagDraftFields({ control }: { control: Control<TagDraft> }) {
  const { t } = useTranslation()
  const { field: kind } = useController({ control, name: "kind" })
  const { field: cardCode } = useController({ control, name: "cardCode" })
  const nfcCards =
    useCards().data?.filter((card) => card.kind === "nfc_card") ?? []
  const kinds: TagDraft["kind"][] =
    nfcCards.length > 0 ? ["link", "text", "card"] : ["link", "text"]

  return (
    <>
      <SegmentedControl
        options={kinds.map((value) => ({
          value,
          label: t(`tools.write.kinds.${value}`),
        }))}
        value={kind.value}
        onChange={kind.onChange}
      />
      {kind.value === "link" ? (
        <FormField
          control={control}
          name="link"
          label={t("tools.write.linkLabel")}
          placeholder={t("tools.write.linkPlaceholder")}
          rule={normalizeHttpsUrl}
          keyboardType="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      ) : null}
      {kind.value === "text" ? (
        <FormField
          control={control}
          name="text"
          label={t("tools.write.textLabel")}
          rule={normalizeTagText}
          multiline
        />
      ) : null}
      {kind.value === "card" ? (
        <ListGroup
          title={t("tools.write.cardTitle")}
          footnote={t("tools.write.cardFootnote")}
        >
          {nfcCards.map(({ code, name }) => (
            <ListRow
              key={code}
              icon="card-outline"
              title={name}
              subtitle={formatCardCode(code)}
              selection={{ role: "radio", isSelected: code === cardCode.value }}
              onPress={() => cardCode.onChange(code)}
            />
          ))}
        </ListGroup>
      ) : null}
    </>
  )
}
