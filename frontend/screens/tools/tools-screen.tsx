import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Icon } from "@/components/icon"
import { ListGroup } from "@/components/list-group"
import { ListRow } from "@/components/list-row"
import { Screen } from "@/components/screen"
import { Text } from "@/components/text"
import { Touchable } from "@/components/touchable"
import type { ScreenProps } from "@/navigation/route-params"
import { NfcAvailabilityNotice, useNfcAvailability } from "./nfc-availability"

const NFC_TOOLS = [
  { name: "read", route: "ReadTag", icon: "radio-outline" },
  { name: "write", route: "WriteTag", icon: "create-outline" },
  { name: "lock", route: "LockTag", icon: "lock-closed-outline" },
] as const

export function ToolsScreen({ navigation }: ScreenProps<"Tools">) {
  const { t } = useTranslation()
  const availability = useNfcAvailability()
  const hasNfc = availability === "enabled" || availability === "disabled"

  return (
    <Screen title={t("tools.title")}>
      <Touchable
        aria-label={t("tools.scan.title")}
        className="flex-row items-center gap-4 rounded-card bg-surface-inverse px-5 py-7"
        onPress={() => navigation.navigate("ScanQr")}
      >
        <View className="h-16 w-16 items-center justify-center rounded-card bg-primary">
          <Icon name="qr-code-outline" size={34} color="on-primary" />
        </View>
        <View className="flex-1 gap-1">
          <Text variant="screenTitle" color="on-inverse">
            {t("tools.scan.title")}
          </Text>
          <Text variant="secondary" color="on-inverse-muted">
            {t("tools.scan.description")}
          </Text>
        </View>
        <Icon name="chevron-forward" color="on-inverse-muted" />
      </Touchable>

      <NfcAvailabilityNotice availability={availability} />
      {hasNfc ? (
        <ListGroup
          title={t("tools.nfc.title")}
          footnote={t("tools.nfc.footnote")}
        >
          {NFC_TOOLS.map(({ name, route, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`tools.${name}.title`)}
              subtitle={t(`tools.${name}.description`)}
              hasChevron
              isDisabled={availability === "disabled"}
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </ListGroup>
      ) : null}
    </Screen>
  )
}
