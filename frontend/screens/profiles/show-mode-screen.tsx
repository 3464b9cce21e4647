import { COLORS } from "@rules/design-tokens"
import { getProfileHeadings } from "@rules/profile-display"
import { StatusBar } from "expo-status-bar"
import { useTranslation } from "react-i18next"
import { useWindowDimensions, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { Badge } from "@/components/badge"
import { QrCode } from "@/components/qr-code"
import { Text } from "@/components/text"
import { Touchable } from "@/components/touchable"
import type { ScreenProps } from "@/navigation/route-params"
import type { Profile } from "@/services/api/profiles"

import { LONG_HEADING_LENGTH, removeUrlScheme } from "./profile-display"
import { ShareableProfileLoader } from "./profile-loader"
import { ProfileAvatar } from "./profile-images"
import { useBrightDisplay } from "./use-bright-display"

// The screen is white in both colour schemes, which scanners read best.
const TEXT_STYLE = { color: COLORS.light.text, textAlign: "center" } as const
const MUTED_TEXT_STYLE = { ...TEXT_STYLE, color: COLORS.light["text-muted"] }
// Larger text would push the QR code off a small screen.
const MAX_FONT_SCALE = 1.2

type FullScreenQrProps = { profile: Profile; onClose: () => void }

function FullScreenQr({ profile, onClose }: FullScreenQrProps) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const { width, height } = useWindowDimensions()
  const { heading, subheading } = getProfileHeadings(profile)
  const textProps = { maxFontSizeMultiplier: MAX_FONT_SCALE, numberOfLines: 2 }
  useBrightDisplay()

  return (
    <Touchable
      aria-label={t("common.close")}
      onPress={onClose}
      className="flex-1 bg-on-inverse px-4"
      style={{ paddingTop: insets.top + 8, paddingBottom: insets.bottom + 16 }}
    >
      <StatusBar style="dark" />
      <View className="flex-1 items-center justify-center">
        <ProfileAvatar profile={profile} size={Math.min(76, height * 0.09)} />
        <Text
          {...textProps}
          variant={heading.length > LONG_HEADING_LENGTH ? "section" : "title"}
          className="mt-2"
          style={TEXT_STYLE}
        >
          {heading}
        </Text>
        <Text {...textProps} style={MUTED_TEXT_STYLE}>
          {subheading}
        </Text>
        <QrCode
          value={profile.url}
          size={Math.min(width - 24, height * 0.44)}
          label={t("profiles.show.qrLabel", { name: heading })}
        />
        {profile.isLive ? (
          <Text {...textProps} variant="section" style={TEXT_STYLE}>
            {t("profiles.show.instruction")}
          </Text>
        ) : (
          <Badge tone="blue" label={t("common.notLiveYet")} />
        )}
        <Text {...textProps} style={MUTED_TEXT_STYLE}>
          {removeUrlScheme(profile.url)}
        </Text>
      </View>
      <Text {...textProps} variant="secondary" style={MUTED_TEXT_STYLE}>
        {t("profiles.show.close")}
      </Text>
    </Touchable>
  )
}

export function ShowModeScreen({ navigation, route }: ScreenProps<"ShowMode">) {
  const { t } = useTranslation()
  return (
    <ShareableProfileLoader
      profileId={route.params.profileId}
      title={t("profiles.showQr")}
    >
      {(profile) => (
        <FullScreenQr profile={profile} onClose={() => navigation.goBack()} />
      )}
    </ShareableProfileLoader>
  )
}
