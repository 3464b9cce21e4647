import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Badge } from "@/components/badge"
import { DestinationIcon } from "@/components/destination-icon"
import { GroupedList } from "@/components/grouped-list"
import { Icon } from "@/components/icon"
import { ListRow } from "@/components/list-row"
import { Notice } from "@/components/notice"
import { ProgressBar } from "@/components/progress-bar"
import { QrScanner } from "@/components/qr-scanner"
import { Text } from "@/components/text"
import { sortCardsByName } from "@/lib/card-search"
import type { Card } from "@/services/api/cards"
import { CheckResult } from "./check-result"
import type { Checklist } from "./use-card-checklist"

function CheckMark({ isChecked }: { isChecked: boolean }) {
  const { t } = useTranslation()
  const label = isChecked ? t("checkCards.checked") : t("checkCards.remaining")

  return (
    <View accessible role="img" aria-label={label}>
      <Icon
        name={isChecked ? "checkmark-circle" : "ellipse-outline"}
        size={24}
        color={isChecked ? "success" : "input-border"}
      />
    </View>
  )
}

type CardChecklistProps = { cards: Card[]; checklist: Checklist }

export function CardChecklist({ cards, checklist }: CardChecklistProps) {
  const { t } = useTranslation()
  const {
    latestCheck,
    checkedIds,
    warningCount,
    recordScan,
    restartChecklist,
  } = checklist
  const isChecked = (card: Card) => checkedIds.has(card.id)
  const remainingFirst = sortCardsByName(cards).sort(
    (a, b) => Number(isChecked(a)) - Number(isChecked(b)),
  )
  const progress = t("checkCards.progress", {
    checked: checkedIds.size,
    total: cards.length,
  })

  const header = (
    <>
      <View className="flex-row items-center gap-3">
        <Text variant="label" isTabular className="shrink">
          {progress}
        </Text>
        <View className="min-w-10 flex-1">
          <ProgressBar
            value={checkedIds.size / cards.length}
            label={progress}
          />
        </View>
        {warningCount > 0 && (
          <Badge
            label={t("checkCards.warningCount", { count: warningCount })}
            tone="red"
          />
        )}
      </View>
      {checklist.isComplete && (
        <Notice
          tone={warningCount > 0 ? "warning" : "success"}
          icon={warningCount > 0 ? "warning" : "shield-checkmark"}
          title={t("checkCards.complete")}
          message={
            warningCount > 0
              ? t("checkCards.warnings", { count: warningCount })
              : t("checkCards.noWarnings")
          }
          action={{ label: t("checkCards.restart"), onPress: restartChecklist }}
        />
      )}
    </>
  )

  return (
    <>
      <View className="h-[45%] min-h-64">
        <QrScanner hint={t("checkCards.instruction")} onScan={recordScan} />
      </View>
      <View className="px-4 pt-3">
        {latestCheck ? (
          <CheckResult check={latestCheck} />
        ) : (
          <Notice
            icon="shield-checkmark"
            message={t("checkCards.introduction")}
          />
        )}
      </View>
      <View className="flex-1">
        <GroupedList
          data={remainingFirst}
          keyExtractor={({ id }) => id}
          header={header}
          renderItem={(card) => (
            <ListRow
              title={card.name}
              leading={<DestinationIcon type={card.destType} size={36} />}
              trailing={<CheckMark isChecked={isChecked(card)} />}
            />
          )}
        />
      </View>
    </>
  )
}
