import { View } from "react-native"
import { Icon } from "./icon"
import { Text } from "./text"

type FieldErrorProps = { message: string }

export function FieldError({ message }: FieldErrorProps) {
  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      className="flex-row gap-1.5"
    >
      <View className="pt-0.5">
        <Icon name="alert-circle" size={16} color="danger" />
      </View>
      <Text variant="secondary" color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  )
}
