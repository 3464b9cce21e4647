import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"

import { Badge } from "@/components/badge"
import { Notice } from "@/components/notice"
import type { Profile } from "@/services/api/profiles"

export function ProfileStatusBadge({ profile }: { profile: Profile }) {
  const { t } = useTranslation()

  if (profile.suspensionReason !== null) {
    return <Badge tone="red" label={t("profiles.status.suspended")} />
  }
  if (profile.isPending) {
    return <Badge tone="blue" label={t("common.notLiveYet")} />
  }
  return profile.published ? (
    <Badge tone="green" label={t("profiles.status.published")} />
  ) : (
    <Badge tone="gray" label={t("profiles.status.draft")} />
  )
}

/** Renders nothing unless the operator has suspended the profile. */
export function SuspensionNotice({ profile }: { profile: Profile }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const reason = profile.suspensionReason
  if (reason === null) return null

  return (
    <Notice
      tone="danger"
      title={t("profiles.suspension.title")}
      message={t("profiles.suspension.reason", { reason })}
      action={{
        label: t("profiles.suspension.action"),
        onPress: () => navigation.navigate("NewSupportRequest"),
      }}
    />
  )
}
