import { useQuery } from "@tanstack/react-query"

import { useSyncedRecords } from "@/services/sync/synced-records"

import { unwrapResponse, type Schemas } from "./client"
import { useApiClient } from "./data-context"
import { queryKeys } from "./query-keys"

/** `url` is empty until the server has received a new profile. */
export type Profile = Schemas["Profile"] & { isPending?: true }

export type ProfileLink = Profile["links"][number]

/** The owner's profiles with pending edits applied. */
export function useProfiles() {
  const { records, error, refetch } = useSyncedRecords("profiles")
  return { data: records, error, refetch }
}

/** The available slug closest to `text`. Empty text sends no request. */
export function useSlugSuggestion(text: string, profileId?: string) {
  const apiClient = useApiClient()
  return useQuery({
    queryKey: [...queryKeys.slugAvailability(text), profileId],
    queryFn: () =>
      unwrapResponse(
        apiClient.GET("/profiles/slug-suggestion", {
          params: { query: { text, profileId } },
        }),
      ),
    select: ({ slug }) => slug,
    enabled: text !== "",
    gcTime: 0,
    meta: { isPersisted: false },
  })
}
