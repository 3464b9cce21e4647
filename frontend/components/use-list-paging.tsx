import type { UseInfiniteQueryResult } from "@tanstack/react-query"
import { useTranslation } from "react-i18next"

import { getErrorMessage } from "@/services/api/error-message"

import { Notice } from "./notice"

/** The GroupedList props that refresh and page an infinite query. */
export function useListPaging(query: UseInfiniteQueryResult) {
  const { t } = useTranslation()
  // With cancelRefetch off, reaching the end twice sends one request.
  const loadNextPage = () => query.fetchNextPage({ cancelRefetch: false })

  return {
    onRefresh: () => query.refetch(),
    onEndReached: query.hasNextPage ? loadNextPage : undefined,
    isLoadingMore: query.isFetchingNextPage,
    footer: query.isFetchNextPageError && !query.isFetchingNextPage && (
      <Notice
        tone="danger"
        message={getErrorMessage(query.error, t)}
        action={{ label: t("common.retry"), onPress: loadNextPage }}
      />
    ),
  }
}
