import { useState } from "react"
import { useTranslation } from "react-i18next"
import { Button } from "@/components/button"
import { Divider } from "@/components/divider"
import { Surface } from "@/components/surface"
import { useFormatters } from "@/lib/use-formatters"
import type { Card } from "@/services/api/cards"
import { useMenus } from "@/services/api/menus"
import { DestinationOverview } from "../destination/destination-overview"
import { DestinationSheet } from "../destination/destination-sheet"
import { MenuEditorSheet } from "../menus/menu-editor-sheet"
import { useLiveTimeWindow } from "../time-windows/use-live-time-window"

export function DestinationPanel({ card }: { card: Card }) {
  const { t } = useTranslation()
  const { formatClockTime } = useFormatters()
  const liveWindow = useLiveTimeWindow(card)
  const menu = useMenus().data?.find(({ id }) => id === card.menuId)
  const [openSheet, setOpenSheet] = useState<"destination" | "menu" | null>(
    null,
  )
  const closeSheet = () => setOpenSheet(null)

  function getLabel(): string {
    if (card.suspensionReason !== null)
      return t("cardDetail.opensAfterSuspension")
    if (card.state === "paused") return t("cardDetail.opensWhenResumed")
    return liveWindow ? t("cardDetail.otherTimes") : t("cardDetail.opens")
  }

  return (
    <Surface className="gap-3">
      {liveWindow && (
        <>
          <DestinationOverview
            label={t("cardDetail.opensNow", {
              time: formatClockTime(liveWindow.endMinute),
            })}
            destination={liveWindow}
          />
          <Divider />
        </>
      )}
      <DestinationOverview label={getLabel()} destination={card} />
      <Button
        label={t("destination.change")}
        onPress={() => setOpenSheet("destination")}
      />
      {menu && (
        <Button
          label={t("menus.replaceFiles")}
          icon="cloud-upload-outline"
          variant="secondary"
          size="small"
          onPress={() => setOpenSheet("menu")}
        />
      )}
      {openSheet === "destination" && (
        <DestinationSheet cards={[card]} onClose={closeSheet} />
      )}
      {openSheet === "menu" && (
        <MenuEditorSheet menu={menu} onClose={closeSheet} />
      )}
    </Surface>
  )
}
