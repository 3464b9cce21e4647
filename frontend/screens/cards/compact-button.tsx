import { Button } from "@/components/button"
import type { IconName } from "@/components/icon"
import { IconButton } from "@/components/icon-button"
import { useHasShortLabels } from "./use-has-short-labels"

type CompactButtonProps = {
  label: string
  icon: IconName
  variant: "inverse" | "text"
  onPress: () => void
}

/** Shows only its icon where the label would crowd the rest of the row. */
export function CompactButton({ variant, ...action }: CompactButtonProps) {
  return useHasShortLabels() ? (
    <Button {...action} variant={variant} size="small" />
  ) : (
    <IconButton {...action} variant={variant === "text" ? "tint" : variant} />
  )
}
