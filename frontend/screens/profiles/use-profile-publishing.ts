import { useTranslation } from "react-i18next"

import { useToast } from "@/components/toast"
import { useIsOffline } from "@/services/api/data-context"
import type { Profile } from "@/services/api/profiles"
import { useRecordEdits } from "@/services/sync/synced-records"

export function useProfilePublishing() {
  const { t } = useTranslation()
  const toast = useToast()
  const isOffline = useIsOffline()
  const { updateRecord } = useRecordEdits("profiles")

  function showPublishedToast() {
    toast.showSuccess(
      t(isOffline ? "profiles.publishQueuedToast" : "profiles.publishedToast"),
    )
  }

  return {
    showPublishedToast,
    publishProfile(profile: Profile) {
      updateRecord(profile, { published: true })
      showPublishedToast()
    },
    unpublishProfile(profile: Profile) {
      updateRecord(profile, { published: false })
      toast.showSuccess(
        t(isOffline ? "profiles.unpublish.queued" : "profiles.unpublish.done"),
      )
    },
  }
}
