import { ProfileEditorScreen } from "@/screens/profiles/editor/profile-editor-screen"
import { ProfilePreviewScreen } from "@/screens/profiles/profile-preview-screen"
import { ShareProfileScreen } from "@/screens/profiles/share-profile-screen"
import { ShowModeScreen } from "@/screens/profiles/show-mode-screen"

import type { ScreenMap } from "../screen-map"

export type ProfileRouteParams = {
  ProfileEditor: { profileId?: string } | undefined
  ProfilePreview: { profileId: string }
  ShareProfile: { profileId: string }
  ShowMode: { profileId: string }
}

export const profileScreens: ScreenMap<ProfileRouteParams> = {
  ProfileEditor: ProfileEditorScreen,
  ProfilePreview: ProfilePreviewScreen,
  ShareProfile: ShareProfileScreen,
  ShowMode: ShowModeScreen,
}
