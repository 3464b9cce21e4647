import { COLORS } from "@rules/design-tokens"
import { getProfileHeadings } from "@rules/profile-display"
import type { Ref } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { QrCode } from "@/components/qr-code"
import { Text } from "@/components/text"
import type { Profile } from "@/services/api/profiles"

import { LONG_HEADING_LENGTH, removeUrlScheme } from "./profile-display"
import { ProfileAvatar, ProfileCover } from "./profile-images"

/** In pixels. Instagram and WhatsApp show 4:5 without cropping. */
export const SHARE_IMAGE_SIZE = { width: 1080, height: 1350 }

// Lengths below are in hundredths of the width, so that every phone produces
// the same image.
const HEIGHT_IN_UNITS = 125

type ShareImageProps = { profile: Profile; width: number; ref: Ref<View> }

export function ShareImage({ profile, width, ref }: ShareImageProps) {
  const { t } = useTranslation()
  const { heading, subheading } = getProfileHeadings(profile)
  const isHeadingLong = heading.length > LONG_HEADING_LENGTH
  const unit = width / 100
  const colors = COLORS.light

  function getTextProps(fontSizeInUnits: number, color: string) {
    const fontSize = fontSizeInUnits * unit
    return {
      allowFontScaling: false,
      numberOfLines: 1,
      style: {
        color,
        fontSize,
        lineHeight: fontSize * 1.5,
        textAlign: "center",
      },
    } as const
  }

  return (
    <View
      ref={ref}
      collapsable={false}
      style={{
        width,
        height: HEIGHT_IN_UNITS * unit,
        backgroundColor: colors["surface-inverse"],
      }}
    >
      <ProfileCover profile={profile} height={43 * unit} />
      <View
        className="flex-1 items-center justify-between bg-on-inverse"
        style={{
          marginTop: -9 * unit,
          marginHorizontal: 9 * unit,
          paddingHorizontal: 3 * unit,
          paddingBottom: 3 * unit,
          borderRadius: 6 * unit,
        }}
      >
        <View
          className="rounded-full bg-on-inverse"
          style={{ marginTop: -11 * unit, padding: 1.2 * unit }}
        >
          <ProfileAvatar profile={profile} size={19 * unit} />
        </View>
        <View className="self-stretch">
          <Text
            {...getTextProps(isHeadingLong ? 4 : 6.4, colors.text)}
            weight="bold"
            numberOfLines={isHeadingLong ? 2 : 1}
          >
            {heading}
          </Text>
          {subheading ? (
            <Text {...getTextProps(3.5, colors["text-muted"])}>
              {subheading}
            </Text>
          ) : null}
        </View>
        <QrCode
          value={profile.url}
          size={44 * unit}
          label={t("profiles.show.qrLabel", { name: heading })}
        />
        <Text {...getTextProps(3.4, colors.accent)} weight="semibold">
          {t("profiles.share.imageCaption")}
        </Text>
      </View>
      <View className="justify-center px-3" style={{ height: 11 * unit }}>
        <Text {...getTextProps(3.3, colors.primary)} weight="medium">
          {removeUrlScheme(profile.url)}
        </Text>
      </View>
    </View>
  )
}
