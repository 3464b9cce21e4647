import type { PropsWithChildren } from "react"
import { View } from "react-native"
import { Surface } from "@/components/surface"
import { Text } from "@/components/text"

type PanelProps = PropsWithChildren<{ title: string; note: string }>

export function Panel({ title, note, children }: PanelProps) {
  return (
    <Surface>
      <View className="mb-2 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" variant="rowTitle" weight="bold">
          {title}
        </Text>
        <Text variant="secondary">{note}</Text>
      </View>
      {children}
    </Surface>
  )
}
