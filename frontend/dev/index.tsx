import { registerApp } from "../register-app"
import { createPreviewAdapters } from "./preview/preview-adapters"
import { PreviewSystemUi } from "./preview/preview-system-ui"

const adapters = createPreviewAdapters()

registerApp(adapters, <PreviewSystemUi adapters={adapters} />)
