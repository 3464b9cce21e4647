import type { PropsWithChildren } from "react"
import { View } from "react-native"
import { Button, type Action } from "./button"
import { Illustration, type IllustrationName } from "./illustration"
import { Text } from "./text"

type EmptyStateProps = PropsWithChildren<{
  illustration: IllustrationName
  title: string
  message: string
  action?: Action
  secondaryAction?: Action
}>

export function EmptyState({
  illustration,
  title,
  message,
  action,
  secondaryAction,
  children,
}: EmptyStateProps) {
  return (
    <View className="grow justify-center gap-5 px-4 pb-12 pt-6">
      <Illustration name={illustration} />
      <View className="gap-1.5">
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        <Text color="text-muted" className="text-center">
          {message}
        </Text>
      </View>
      {children}
      <View className="gap-2">
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="text" {...secondaryAction} />}
      </View>
    </View>
  )
}
