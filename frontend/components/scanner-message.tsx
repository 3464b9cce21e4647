import { useState } from "react"
import { ScrollView, View } from "react-native"
import { Button, type Action } from "./button"
import { EmptyState } from "./empty-state"
import { Text } from "./text"

/** In a shorter area, the illustration would push the button out of view. */
const MIN_ILLUSTRATED_HEIGHT = 480

type ScannerMessageProps = { title: string; message: string; action: Action }

/** Takes the camera's place while it is unavailable. */
export function ScannerMessage(props: ScannerMessageProps) {
  const [height, setHeight] = useState(0)

  return (
    <ScrollView
      className="flex-1"
      contentContainerClassName="grow p-4"
      nestedScrollEnabled
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {height >= MIN_ILLUSTRATED_HEIGHT ? (
        <EmptyState illustration="camera" {...props} />
      ) : (
        <View className="grow justify-center gap-1.5">
          <Text role="heading" variant="section" className="text-center">
            {props.title}
          </Text>
          <Text color="text-muted" className="mb-2 text-center">
            {props.message}
          </Text>
          <Button {...props.action} />
        </View>
      )}
    </ScrollView>
  )
}
