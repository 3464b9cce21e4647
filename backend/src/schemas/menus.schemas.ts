import { z } from "zod"
import {
  MAX_MENU_PHOTO_COUNT,
  MAX_MENU_NAME_LENGTH,
} from "../rules/card-limits.ts"
import { createTextSchema, timestampSchema } from "./common.schemas.ts"
import { mediaKeySchema } from "./media.schemas.ts"

export const menuSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    mediaKeys: z.array(z.string()),
    format: z.enum(["pdf", "photos"]),
    updatedAt: timestampSchema,
  })
  .meta({ id: "Menu" })
export type Menu = z.output<typeof menuSchema>

const menuFieldsSchema = z.object({
  name: createTextSchema({ maxLength: MAX_MENU_NAME_LENGTH, isRequired: true }),
  mediaKeys: z
    .array(mediaKeySchema)
    .min(1, "required")
    .max(MAX_MENU_PHOTO_COUNT)
    .meta({ description: "One PDF, or photos in display order." }),
})

export const menuCreationSchema = menuFieldsSchema.meta({ id: "MenuCreation" })
export type MenuCreation = z.output<typeof menuCreationSchema>

export const menuUpdateSchema = menuFieldsSchema
  .partial()
  .extend({ updatedAt: timestampSchema })
  .meta({ id: "MenuUpdate" })
export type MenuUpdate = z.output<typeof menuUpdateSchema>
