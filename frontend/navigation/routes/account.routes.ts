import type { ScreenMap } from "../screen-map"

export type AccountRouteParams = {
  Insights: undefined
  Settings: undefined
  Language: undefined
  Privacy: undefined
  DeleteAccount: undefined
}

export const accountScreens: ScreenMap<AccountRouteParams> = {}
