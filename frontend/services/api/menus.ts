import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query"
import { useRef } from "react"
import { useAdapters } from "@/providers/adapters-provider"
import { unwrapResponse, type Schemas } from "./client"
import { useApiClient } from "./data-context"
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

/** Returns a function that gives equal content the same idempotency key. */
function useIdempotencyKeys() {
  const { randomIds } = useAdapters()
  const keysByContent = useRef(new Map<string, string>())

  return function getIdempotencyKey(content: MenuContent): string {
    const json = JSON.stringify(content)
    const key = keysByContent.current.get(json) ?? randomIds.createUuid()
    keysByContent.current.set(json, key)
    return key
  }
}

/** Replaces the content of `menu`, or creates a menu when it is undefined. */
export function useMenuSave(menu: Menu | undefined) {
  const apiClient = useApiClient()
  const cache = useMenuCache()
  const getIdempotencyKey = useIdempotencyKeys()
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
              headers: { "Idempotency-Key": getIdempotencyKey(content) },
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
