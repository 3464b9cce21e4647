import { useTranslation } from "react-i18next"
import { Badge } from "@/components/badge"
import { Button } from "@/components/button"
import { DestinationIcon } from "@/components/destination-icon"
import { ListRow } from "@/components/list-row"
import { useDestinationSummary } from "@/components/use-destination-summary"
import type { CardDestinations } from "@/lib/card-destinations"
import { useFormatters } from "@/lib/use-formatters"

type HistoryRowProps = {
  entry: CardDestinations & { changedAt: string }
  isCurrent: boolean
  /** Undefined when restoring the entry would change nothing. */
  onRestore: (() => void) | undefined
}

export function HistoryRow({ entry, isCurrent, onRestore }: HistoryRowProps) {
  const { t } = useTranslation()
  const { formatDateTime } = useFormatters()
  const { title, value } = useDestinationSummary()(entry)
  const count = entry.timeWindows.length
  const details = [formatDateTime(entry.changedAt)]
  if (count > 0) details.push(t("cardHistory.timeWindowCount", { count }))

  return (
    <ListRow
      title={title}
      subtitle={[value, details.join(" · ")].filter(Boolean).join("\n")}
      leading={<DestinationIcon type={entry.destType} size={36} />}
      titleAccessory={
        isCurrent && <Badge label={t("cardHistory.current")} tone="gray" />
      }
      trailing={
        onRestore && (
          <Button
            label={t("cardHistory.restore")}
            accessibilityLabel={t("cardHistory.restoreLabel", {
              destination: value || title,
            })}
            variant="secondary"
            size="small"
            className="px-3"
            onPress={onRestore}
          />
        )
      }
    />
  )
}
