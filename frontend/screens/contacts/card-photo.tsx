import { Image } from "expo-image"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { EnlargeableImage } from "@/components/enlargeable-image"
import type { LocalPhoto } from "@/services/device/types/files"

/** A photo on this phone that has not been uploaded. */
export function LocalCardPhoto({ photo }: { photo: LocalPhoto }) {
  const { t } = useTranslation()
  return (
    <View
      className="h-44 max-w-full self-center overflow-hidden rounded-card border border-divider bg-surface-muted"
      style={{ aspectRatio: photo.width / photo.height }}
    >
      <Image
        source={{ uri: photo.uri }}
        alt={t("contacts.card.photo")}
        accessible
        contentFit="contain"
        style={StyleSheet.absoluteFill}
      />
    </View>
  )
}

export function SavedCardPhoto({ mediaKey }: { mediaKey: string }) {
  const { t } = useTranslation()
  return (
    <EnlargeableImage
      mediaKey={mediaKey}
      label={t("contacts.card.photo")}
      className="h-48 rounded-control"
    />
  )
}
