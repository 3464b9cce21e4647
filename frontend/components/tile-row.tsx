import { Children, type PropsWithChildren } from "react"
import { useWindowDimensions, View } from "react-native"

const MIN_TILE_WIDTH = 138

/** Equal tiles side by side, stacked when a large font would break words. */
export function TileRow({ children }: PropsWithChildren) {
  const { fontScale } = useWindowDimensions()

  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.map(children, (tile) => (
        <View
          className="shrink grow"
          style={{ flexBasis: MIN_TILE_WIDTH * fontScale }}
        >
          {tile}
        </View>
      ))}
    </View>
  )
}
