import { z } from "zod"

import { IMAGE_SIZES, MEDIA_KEY_PATTERN } from "../rules/media.ts"

export const mediaKeySchema = z
  .string()
  .regex(MEDIA_KEY_PATTERN, "unknown_media")

export const mediaUploadSchema = z.object({
  file: z.string().meta({ format: "binary" }),
})

export const mediaSchema = z
  .object({ key: mediaKeySchema })
  .meta({ id: "Media" })
export type Media = z.output<typeof mediaSchema>

export const mediaQuerySchema = z.object({
  size: z.enum(IMAGE_SIZES).default("large"),
})
export type MediaQuery = z.output<typeof mediaQuerySchema>
