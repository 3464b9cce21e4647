import { MAX_MENU_PHOTO_COUNT } from "@rules/card-limits"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { IconButton } from "@/components/icon-button"
import { ListRow } from "@/components/list-row"
import { FieldError } from "@/components/field-error"
import { QueryState } from "@/components/query-state"
import { ListSkeleton } from "@/components/skeleton"
import { useMenus } from "@/services/api/menus"
import { MenuEditorSheet } from "../menus/menu-editor-sheet"
import { ChoiceList } from "./choice-list"
import { useRecordChoice } from "./use-record-choice"

export function MenuPicker() {
  const { t } = useTranslation()
  const menusQuery = useMenus()
  const { selectedId, selectId, errorMessage } = useRecordChoice(
    "menuId",
    menusQuery.data,
  )
  const [editor, setEditor] = useState<{ menuId?: string } | null>(null)

  return (
    <View className="gap-2">
      <QueryState query={menusQuery} skeleton={<ListSkeleton rowCount={1} />}>
        {(menus) => (
          <ChoiceList>
            {menus.map(({ id, name, format, mediaKeys }) => (
              <View key={id} className="flex-row items-center pr-2">
                <View className="flex-1">
                  <ListRow
                    title={name}
                    subtitle={
                      format === "pdf"
                        ? t("menus.formats.pdf")
                        : t("menus.photoCount", { count: mediaKeys.length })
                    }
                    icon={
                      format === "pdf"
                        ? "document-text-outline"
                        : "images-outline"
                    }
                    selection={{ role: "radio", isSelected: id === selectedId }}
                    onPress={() => selectId(id)}
                  />
                </View>
                <IconButton
                  icon="pencil"
                  label={t("menus.edit", { name })}
                  onPress={() => setEditor({ menuId: id })}
                />
              </View>
            ))}
            <ListRow
              title={t("menus.upload")}
              subtitle={t("menus.uploadHint", { limit: MAX_MENU_PHOTO_COUNT })}
              icon="cloud-upload-outline"
              onPress={() => setEditor({})}
            />
          </ChoiceList>
        )}
      </QueryState>
      {errorMessage && <FieldError message={errorMessage} />}
      {editor && (
        <MenuEditorSheet
          menu={menusQuery.data?.find(({ id }) => id === editor.menuId)}
          onSaved={selectId}
          onClose={() => setEditor(null)}
        />
      )}
    </View>
  )
}
