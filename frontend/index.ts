import { registerApp } from "./register-app"
import { createDeviceAdapters } from "./services/device/device-adapters"

registerApp(createDeviceAdapters())
