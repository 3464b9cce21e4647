import { useState } from "react"
import { useTranslation } from "react-i18next"
import { Badge } from "@/components/badge"
import { Button } from "@/components/button"
import { DestinationIcon } from "@/components/destination-icon"
import { ListGroup } from "@/components/list-group"
import { ListRow } from "@/components/list-row"
import { Notice } from "@/components/notice"
import { useDestinationSummary } from "@/components/use-destination-summary"
import { useFormatters } from "@/lib/use-formatters"
import { useCardHistory, type Card } from "@/services/api/cards"
import { ApiError } from "@/services/api/errors"
import { useHistoryRestore } from "./use-history-restore"

const COLLAPSED_ENTRY_COUNT = 3

export function HistoryList({ card }: { card: Card }) {
  const { t } = useTranslation()
  const { formatDateTime } = useFormatters()
  const { data: entries, error, refetch } = useCardHistory(card.id)
  const summarizeDestination = useDestinationSummary()
  const restoreEntry = useHistoryRestore(card)
  const [isExpanded, setIsExpanded] = useState(false)

  // A network error needs no notice: the offline banner already explains it.
  if (!entries && error instanceof ApiError) {
    return (
      <Notice
        message={t("cardHistory.loadFailed")}
        action={{ label: t("common.retry"), onPress: () => void refetch() }}
      />
    )
  }
  // The first entry is the activation, which alone is no history.
  if (!entries || entries.length < 2) return null

  const visibleEntries = isExpanded
    ? entries
    : entries.slice(0, COLLAPSED_ENTRY_COUNT)

  return (
    <ListGroup title={t("cardHistory.title")}>
      {visibleEntries.map((entry, index) => {
        const { title, value } = summarizeDestination(entry)
        const count = entry.timeWindows.length
        const details = [formatDateTime(entry.changedAt)]
        if (count > 0) details.push(t("cardHistory.timeWindowCount", { count }))
        return (
          <ListRow
            key={entry.id}
            title={title}
            subtitle={[value, details.join(" · ")].filter(Boolean).join("\n")}
            leading={<DestinationIcon type={entry.destType} size={36} />}
            titleAccessory={
              index === 0 && (
                <Badge label={t("cardHistory.current")} tone="gray" />
              )
            }
            trailing={
              index > 0 && (
                <Button
                  label={t("cardHistory.restore")}
                  accessibilityLabel={t("cardHistory.restoreLabel", {
                    destination: value || title,
                  })}
                  variant="secondary"
                  size="small"
                  onPress={() => restoreEntry(entry)}
                />
              )
            }
          />
        )
      })}
      {visibleEntries.length < entries.length && (
        <Button
          label={t("cardHistory.showMore")}
          variant="text"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListGroup>
  )
}
