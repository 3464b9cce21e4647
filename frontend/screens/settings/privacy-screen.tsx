import { DELETION_DELAY_DAYS } from "@rules/account-limits"
import { useTranslation } from "react-i18next"
import { ListGroup } from "@/components/list-group"
import { ListRow } from "@/components/list-row"
import { Screen } from "@/components/screen"
import type { ScreenProps } from "@/navigation/route-params"
import { ExportRow } from "./export-row"
import { FactRow } from "./fact-row"

const SECTIONS = [
  { key: "account", icon: "person-outline" },
  { key: "customers", icon: "people-outline" },
  { key: "phone", icon: "phone-portrait-outline" },
  { key: "sharing", icon: "eye-outline" },
  { key: "retention", icon: "time-outline" },
] as const

export function PrivacyScreen({ navigation }: ScreenProps<"Privacy">) {
  const { t } = useTranslation()

  return (
    <Screen title={t("privacy.title")}>
      <ListGroup>
        {SECTIONS.map(({ key, icon }) => (
          <FactRow
            key={key}
            icon={icon}
            title={t(`privacy.${key}.title`)}
            text={t(`privacy.${key}.text`, { dayCount: DELETION_DELAY_DAYS })}
          />
        ))}
      </ListGroup>
      <ListGroup title={t("privacy.choices")}>
        <ExportRow />
        <ListRow
          icon="help-buoy-outline"
          title={t("privacy.askQuestion")}
          onPress={() => navigation.navigate("NewSupportRequest")}
        />
        <ListRow
          icon="trash-outline"
          title={t("deleteAccount.title")}
          isDestructive
          hasChevron
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </ListGroup>
    </Screen>
  )
}
