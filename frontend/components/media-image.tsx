import type { ImageSize } from "@rules/media"
import { Image, type ImageContentFit } from "expo-image"
import { StyleSheet, View } from "react-native"

import { useMediaSource } from "@/services/api/media"

import { Icon } from "./icon"

type MediaImageProps = {
  mediaKey: string
  size: ImageSize
  /** Sets the dimensions and corners. */
  className: string
  /** Omit it for a decorative image. */
  label?: string
  contentFit?: ImageContentFit
}

/** An uploaded image. A placeholder shows until it loads, and offline. */
export function MediaImage({
  mediaKey,
  size,
  className,
  label = "",
  contentFit = "cover",
}: MediaImageProps) {
  const source = useMediaSource(mediaKey, size)
  return (
    <View
      className={`items-center justify-center overflow-hidden bg-surface-muted ${className}`}
    >
      <Icon name="image-outline" color="text-muted" />
      <Image
        source={source}
        alt={label}
        accessible={label !== ""}
        contentFit={contentFit}
        recyclingKey={mediaKey}
        style={StyleSheet.absoluteFill}
      />
    </View>
  )
}
