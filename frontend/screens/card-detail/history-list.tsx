import { useState } from "react"
import { useTranslation } from "react-i18next"
import { Button } from "@/components/button"
import { ListGroup } from "@/components/list-group"
import { Notice } from "@/components/notice"
import { useToast } from "@/components/toast"
import { hasSameDestinations } from "@/lib/card-destinations"
import { useCardHistory, type Card } from "@/services/api/cards"
import { getErrorMessage } from "@/services/api/error-message"
import { ApiError } from "@/services/api/errors"
import { HistoryRow } from "./history-row"
import { useHistoryRestore } from "./use-history-restore"

const COLLAPSED_ENTRY_COUNT = 3

export function HistoryList({ card }: { card: Card }) {
  const { t } = useTranslation()
  const historyQuery = useCardHistory(card.id)
  const restoreEntry = useHistoryRestore(card)
  const toast = useToast()
  const [isExpanded, setIsExpanded] = useState(false)
  const { data: entries, error, refetch } = historyQuery

  // A network error needs no notice: the offline banner already explains it.
  if (!entries && error instanceof ApiError) {
    return (
      <Notice
        message={t("cardHistory.loadFailed")}
        action={{ label: t("common.retry"), onPress: () => void refetch() }}
      />
    )
  }
  // A new card's only entry is its activation, with nothing to restore.
  if (!entries || entries.length < 2) return null

  const visibleEntries = isExpanded
    ? entries
    : entries.slice(0, COLLAPSED_ENTRY_COUNT)
  const hasHiddenEntries = visibleEntries.length < entries.length

  async function showMoreEntries() {
    setIsExpanded(true)
    if (hasHiddenEntries) return
    const result = await historyQuery.fetchNextPage()
    if (result.isError) toast.showError(getErrorMessage(result.error, t))
  }

  return (
    <ListGroup title={t("cardHistory.title")}>
      {visibleEntries.map((entry, index) => {
        // While an edit is pending, the newest entry is the one that undoes it.
        const isSameAsCard = hasSameDestinations(entry, card)
        return (
          <HistoryRow
            key={entry.id}
            entry={entry}
            isCurrent={index === 0 && isSameAsCard}
            onRestore={isSameAsCard ? undefined : () => restoreEntry(entry)}
          />
        )
      })}
      {(hasHiddenEntries || historyQuery.hasNextPage) && (
        <Button
          label={t("cardHistory.showMore")}
          variant="text"
          isBusy={historyQuery.isFetchingNextPage}
          onPress={showMoreEntries}
        />
      )}
    </ListGroup>
  )
}
