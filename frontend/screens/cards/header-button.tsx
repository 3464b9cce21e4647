import { Button } from "@/components/button"
import type { IconName } from "@/components/icon"
import { IconButton } from "@/components/icon-button"
import { useHasShortLabels } from "./use-has-short-labels"

type HeaderButtonProps = { label: string; icon: IconName; onPress: () => void }

/** Shows only its icon where the label would crowd the screen's title. */
export function HeaderButton(props: HeaderButtonProps) {
  return useHasShortLabels() ? (
    <Button {...props} variant="inverse" size="small" />
  ) : (
    <IconButton {...props} variant="inverse" />
  )
}
