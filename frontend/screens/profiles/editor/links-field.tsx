import { MAX_PROFILE_LINK_COUNT } from "@rules/profile-limits"
import { useState } from "react"
import { useFieldArray, type Control } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { ActionMenu, type MenuAction } from "@/components/action-menu"
import { Icon } from "@/components/icon"
import { ListGroup } from "@/components/list-group"
import { ListRow } from "@/components/list-row"

import { getLinkIcon } from "../profile-display"
import { EditorSection } from "./editor-section"
import { LinkSheet } from "./link-sheet"
import type { ProfileFormValues } from "./profile-form"

/** The index after the last link stands for a new one. */
type Selection = { overlay: "menu" | "sheet"; index: number }

export function LinksField({
  control,
}: {
  control: Control<ProfileFormValues>
}) {
  const { t } = useTranslation()
  const {
    fields: links,
    append,
    move,
    remove,
    update,
  } = useFieldArray({ control, name: "links" })
  const [selection, setSelection] = useState<Selection | null>(null)
  const selectedLink = selection ? links[selection.index] : undefined
  const clearSelection = () => setSelection(null)
  const isFull = links.length >= MAX_PROFILE_LINK_COUNT

  function listActions(index: number): MenuAction[] {
    const actions: (MenuAction | false)[] = [
      {
        label: t("common.edit"),
        icon: "pencil-outline",
        onPress: () => setSelection({ overlay: "sheet", index }),
      },
      index > 0 && {
        label: t("profiles.links.moveUp"),
        icon: "arrow-up",
        onPress: () => move(index, index - 1),
      },
      index < links.length - 1 && {
        label: t("profiles.links.moveDown"),
        icon: "arrow-down",
        onPress: () => move(index, index + 1),
      },
      {
        label: t("common.remove"),
        icon: "trash-outline",
        isDestructive: true,
        onPress: () => remove(index),
      },
    ]
    return actions.filter((action) => action !== false)
  }

  return (
    <EditorSection title={t("profiles.links.title")}>
      <ListGroup
        footnote={isFull ? t("profiles.links.limitReached") : undefined}
      >
        {links.map(({ id, label, url }, index) => (
          <ListRow
            key={id}
            icon={getLinkIcon(url)}
            title={label}
            subtitle={new URL(url).hostname}
            trailing={<Icon name="ellipsis-horizontal" color="text-muted" />}
            accessibilityLabel={t("profiles.links.moreActions", { label })}
            onPress={() => setSelection({ overlay: "menu", index })}
          />
        ))}
        {!isFull && (
          <ListRow
            icon="add"
            title={t("profiles.links.add")}
            subtitle={links.length === 0 ? t("profiles.links.hint") : undefined}
            onPress={() =>
              setSelection({ overlay: "sheet", index: links.length })
            }
          />
        )}
      </ListGroup>

      {selection?.overlay === "menu" && selectedLink && (
        <ActionMenu
          isVisible
          onClose={clearSelection}
          title={selectedLink.label}
          actions={listActions(selection.index)}
        />
      )}
      {selection?.overlay === "sheet" && (
        <LinkSheet
          link={selectedLink}
          onClose={clearSelection}
          onSave={(link) =>
            selectedLink ? update(selection.index, link) : append(link)
          }
        />
      )}
    </EditorSection>
  )
}
