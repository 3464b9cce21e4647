import { Image } from "expo-image"
import { StatusBar } from "expo-status-bar"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { useMediaSource } from "@/services/api/media"
import { Icon } from "./icon"
import { IconButton } from "./icon-button"
import { MediaImage } from "./media-image"
import { Overlay } from "./overlay"
import { Touchable } from "./touchable"

const MAX_ZOOM_SCALE = 3

type ImageViewerProps = { mediaKey: string; label: string; onClose: () => void }

function ImageViewer({ mediaKey, label, onClose }: ImageViewerProps) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const source = useMediaSource(mediaKey, "large")

  return (
    <View
      role="dialog"
      aria-label={label}
      className="flex-1 bg-black"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <StatusBar style="light" />
      <View className="p-2">
        <IconButton
          icon="close"
          variant="overlay"
          label={t("common.close")}
          onPress={onClose}
        />
      </View>
      <ScrollView
        maximumZoomScale={MAX_ZOOM_SCALE}
        contentContainerClassName="grow"
      >
        <Image
          accessible
          source={source}
          alt={label}
          contentFit="contain"
          style={{ flex: 1 }}
        />
      </ScrollView>
    </View>
  )
}

type EnlargeableImageProps = {
  mediaKey: string
  label: string
  /** Sets the preview's dimensions and corners. */
  className: string
}

/** A preview of an uploaded image, which fills the screen when pressed. */
export function EnlargeableImage({
  mediaKey,
  label,
  className,
}: EnlargeableImageProps) {
  const [isEnlarged, setIsEnlarged] = useState(false)
  const closeViewer = () => setIsEnlarged(false)

  return (
    <>
      <Touchable aria-label={label} onPress={() => setIsEnlarged(true)}>
        <MediaImage
          mediaKey={mediaKey}
          size="large"
          contentFit="contain"
          className={className}
        />
        <View className="absolute bottom-2 right-2 rounded-full bg-black/60 p-1.5">
          <Icon name="expand" size={16} color="on-inverse" />
        </View>
      </Touchable>
      {isEnlarged && (
        <Overlay onRequestClose={closeViewer}>
          <ImageViewer
            mediaKey={mediaKey}
            label={label}
            onClose={closeViewer}
          />
        </Overlay>
      )}
    </>
  )
}
