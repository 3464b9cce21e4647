import { Image } from "expo-image"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import type { MediaUpload } from "@/services/api/media-uploads"

import { Icon } from "./icon"
import { MediaImage } from "./media-image"
import { ProgressBar } from "./progress-bar"
import { Text } from "./text"
import { Touchable } from "./touchable"

type PhotoUploadTileProps = {
  upload: MediaUpload
  /** Counts from 1. */
  number: number
  caption?: string
  onPress: () => void
  onRetry: () => void
  onRemove: () => void
}

export function PhotoUploadTile({
  upload: { file, state },
  number,
  caption,
  onPress,
  onRetry,
  onRemove,
}: PhotoUploadTileProps) {
  const { t } = useTranslation()
  const hasFailed = state.status === "failed"

  return (
    <View className="aspect-square overflow-hidden rounded-control bg-surface-muted">
      <Touchable
        aria-label={t(hasFailed ? "media.retryPhoto" : "media.photo", {
          number,
        })}
        onPress={hasFailed ? onRetry : onPress}
        className="flex-1"
      >
        {file && (
          <Image source={file.uri} alt="" style={StyleSheet.absoluteFill} />
        )}
        {!file && state.status === "uploaded" && (
          <MediaImage mediaKey={state.key} size="small" className="flex-1" />
        )}
        {hasFailed && (
          <View className="flex-1 items-center justify-center bg-black/60 px-1 pt-4">
            <Icon name="refresh" color="on-inverse" />
            <Text variant="label" color="on-inverse" className="text-center">
              {t("common.retry")}
            </Text>
          </View>
        )}
        {caption && state.status === "uploaded" && (
          <View className="absolute inset-x-0 bottom-0 bg-black/60 px-1 py-0.5">
            <Text
              variant="caption"
              weight="semibold"
              color="on-inverse"
              numberOfLines={2}
              className="text-center"
            >
              {caption}
            </Text>
          </View>
        )}
      </Touchable>
      {state.status === "uploading" && (
        <View className="absolute inset-0 justify-end bg-black/40 p-3">
          <ProgressBar value={state.progress} label={t("media.uploading")} />
        </View>
      )}
      <Touchable
        aria-label={t("media.removePhoto", { number })}
        onPress={onRemove}
        className="absolute right-0 top-0 h-11 w-11 items-end p-1.5"
      >
        <View className="h-6 w-6 items-center justify-center rounded-full bg-black/60">
          <Icon name="close" size={16} color="on-inverse" />
        </View>
      </Touchable>
    </View>
  )
}
