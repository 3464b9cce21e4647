import { Message } from "./kit/message.tsx"
import { useTranslation } from "./kit/page-context.ts"
import { definePage } from "./kit/page.tsx"

function ProfileUnavailablePage() {
  const { t } = useTranslation()
  return (
    <Message
      icon="personCircleOutline"
      title={t("profile.unavailableTitle")}
      description={t("profile.unavailableDescription")}
    />
  )
}

export const profileUnavailablePage = definePage({
  Component: ProfileUnavailablePage,
})
