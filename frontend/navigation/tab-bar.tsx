import type { BottomTabBarProps } from "@react-navigation/bottom-tabs"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { CountBadge } from "@/components/count-badge"
import { Icon } from "@/components/icon"
import { Text } from "@/components/text"
import { Touchable } from "@/components/touchable"
import type { TabParams } from "./route-params"

const TAB_ICONS = {
  Home: "home",
  Cards: "card",
  Profiles: "person-circle",
  Enquiries: "chatbubbles",
  More: "grid",
} as const satisfies Record<keyof TabParams, string>

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps) {
  const { t } = useTranslation()

  return (
    <View
      role="tablist"
      className="flex-row border-t border-divider bg-surface px-1"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => {
        const tabName = route.name as keyof TabParams
        const isSelected = index === state.index
        const icon = TAB_ICONS[tabName]
        const name = t(`tabs.${tabName}`)
        const count = Number(descriptors[route.key]?.options.tabBarBadge ?? 0)
        const color = isSelected ? "accent" : "text-muted"

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={
              count > 0 ? t("tabs.withUnread", { name, count }) : name
            }
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            className="shrink grow items-center gap-0.5 pb-1.5 pt-2"
          >
            <View
              className={`h-8 w-14 items-center justify-center rounded-2xl ${isSelected ? "bg-primary/25" : "bg-surface"}`}
            >
              <Icon
                name={isSelected ? icon : `${icon}-outline`}
                color={color}
              />
              <CountBadge count={count} className="-top-1 left-8" />
            </View>
            <Text
              variant="caption"
              weight="semibold"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              style={{ fontSize: 11 }}
            >
              {name}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}
