import { formatPhoneNumber } from "@rules/phone-number"
import { useTranslation } from "react-i18next"
import { Avatar } from "@/components/avatar"
import { ListRow } from "@/components/list-row"
import { Surface } from "@/components/surface"
import { useCurrentUser } from "@/services/api/account"

export function AccountSummary() {
  const { t } = useTranslation()
  const { displayName, email, phone } = useCurrentUser()

  return (
    <Surface isPadded={false} className="py-1">
      <ListRow
        leading={<Avatar name={displayName} size={52} />}
        title={displayName || email || t("settings.account")}
        subtitle={
          phone
            ? t("more.verifiedPhone", {
                phone: `+91 ${formatPhoneNumber(phone)}`,
              })
            : undefined
        }
      />
    </Surface>
  )
}
