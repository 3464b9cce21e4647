import { getMembershipState } from "@rules/membership"
import { useQuery } from "@tanstack/react-query"
import { unwrapResponse, type Schemas } from "./client"
import { useApiClient } from "./data-context"
import { queryKeys } from "./query-keys"

export type Membership = Schemas["Membership"]

// A cached membership can pass its end date while the phone is offline.
function deriveState(membership: Membership): Membership {
  if (membership.state === "none") return membership
  const state = getMembershipState(membership.endsAt, new Date())
  return { ...membership, state }
}

export function useMembership() {
  const apiClient = useApiClient()
  return useQuery({
    queryKey: queryKeys.membership,
    queryFn: () => unwrapResponse(apiClient.GET("/membership")),
    select: deriveState,
  })
}
