import type { PropsWithChildren } from "react"
import { ScrollView, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { OVERLAY_SHADOW } from "@/theme/shadows"
import { Backdrop, DismissArea } from "./backdrop"
import { Overlay } from "./overlay"
import { Text } from "./text"
import { useAnnouncement } from "./use-announcement"

type DialogPanelProps = PropsWithChildren<{
  title: string
  message?: string
  onClose: () => void
}>

type DialogProps = DialogPanelProps & { isVisible: boolean }

export function Dialog({ isVisible, ...panelProps }: DialogProps) {
  if (!isVisible) return null

  return (
    <Overlay onRequestClose={panelProps.onClose}>
      <DialogPanel {...panelProps} />
    </Overlay>
  )
}

export function DialogPanel({
  title,
  message,
  onClose,
  children,
}: DialogPanelProps) {
  const insets = useSafeAreaInsets()
  useAnnouncement(title)

  return (
    <View
      className="flex-1 items-center justify-center px-6"
      style={{ paddingTop: insets.top + 16, paddingBottom: insets.bottom + 16 }}
    >
      <Backdrop />
      <DismissArea onPress={onClose} />
      <View
        role="dialog"
        aria-label={title}
        className="w-full max-w-sm shrink rounded-3xl border border-divider bg-surface"
        style={OVERLAY_SHADOW}
      >
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerClassName="gap-2 p-5"
        >
          <View className="mb-2 gap-1.5">
            <Text role="heading" variant="screenTitle" weight="bold">
              {title}
            </Text>
            {message ? <Text color="text-muted">{message}</Text> : null}
          </View>
          {children}
        </ScrollView>
      </View>
    </View>
  )
}
