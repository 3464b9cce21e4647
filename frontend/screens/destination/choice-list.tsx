import type { ReactNode } from "react"
import { View } from "react-native"
import { ListGroup } from "@/components/list-group"

/** Outlines a ListGroup, which is otherwise invisible on a white sheet. */
export function ChoiceList({ children }: { children: ReactNode }) {
  return (
    <View className="overflow-hidden rounded-card border border-divider">
      <ListGroup>{children}</ListGroup>
    </View>
  )
}
