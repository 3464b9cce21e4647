import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query"
import { unwrapResponse, type Schemas } from "./client"
import { useApiClient } from "./data-context"
import { useIdempotencyKey } from "./idempotency-key"
import { queryKeys } from "./query-keys"

export type Menu = Schemas["Menu"]

type MenuContent = Pick<Menu, "name" | "mediaKeys">

export function useMenus() {
  const apiClient = useApiClient()
  return useQuery({
    queryKey: queryKeys.menus,
    queryFn: async () => (await unwrapResponse(apiClient.GET("/menus"))).items,
  })
}

function useMenuCache() {
  const queryClient = useQueryClient()
  return {
    update: (updateMenus: (menus: Menu[]) => Menu[]) =>
      queryClient.setQueryData<Menu[]>(queryKeys.menus, (menus = []) =>
        updateMenus(menus),
      ),
    invalidate: () =>
      void queryClient.invalidateQueries({ queryKey: queryKeys.menus }),
  }
}

/** Replaces the content of `menu`, or creates a menu when it is undefined. */
export function useMenuSave(menu: Menu | undefined) {
  const apiClient = useApiClient()
  const cache = useMenuCache()
  const idempotencyKey = useIdempotencyKey()
  return useMutation({
    mutationFn: (content: MenuContent) =>
      menu
        ? unwrapResponse(
            apiClient.PATCH("/menus/{id}", {
              params: { path: { id: menu.id } },
              body: { ...content, updatedAt: menu.updatedAt },
            }),
          )
        : unwrapResponse(
            apiClient.POST("/menus", {
              body: content,
              headers: idempotencyKey.getHeaders(content),
            }),
          ),
    onSuccess: (savedMenu) =>
      cache.update((menus) =>
        menus.some(({ id }) => id === savedMenu.id)
          ? menus.map((other) =>
              other.id === savedMenu.id ? savedMenu : other,
            )
          : [...menus, savedMenu],
      ),
    // After a stale write, the retry needs the server's updatedAt.
    onError: cache.invalidate,
  })
}

export function useMenuDeletion() {
  const apiClient = useApiClient()
  const cache = useMenuCache()
  return useMutation({
    mutationFn: (id: string) =>
      unwrapResponse(
        apiClient.DELETE("/menus/{id}", { params: { path: { id } } }),
      ),
    onSuccess: (_response, id) =>
      cache.update((menus) => menus.filter((menu) => menu.id !== id)),
  })
}
