import { MAX_TIME_WINDOW_COUNT } from "@rules/card-limits"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { Badge } from "@/components/badge"
import { DestinationIcon } from "@/components/destination-icon"
import { ListGroup } from "@/components/list-group"
import { ListRow } from "@/components/list-row"
import { useDestinationSummary } from "@/components/use-destination-summary"
import type { Card } from "@/services/api/cards"
import { TimeWindowSheet } from "./time-window-sheet"
import { usePeriodLabels } from "./use-period-labels"
import { useLiveTimeWindow } from "./use-live-time-window"

export function TimeWindowList({ card }: { card: Card }) {
  const { t } = useTranslation()
  const { formatDays, formatHours } = usePeriodLabels()
  const summarizeDestination = useDestinationSummary()
  const liveWindow = useLiveTimeWindow(card)
  const [editedIndex, setEditedIndex] = useState<number | null>(null)
  const { timeWindows } = card
  const hasWindows = timeWindows.length > 0

  return (
    <>
      <ListGroup
        title={hasWindows ? t("timeWindows.title") : undefined}
        footnote={
          hasWindows
            ? t("timeWindows.footnote", { limit: MAX_TIME_WINDOW_COUNT })
            : undefined
        }
      >
        {timeWindows.map((timeWindow, index) => (
          <ListRow
            key={index}
            title={formatHours(timeWindow)}
            titleAccessory={
              timeWindow === liveWindow &&
              !card.isPending && (
                <Badge label={t("timeWindows.liveNow")} tone="green" />
              )
            }
            subtitle={`${formatDays(timeWindow)} · ${summarizeDestination(timeWindow).line}`}
            leading={<DestinationIcon type={timeWindow.destType} size={36} />}
            onPress={() => setEditedIndex(index)}
          />
        ))}
        {timeWindows.length < MAX_TIME_WINDOW_COUNT && (
          <ListRow
            title={t("timeWindows.add")}
            subtitle={hasWindows ? undefined : t("timeWindows.introduction")}
            icon={hasWindows ? "add" : "time-outline"}
            onPress={() => setEditedIndex(timeWindows.length)}
          />
        )}
      </ListGroup>
      {editedIndex !== null && (
        <TimeWindowSheet
          card={card}
          index={editedIndex}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  )
}
