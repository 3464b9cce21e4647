import { Children, type PropsWithChildren } from "react"
import { View } from "react-native"
import { Divider } from "./divider"
import { Surface } from "./surface"
import { Text } from "./text"

type ListGroupProps = PropsWithChildren<{
  title?: string
  footnote?: string
}>

/** A card of a few rows. Use GroupedList for a list that can grow. */
export function ListGroup({ title, footnote, children }: ListGroupProps) {
  return (
    <View className="gap-2">
      {title && (
        <Text
          role="heading"
          variant="label"
          color="text-muted"
          className="mt-2 px-1"
        >
          {title}
        </Text>
      )}
      <Surface isPadded={false}>
        {Children.map(Children.toArray(children), (row, index) => (
          <>
            {index > 0 && <Divider className="mx-4" />}
            {row}
          </>
        ))}
      </Surface>
      {footnote && (
        <Text variant="secondary" className="px-1">
          {footnote}
        </Text>
      )}
    </View>
  )
}
