import { pickChangedFields } from "@/lib/changed-fields"
import { useCurrentUser } from "@/services/api/account"
import type { Profile } from "@/services/api/profiles"
import { useRecordEdits } from "@/services/sync/synced-records"

import type { ProfileContent } from "./profile-form"

/** Returns a function that queues a new profile, or the changes to `profile`. */
export function useProfileSaving(
  profile: Profile | undefined,
  initialContent: ProfileContent,
) {
  const user = useCurrentUser()
  const { createRecord, updateRecord } = useRecordEdits("profiles")

  return (content: ProfileContent, published: boolean): void => {
    if (!profile) {
      const { slug, ...fields } = content
      createRecord(
        { ...fields, published, preferredSlug: slug || undefined },
        {
          ownerId: user.id,
          slug,
          url: "",
          isLive: false,
          suspensionReason: null,
          enquiryCount: 0,
        },
      )
      return
    }

    const { slug, ...contentChanges } = pickChangedFields(
      initialContent,
      content,
    )
    const changes =
      published === profile.published
        ? contentChanges
        : { ...contentChanges, published }
    if (Object.keys(changes).length > 0) updateRecord(profile, changes)
    // A separate edit, so that a taken slug does not discard the other changes.
    if (slug) updateRecord(profile, { slug })
  }
}
