import sharp, { type ResizeOptions } from "sharp"

import type { ImageSize } from "../rules/media.ts"
import { ApiError } from "../lib/errors.ts"

const MAX_PIXEL_COUNT = 40_000_000
// A progressive JPEG or interlaced PNG is decoded whole, at up to 8 bytes a
// pixel, where other images are streamed.
const MAX_PROGRESSIVE_PIXEL_COUNT = 20_000_000

const RESIZE_OPTIONS: Record<ImageSize, ResizeOptions> = {
  small: { width: 320, height: 320, fit: "cover" },
  medium: { width: 960, height: 1920, fit: "inside", withoutEnlargement: true },
  large: { width: 2048, height: 2560, fit: "inside", withoutEnlargement: true },
}

// Each upload is decoded once, so libvips' operation cache only holds memory.
sharp.cache(false)

export type ProcessedImage = {
  width: number
  height: number
  jpegBySize: Record<ImageSize, Buffer>
}

function throwUnreadableImage(error: Error): never {
  throw new ApiError(415, "unreadable_image", error.message)
}

async function assertPixelCount(content: Buffer): Promise<void> {
  const { width, height, isProgressive } = await sharp(content, {
    limitInputPixels: false,
  })
    .metadata()
    .catch(throwUnreadableImage)
  const maxPixelCount = isProgressive
    ? MAX_PROGRESSIVE_PIXEL_COUNT
    : MAX_PIXEL_COUNT
  if (width * height > maxPixelCount) {
    throw new ApiError(
      413,
      "image_too_large",
      `${width}x${height} pixels exceeds the limit of ${maxPixelCount}`,
    )
  }
}

/** Converts an image to upright JPEGs. sharp writes no metadata by default. */
export async function processImage(content: Buffer): Promise<ProcessedImage> {
  await assertPixelCount(content)

  // Many cameras write JPEGs that decode with a harmless warning.
  const { data: pixels, info } = await sharp(content, { failOn: "error" })
    .autoOrient()
    .resize(RESIZE_OPTIONS.large)
    .flatten({ background: "white" })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwUnreadableImage)

  const { width, height, channels } = info
  const encodeJpeg = (size: ImageSize) =>
    sharp(pixels, { raw: { width, height, channels } })
      .resize(RESIZE_OPTIONS[size])
      .jpeg({ progressive: true })
      .toBuffer()

  return {
    width,
    height,
    jpegBySize: {
      small: await encodeJpeg("small"),
      medium: await encodeJpeg("medium"),
      large: await encodeJpeg("large"),
    },
  }
}
