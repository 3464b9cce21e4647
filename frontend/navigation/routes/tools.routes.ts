import { LockTagScreen } from "@/screens/tools/lock-tag-screen"
import { ReadTagScreen } from "@/screens/tools/read-tag-screen"
import { ScanQrScreen } from "@/screens/tools/scan-qr-screen"
import { ToolsScreen } from "@/screens/tools/tools-screen"
import { WriteTagScreen } from "@/screens/tools/write-tag-screen"
import type { ScreenMap } from "../screen-map"

export type ToolRouteParams = {
  Tools: undefined
  ScanQr: undefined
  ReadTag: undefined
  WriteTag: undefined
  LockTag: undefined
}

export const toolScreens: ScreenMap<ToolRouteParams> = {
  Tools: ToolsScreen,
  ScanQr: ScanQrScreen,
  ReadTag: ReadTagScreen,
  WriteTag: WriteTagScreen,
  LockTag: LockTagScreen,
}
