import type { PropsWithChildren } from "react"
import { View } from "react-native"

import { Text } from "@/components/text"

type EditorSectionProps = PropsWithChildren<{ title: string; hint?: string }>

export function EditorSection({ title, hint, children }: EditorSectionProps) {
  return (
    <View className="mb-3 gap-3">
      <View>
        <Text role="heading" variant="section">
          {title}
        </Text>
        {hint && <Text variant="secondary">{hint}</Text>}
      </View>
      {children}
    </View>
  )
}
