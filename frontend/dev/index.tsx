import { registerApp } from "../register-app"
import { createPreviewAdapters } from "./preview/preview-adapters"

registerApp(createPreviewAdapters())
