import { useNavigation } from "@react-navigation/native"
import { getProfileHeadings } from "@rules/profile-display"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { ActionMenu } from "@/components/action-menu"
import { Icon, type IconName } from "@/components/icon"
import { Surface } from "@/components/surface"
import { Text } from "@/components/text"
import { useToast } from "@/components/toast"
import { Touchable } from "@/components/touchable"
import { useProfiles } from "@/services/api/profiles"

export function QuickActions() {
  const { t } = useTranslation()
  const navigation = useNavigation()

  return (
    <View className="flex-row gap-1 pt-0.5">
      <QuickAction
        icon="add"
        label={t("home.actions.activate")}
        onPress={() => navigation.navigate("ActivateCard")}
      />
      <ShowQrAction />
      <QuickAction
        icon="scan-outline"
        label={t("home.actions.scan")}
        onPress={() => navigation.navigate("ScanQr")}
      />
      <QuickAction
        icon="stats-chart-outline"
        label={t("insights.title")}
        onPress={() => navigation.navigate("Insights")}
      />
    </View>
  )
}

/** Opens the only live profile, or offers a choice when there are several. */
function ShowQrAction() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const toast = useToast()
  const [isMenuVisible, setIsMenuVisible] = useState(false)
  const { data: profiles } = useProfiles()
  const liveProfiles = profiles?.filter(({ isLive }) => isLive) ?? []

  function handlePress() {
    const [firstProfile, secondProfile] = liveProfiles
    if (secondProfile) {
      setIsMenuVisible(true)
    } else if (firstProfile) {
      navigation.navigate("ShowMode", { profileId: firstProfile.id })
    } else {
      navigation.navigate("Tabs", { screen: "Profiles" })
      if (profiles) toast.showInfo(t("home.publishProfileFirst"))
    }
  }

  return (
    <>
      <QuickAction
        icon="qr-code-outline"
        label={t("home.actions.showQr")}
        onPress={handlePress}
      />
      <ActionMenu
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title={t("home.chooseProfile")}
        actions={liveProfiles.map((profile) => {
          const { heading, subheading } = getProfileHeadings(profile)
          return {
            label: heading,
            description: subheading,
            icon: "qr-code-outline",
            onPress: () =>
              navigation.navigate("ShowMode", { profileId: profile.id }),
          }
        })}
      />
    </>
  )
}

type QuickActionProps = {
  icon: IconName
  label: string
  onPress: () => void
}

function QuickAction({ icon, label, onPress }: QuickActionProps) {
  return (
    <Touchable onPress={onPress} className="shrink grow items-center gap-1">
      {/* The margins keep the columns equal until a label needs more width. */}
      <Surface
        isPadded={false}
        className="mx-2 h-[52px] w-[52px] items-center justify-center"
      >
        <Icon name={icon} size={24} color="accent" />
      </Surface>
      <Text
        variant="label"
        weight="medium"
        maxFontSizeMultiplier={1.1}
        className="max-w-full text-center"
      >
        {label}
      </Text>
    </Touchable>
  )
}
