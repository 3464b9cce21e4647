import { useTranslation } from "react-i18next"

import type { MenuAction } from "@/components/action-menu"
import { useConfirm } from "@/components/confirm"
import { useToast } from "@/components/toast"
import { useAdapters } from "@/providers/adapters-provider"
import type {
  LocalPhoto,
  PickPhotosOptions,
} from "@/services/device/types/files"

/** The camera and the gallery, as sources of a visiting card's photo. */
export function useCardPhotoActions(onPicked: (photo: LocalPhoto) => void) {
  const { t } = useTranslation()
  const confirm = useConfirm()
  const toast = useToast()
  const { links, photoPicker } = useAdapters()

  async function offerSettings() {
    const shouldOpenSettings = await confirm({
      title: t("contacts.cameraDenied.title"),
      message: t("contacts.cameraDenied.message"),
      confirmLabel: t("common.openSettings"),
    })
    if (shouldOpenSettings) await links.openAppSettings()
  }

  async function pickCardPhoto(source: PickPhotosOptions["source"]) {
    const result = await photoPicker.pickPhotos({ source })
    if (result.status === "permission_denied") await offerSettings()
    if (result.status === "failed") {
      toast.showError(t("media.photoPickerFailed"))
    }

    const photo = result.status === "picked" && result.photos[0]
    if (photo) onPicked(photo)
  }

  return {
    takePhoto: {
      label: t("contacts.add.takePhoto"),
      description: t("contacts.add.takePhotoHint"),
      icon: "camera-outline",
      onPress: () => pickCardPhoto("camera"),
    },
    choosePhoto: {
      label: t("contacts.add.choosePhoto"),
      icon: "images-outline",
      onPress: () => pickCardPhoto("gallery"),
    },
  } satisfies Record<string, MenuAction>
}
