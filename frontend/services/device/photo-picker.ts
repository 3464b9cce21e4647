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
const JPEG_QUALITY = 0.85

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
    photos.push(await convertToJpeg(asset.uri))
  }
  return { status: "picked", photos }
}

/** Decoding applies the EXIF orientation, and encoding drops all metadata. */
async function convertToJpeg(sourceUri: string): Promise<LocalPhoto> {
  const context = ImageManipulator.manipulate(sourceUri)
  let image = await context.renderAsync()

  if (Math.max(image.width, image.height) > MAX_EDGE_PIXELS) {
    const longEdge = image.width >= image.height ? "width" : "height"
    image.release()
    image = await context.resize({ [longEdge]: MAX_EDGE_PIXELS }).renderAsync()
  }
  const { uri, width, height } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  })
  image.release()
  context.release()

  const { name, size } = new File(uri)
  return { uri, name, mimeType: "image/jpeg", byteLength: size, width, height }
}
