import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query"

import { useAdapters } from "@/providers/adapters-provider"

const PERMISSION_KEY = ["notification-permission"]

/** `status` is read again on return from the system settings. */
export function useNotificationPermission() {
  const { localNotifications } = useAdapters()
  const queryClient = useQueryClient()

  const { data: status } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => localNotifications.getPermission(),
    staleTime: 0,
    meta: { isPersisted: false },
  })
  const { mutate: requestPermission } = useMutation({
    mutationFn: () => localNotifications.requestPermission(),
    onSuccess: (newStatus) =>
      queryClient.setQueryData(PERMISSION_KEY, newStatus),
  })
  const isPermissionMissing = status !== undefined && status !== "granted"
  return { status, isPermissionMissing, requestPermission }
}
