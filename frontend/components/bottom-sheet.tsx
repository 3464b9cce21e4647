import { useIsFocused } from "@react-navigation/native"
import { useRef, type PropsWithChildren, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Animated, {
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { Backdrop, DismissArea, OVERLAY_TRANSITION_MS } from "./backdrop"
import { FormScrollView } from "./form-scroll-view"
import { IconButton } from "./icon-button"
import { KeyboardAvoidingArea } from "./keyboard-avoiding-area"
import { Overlay } from "./overlay"
import { Text } from "./text"
import { useAnnouncement } from "./use-announcement"

const DISMISS_DRAG_DISTANCE = 80

type SheetPanelProps = PropsWithChildren<{
  title: string
  onClose: () => void
  /** Stays in view above the keyboard. */
  footer?: ReactNode
}>

type BottomSheetProps = SheetPanelProps & { isVisible: boolean }

/**
 * The children mount on opening. Keep a text input's state among them or in a
 * FormField: state from outside arrives a render late, which moves the cursor.
 */
export function BottomSheet({ isVisible, ...panelProps }: BottomSheetProps) {
  const isScreenFocused = useIsFocused()
  if (!isVisible) return null

  return (
    <Overlay onRequestClose={panelProps.onClose} isHidden={!isScreenFocused}>
      <SheetPanel {...panelProps} />
    </Overlay>
  )
}

function SheetPanel({ title, onClose, footer, children }: SheetPanelProps) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const dragStartY = useRef(0)
  const dragDistance = useSharedValue(0)
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: dragDistance.get() }],
  }))
  useAnnouncement(title)

  return (
    <>
      <Backdrop />
      <KeyboardAvoidingArea bottomInset={insets.bottom}>
        <Animated.View
          entering={SlideInDown.duration(OVERLAY_TRANSITION_MS)}
          exiting={SlideOutDown.duration(OVERLAY_TRANSITION_MS)}
          style={{
            flex: 1,
            justifyContent: "flex-end",
            paddingTop: insets.top + 16,
          }}
        >
          <DismissArea onPress={onClose} />
          <Animated.View style={[{ flexShrink: 1 }, dragStyle]}>
            <View
              role="dialog"
              aria-label={title}
              className="shrink rounded-t-3xl bg-surface"
              style={{ paddingBottom: insets.bottom }}
            >
              <View
                onStartShouldSetResponder={() => true}
                onResponderGrant={({ nativeEvent }) => {
                  dragStartY.current = nativeEvent.pageY
                }}
                onResponderMove={({ nativeEvent }) =>
                  dragDistance.set(
                    Math.max(0, nativeEvent.pageY - dragStartY.current),
                  )
                }
                onResponderEnd={() => {
                  if (dragDistance.get() > DISMISS_DRAG_DISTANCE) onClose()
                  dragDistance.set(withTiming(0))
                }}
              >
                <View className="mt-2 h-1 w-10 self-center rounded-full bg-input-border/40" />
                <View className="flex-row items-center gap-2 py-1 pl-4 pr-2">
                  <Text
                    role="heading"
                    variant="screenTitle"
                    weight="bold"
                    numberOfLines={3}
                    className="flex-1"
                  >
                    {title}
                  </Text>
                  <IconButton
                    icon="close"
                    label={t("common.close")}
                    onPress={onClose}
                  />
                </View>
              </View>
              <FormScrollView
                alwaysBounceVertical={false}
                contentContainerClassName="gap-3 px-4 pb-4 pt-1"
              >
                {children}
              </FormScrollView>
              {footer && <View className="gap-2 px-4 pb-4 pt-2">{footer}</View>}
            </View>
          </Animated.View>
        </Animated.View>
      </KeyboardAvoidingArea>
    </>
  )
}
