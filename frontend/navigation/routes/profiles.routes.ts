import type { ScreenMap } from "../screen-map"

export type ProfileRouteParams = {
  ProfileEditor: { profileId?: string } | undefined
  ProfilePreview: { profileId: string }
  ShareProfile: { profileId: string }
  ShowMode: { profileId: string }
}

export const profileScreens: ScreenMap<ProfileRouteParams> = {}
