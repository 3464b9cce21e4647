import type { ScreenMap } from "../screen-map"

export type ToolRouteParams = {
  Tools: undefined
  ScanQr: undefined
}

export const toolScreens: ScreenMap<ToolRouteParams> = {}
