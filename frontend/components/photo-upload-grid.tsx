import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { useAdapters } from "@/providers/adapters-provider"
import { getErrorMessage } from "@/services/api/error-message"
import type { MediaUploads } from "@/services/api/media-uploads"
import type {
  PickPhotosOptions,
  PickPhotosResult,
} from "@/services/device/types/files"

import { ActionMenu, type MenuAction } from "./action-menu"
import { Icon } from "./icon"
import { Notice } from "./notice"
import { PhotoUploadTile } from "./photo-upload-tile"
import { Spinner } from "./spinner"
import { Text } from "./text"
import { Touchable } from "./touchable"

type PhotoUploadGridProps = {
  uploads: MediaUploads
  maxCount: number
  /** Names the role of the first photos, by index. */
  captions?: string[]
}

export function PhotoUploadGrid({
  uploads,
  maxCount,
  captions = [],
}: PhotoUploadGridProps) {
  const { t } = useTranslation()
  const { links, photoPicker } = useAdapters()
  const [isSourceMenuVisible, setIsSourceMenuVisible] = useState(false)
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null)
  const [pickerStatus, setPickerStatus] = useState<
    PickPhotosResult["status"] | "picking"
  >()
  const { items } = uploads
  const isPicking = pickerStatus === "picking"
  const failure = items
    .map(({ state }) => state)
    .find((state) => state.status === "failed")

  async function pickPhotos(source: PickPhotosOptions["source"]) {
    const remainingCount = maxCount - items.length
    setPickerStatus("picking")
    const result = await photoPicker.pickPhotos({
      source,
      maxCount: remainingCount,
    })
    setPickerStatus(result.status)
    // Some Android pickers ignore the selection limit.
    if (result.status === "picked")
      uploads.add(result.photos.slice(0, remainingCount))
  }

  function listPhotoActions(index: number): MenuAction[] {
    const upload = items[index]
    if (!upload) return []
    const moves = [
      {
        label: t("media.moveFirst"),
        icon: "star-outline",
        toIndex: 0,
        isShown: index > 1,
      },
      {
        label: t("media.moveEarlier"),
        icon: "arrow-back",
        toIndex: index - 1,
        isShown: index > 0,
      },
      {
        label: t("media.moveLater"),
        icon: "arrow-forward",
        toIndex: index + 1,
        isShown: index < items.length - 1,
      },
    ] as const
    return [
      ...moves
        .filter(({ isShown }) => isShown)
        .map(({ label, icon, toIndex }) => ({
          label,
          icon,
          onPress: () => uploads.move(index, toIndex),
        })),
      {
        label: t("common.remove"),
        icon: "trash-outline",
        isDestructive: true,
        onPress: () => uploads.remove(upload),
      },
    ]
  }

  return (
    <View className="gap-3">
      <View className="-m-1 flex-row flex-wrap">
        {items.map((upload, index) => (
          <View key={upload.id} className="w-1/3 p-1">
            <PhotoUploadTile
              upload={upload}
              number={index + 1}
              caption={captions[index]}
              onPress={() => setSelectedIndex(index)}
              onRetry={() => uploads.retry(upload)}
              onRemove={() => uploads.remove(upload)}
            />
          </View>
        ))}
        {items.length < maxCount && (
          <View className={`p-1 ${items.length === 0 ? "w-full" : "w-1/3"}`}>
            <Touchable
              aria-label={t("media.addPhoto")}
              aria-busy={isPicking}
              disabled={isPicking}
              onPress={() => setIsSourceMenuVisible(true)}
              className={`items-center justify-center gap-1 rounded-control border border-dashed border-accent bg-accent-tint p-1 ${items.length === 0 ? "min-h-24" : "aspect-square"}`}
            >
              {isPicking ? (
                <Spinner />
              ) : (
                <Icon name="camera-outline" size={26} color="accent" />
              )}
              <Text variant="label" color="accent" className="text-center">
                {t("media.addPhoto")}
              </Text>
            </Touchable>
          </View>
        )}
      </View>

      {failure && (
        <Notice
          tone="danger"
          title={t("media.photoUploadFailed")}
          message={getErrorMessage(failure.error, t)}
        />
      )}
      {pickerStatus === "failed" && (
        <Notice tone="danger" message={t("media.photoPickerFailed")} />
      )}
      {pickerStatus === "permission_denied" && (
        <Notice
          tone="warning"
          message={t("media.cameraDenied")}
          action={{
            label: t("common.openSettings"),
            onPress: links.openAppSettings,
          }}
        />
      )}

      <ActionMenu
        isVisible={isSourceMenuVisible}
        onClose={() => setIsSourceMenuVisible(false)}
        title={t("media.addPhoto")}
        actions={[
          {
            label: t("media.chooseFromGallery"),
            icon: "images-outline",
            onPress: () => pickPhotos("gallery"),
          },
          {
            label: t("media.takePhoto"),
            icon: "camera-outline",
            onPress: () => pickPhotos("camera"),
          },
        ]}
      />
      <ActionMenu
        isVisible={selectedIndex !== null}
        onClose={() => setSelectedIndex(null)}
        title={t("media.photo", { number: (selectedIndex ?? 0) + 1 })}
        actions={listPhotoActions(selectedIndex ?? 0)}
      />
    </View>
  )
}
