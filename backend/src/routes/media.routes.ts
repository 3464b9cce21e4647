import { downloadMedia, uploadMedia } from "../controllers/media.controller.ts"
import { defineRoute } from "../lib/route.ts"
import {
  mediaQuerySchema,
  mediaSchema,
  mediaUploadSchema,
} from "../schemas/media.schemas.ts"

export const mediaRoutes = [
  defineRoute({
    method: "post",
    path: "/media",
    operationId: "uploadMedia",
    summary: "Upload a JPEG, PNG, WebP or PDF file",
    access: "owner",
    multipartBody: mediaUploadSchema,
    response: mediaSchema,
    status: 201,
    errorStatuses: [409, 413, 415, 429],
    handler: uploadMedia,
  }),
  defineRoute({
    method: "get",
    path: "/media/{key}",
    operationId: "downloadMedia",
    summary: "Get an own file, or one that a profile or card shows publicly",
    access: "optional",
    params: mediaSchema,
    query: mediaQuerySchema,
    contentTypes: ["image/jpeg", "application/pdf"],
    handler: downloadMedia,
  }),
]
