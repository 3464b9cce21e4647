import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import type { IconName } from "./icon"
import { IconButton } from "./icon-button"
import { Text } from "./text"

type ScreenHeaderProps = {
  title: string
  subtitle?: string
  action?: ReactNode
  onBack?: () => void
  backIcon?: IconName
  isLarge: boolean
}

export function ScreenHeader({
  title,
  subtitle,
  action,
  onBack,
  backIcon = "arrow-back",
  isLarge,
}: ScreenHeaderProps) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()

  return (
    <View className="bg-header" style={{ paddingTop: insets.top }}>
      <View
        className={`flex-row items-center gap-2 ${isLarge ? "min-h-[68px] px-4 py-2" : "min-h-14 px-2 py-1.5"}`}
      >
        {onBack && (
          <IconButton
            icon={backIcon}
            label={t(backIcon === "close" ? "common.close" : "common.back")}
            onPress={onBack}
          />
        )}
        <View
          className={`flex-1 ${isLarge ? "flex-col-reverse" : ""} ${isLarge || onBack ? "" : "pl-2"}`}
        >
          <Text
            role="heading"
            variant={isLarge ? "title" : "screenTitle"}
            numberOfLines={2}
            maxFontSizeMultiplier={isLarge ? 1.15 : 1.3}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="secondary"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              className={isLarge ? "-mb-1" : ""}
            >
              {subtitle}
            </Text>
          ) : null}
        </View>
        {action && (
          <View className="max-w-[55%] flex-row items-center gap-1">
            {action}
          </View>
        )}
      </View>
    </View>
  )
}
