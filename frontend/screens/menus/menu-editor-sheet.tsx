import { MAX_MENU_PHOTO_COUNT, MAX_MENU_NAME_LENGTH } from "@rules/card-limits"
import { normalizeText } from "@rules/text"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { BottomSheet } from "@/components/bottom-sheet"
import { Button } from "@/components/button"
import { useConfirmedDiscard } from "@/components/discard-guard"
import { FieldError } from "@/components/field-error"
import { FormField } from "@/components/form-field"
import { PdfUploadField } from "@/components/pdf-upload-field"
import { PhotoUploadGrid } from "@/components/photo-upload-grid"
import { SegmentedControl } from "@/components/segmented-control"
import { useToast } from "@/components/toast"
import { unwrapRuleResult } from "@/lib/forms"
import { getErrorMessage } from "@/services/api/error-message"
import { useMenuSave, type Menu } from "@/services/api/menus"
import { MenuUsage } from "./menu-usage"
import { useMenuFiles } from "./use-menu-files"

const MENU_FORMATS = ["photos", "pdf"] as const

function normalizeMenuName(input: string) {
  return normalizeText(input, {
    maxLength: MAX_MENU_NAME_LENGTH,
    isRequired: true,
  })
}

type MenuEditorSheetProps = {
  /** Undefined creates a menu. */
  menu: Menu | undefined
  onSaved?: (menuId: string) => void
  onClose: () => void
}

export function MenuEditorSheet({
  menu,
  onSaved,
  onClose,
}: MenuEditorSheetProps) {
  const { t } = useTranslation()
  const menuSave = useMenuSave(menu)
  const toast = useToast()
  const { format, setFormat, uploads, isChanged } = useMenuFiles(menu)
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name: menu?.name ?? t("menus.defaultName") },
  })
  const { isDirty, isSubmitted } = formState

  function getFilesError(): string | null {
    if (!uploads.isSettled) return t("menus.uploadsUnsettled")
    return uploads.keys.length === 0 ? t("validation.invalid_menu_files") : null
  }

  const save = handleSubmit((values) => {
    if (getFilesError()) return
    const name = unwrapRuleResult(normalizeMenuName(values.name))
    menuSave.mutate(
      { name, mediaKeys: uploads.keys },
      {
        onSuccess: ({ id }) => {
          toast.showSuccess(t("menus.saved"))
          onSaved?.(id)
          onClose()
        },
      },
    )
  })

  const requestClose = useConfirmedDiscard(isDirty || isChanged, onClose)

  const errorMessage =
    (isSubmitted && getFilesError()) ||
    (menuSave.error && getErrorMessage(menuSave.error, t))

  return (
    <BottomSheet
      isVisible
      onClose={requestClose}
      title={menu ? t("menus.editTitle") : t("menus.upload")}
      footer={
        <>
          {errorMessage ? <FieldError message={errorMessage} /> : null}
          <Button
            label={t("menus.save")}
            onPress={save}
            isBusy={menuSave.isPending}
          />
        </>
      }
    >
      <SegmentedControl
        options={MENU_FORMATS.map((value) => ({
          value,
          label: t(`menus.formats.${value}`),
        }))}
        value={format}
        onChange={setFormat}
      />
      {format === "pdf" ? (
        <PdfUploadField uploads={uploads} label={t("menus.pdfLabel")} />
      ) : (
        <PhotoUploadGrid uploads={uploads} maxCount={MAX_MENU_PHOTO_COUNT} />
      )}
      <FormField
        control={control}
        name="name"
        rule={normalizeMenuName}
        label={t("menus.nameLabel")}
        characterLimit={MAX_MENU_NAME_LENGTH}
      />
      {menu && <MenuUsage menu={menu} onDeleted={onClose} />}
    </BottomSheet>
  )
}
