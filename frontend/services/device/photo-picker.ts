import { File } from "expo-file-system"
import { ImageManipulator, SaveFormat } from "expo-image-manipulator"
import * as ImagePicker from "expo-image-picker"
import type {
  LocalPhoto,
  PhotoPickerAdapter,
  PickPhotosOptions,
  PickPhotosResult,
} from "./types/files"

/** Large enough for a zoomed menu page and for text recognition. */
const MAX_EDGE_PIXELS = 2400
const ENCODING_QUALITY = 0.85
/** Android's JPEG encoder turns transparency, as in a logo, black. */
const MIME_TYPES_WITH_ALPHA = ["image/png", "image/webp"]

export function createPhotoPickerAdapter(): PhotoPickerAdapter {
  return {
    pickPhotos: (options) =>
      pickPhotos(options).catch(() => ({ status: "failed" })),
  }
}

async function pickPhotos({
  source,
  maxCount = 1,
}: PickPhotosOptions): Promise<PickPhotosResult> {
  // The system's gallery picker needs no permission.
  if (source === "camera") {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync()
    if (!granted) return { status: "permission_denied" }
  }

  const result =
    source === "camera"
      ? await ImagePicker.launchCameraAsync({ mediaTypes: "images" })
      : await ImagePicker.launchImageLibraryAsync({
          mediaTypes: "images",
          allowsMultipleSelection: maxCount > 1,
          selectionLimit: maxCount,
          orderedSelection: true,
        })
  if (result.canceled) return { status: "cancelled" }

  // Older Android pickers ignore `selectionLimit`. Photos are converted one at
  // a time, because each decoded bitmap can take 200 MB.
  const photos: LocalPhoto[] = []
  for (const asset of result.assets.slice(0, maxCount)) {
    photos.push(await convertPhoto(asset))
  }
  return { status: "picked", photos }
}

/** Decoding applies the EXIF orientation, and encoding drops all metadata. */
async function convertPhoto(
  asset: ImagePicker.ImagePickerAsset,
): Promise<LocalPhoto> {
  const format = MIME_TYPES_WITH_ALPHA.includes(asset.mimeType ?? "")
    ? SaveFormat.WEBP
    : SaveFormat.JPEG
  const context = ImageManipulator.manipulate(asset.uri)
  let image = await context.renderAsync()

  if (Math.max(image.width, image.height) > MAX_EDGE_PIXELS) {
    const longEdge = image.width >= image.height ? "width" : "height"
    image.release()
    image = await context.resize({ [longEdge]: MAX_EDGE_PIXELS }).renderAsync()
  }
  const { uri, width, height } = await image.saveAsync({
    format,
    compress: ENCODING_QUALITY,
  })
  image.release()
  context.release()

  const { name, size } = new File(uri)
  const mimeType = `image/${format}`
  return { uri, name, mimeType, byteLength: size, width, height }
}
