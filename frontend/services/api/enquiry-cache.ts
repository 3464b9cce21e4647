import type { InfiniteData, QueryClient } from "@tanstack/react-query"

import type { Schemas } from "./client"
import { queryKeys } from "./query-keys"

export type Enquiry = Schemas["Enquiry"]

export type EnquiryFilter = Enquiry["state"] | "all"

type EnquiryPages = InfiniteData<{ items: Enquiry[] }>

export const ENQUIRY_FILTERS = ["all", "new", "replied", "closed"] as const

const RETAINED_PAGE_COUNT = 4

export function findListedEnquiry(queryClient: QueryClient, enquiryId: string) {
  return ENQUIRY_FILTERS.flatMap(
    (filter) =>
      queryClient.getQueryData<EnquiryPages>(queryKeys.enquiryList(filter))
        ?.pages ?? [],
  )
    .flatMap((page) => page.items)
    .find(({ id }) => id === enquiryId)
}

/**
 * Refreshes the lists, and the profiles with their enquiry counts, if `summary`
 * has a later enquiry than the cached one.
 */
export function invalidateListsOnArrival(
  queryClient: QueryClient,
  summary: Schemas["EnquirySummary"],
) {
  const cachedSummary = queryClient.getQueryData<typeof summary>(
    queryKeys.unreadEnquiryCount,
  )
  if (!cachedSummary) return
  if (cachedSummary.latestCreatedAt === summary.latestCreatedAt) return

  const staleKeys = [
    queryKeys.enquiryList("all"),
    queryKeys.enquiryList("new"),
    queryKeys.profiles,
  ]
  for (const queryKey of staleKeys) {
    void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false })
  }
}

/** Keeps the list's age, so that a local change does not postpone a refetch. */
function updatePages(
  queryClient: QueryClient,
  filter: EnquiryFilter,
  update: (list: EnquiryPages) => EnquiryPages,
) {
  const queryKey = queryKeys.enquiryList(filter)
  const state = queryClient.getQueryState<EnquiryPages>(queryKey)
  if (!state?.data) return

  queryClient.setQueryData(queryKey, update(state.data), {
    updatedAt: state.dataUpdatedAt,
  })
  if (state.fetchStatus === "fetching") {
    // The response in flight can predate the change, and would undo it.
    void queryClient.invalidateQueries({ queryKey })
  } else if (state.isInvalidated) {
    void queryClient.invalidateQueries({ queryKey, refetchType: "none" })
  }
}

/** A refetch requests every cached page in turn, so a long list is trimmed. */
export function trimEnquiryList(
  queryClient: QueryClient,
  filter: EnquiryFilter,
) {
  const list = queryClient.getQueryData<EnquiryPages>(
    queryKeys.enquiryList(filter),
  )
  if (!list || list.pages.length <= RETAINED_PAGE_COUNT) return

  updatePages(queryClient, filter, ({ pages, pageParams }) => ({
    pages: pages.slice(0, RETAINED_PAGE_COUNT),
    pageParams: pageParams.slice(0, RETAINED_PAGE_COUNT),
  }))
}

/** Puts the server's copy of an enquiry in its detail query and every list. */
export async function storeEnquiry(queryClient: QueryClient, enquiry: Enquiry) {
  const queryKey = queryKeys.enquiry(enquiry.id)
  const previousState = queryClient.getQueryData<Enquiry>(queryKey)?.state
  await queryClient.cancelQueries({ queryKey })
  queryClient.setQueryData(queryKey, enquiry)

  for (const filter of ENQUIRY_FILTERS) {
    const replacement = ["all", enquiry.state].includes(filter) ? [enquiry] : []
    updatePages(queryClient, filter, (list) => ({
      ...list,
      pages: list.pages.map((page) => ({
        ...page,
        items: page.items.flatMap((item) =>
          item.id === enquiry.id ? replacement : item,
        ),
      })),
    }))
  }

  const staleKeys = [
    queryKeys.unreadEnquiryCount,
    queryKeys.notifications,
    ...(enquiry.state === previousState
      ? []
      : [queryKeys.enquiryList(enquiry.state)]),
  ]
  for (const staleKey of staleKeys) {
    void queryClient.invalidateQueries({ queryKey: staleKey })
  }
}
