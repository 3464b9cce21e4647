import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { ChipGroup } from "@/components/chip-group"
import { IconButton } from "@/components/icon-button"
import { Screen } from "@/components/screen"
import { useExport } from "@/components/use-export"
import { useEnquirySummary } from "@/services/api/enquiries"
import {
  ENQUIRY_FILTERS,
  type EnquiryFilter,
} from "@/services/api/enquiry-cache"

import { EnquiriesEmptyState } from "./enquiries-empty-state"
import { EnquiryList } from "./enquiry-list"

export function EnquiriesScreen() {
  const { t } = useTranslation()
  const [filter, setFilter] = useState<EnquiryFilter>("all")
  const { data: summary } = useEnquirySummary()
  const { exportFile, pendingExport } = useExport()

  const filterOptions = ENQUIRY_FILTERS.map((value) => ({
    value,
    label:
      value === "new" && summary?.newCount
        ? t("enquiries.filters.newWithCount", { total: summary.newCount })
        : t(`enquiries.filters.${value}`),
  }))

  const emptyState = (
    <EnquiriesEmptyState filter={filter} onShowAll={() => setFilter("all")} />
  )

  return (
    <Screen
      title={t("enquiries.title")}
      isScrollable={false}
      headerAction={
        summary?.latestCreatedAt && (
          <IconButton
            icon="download-outline"
            variant="surface"
            label={t("exports.enquiries")}
            isBusy={pendingExport !== null}
            onPress={() => exportFile("enquiries.csv")}
          />
        )
      }
    >
      {summary?.latestCreatedAt !== null && (
        <View className="z-10 -mb-3 bg-background px-4 pb-2 pt-4">
          <ChipGroup
            options={filterOptions}
            value={filter}
            onChange={setFilter}
          />
        </View>
      )}
      {/* The key resets the scroll position for each filter. */}
      <EnquiryList key={filter} filter={filter} empty={emptyState} />
    </Screen>
  )
}
