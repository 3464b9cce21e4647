import { View } from "react-native"

type ProgressBarProps = {
  /** From 0 to 1. */
  value: number
  label: string
}

export function ProgressBar({ value, label }: ProgressBarProps) {
  const percent = Math.round(Math.min(Math.max(value, 0), 1) * 100)

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-surface-muted"
    >
      <View
        className="h-full rounded-full bg-chart"
        style={{ width: `${percent}%` }}
      />
    </View>
  )
}
