import { useMemo } from "react"
import { AccessibilityInfo, StyleSheet, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from "react-native-toast-message"
import { useAdapters } from "@/providers/adapters-provider"
import { OVERLAY_SHADOW } from "@/theme/shadows"
import { Icon, type IconName } from "./icon"
import { KeyboardAvoidingArea } from "./keyboard-avoiding-area"
import { Text } from "./text"

// Clears the tab bar and a screen's footer button.
const BOTTOM_CLEARANCE = 88
const ERROR_VISIBILITY_MS = 6000
const VISIBILITY_MS = 3000

function renderToast(
  icon: IconName,
  { text1, type, isVisible }: ToastConfigParams<unknown>,
) {
  if (!isVisible) return null
  const isError = type === "error"

  return (
    <View
      role="alert"
      className={`pointer-events-none mx-4 max-w-[92%] flex-row items-center gap-2.5 rounded-control px-4 py-3 ${isError ? "bg-danger" : "bg-text"}`}
      style={OVERLAY_SHADOW}
    >
      <Icon
        name={icon}
        size={20}
        color={isError ? "on-danger" : "background"}
      />
      <Text
        weight="medium"
        color={isError ? "on-danger" : "background"}
        className="shrink"
      >
        {text1}
      </Text>
    </View>
  )
}

const TOAST_CONFIG: ToastConfig = {
  success: (params) => renderToast("checkmark-circle", params),
  error: (params) => renderToast("alert-circle", params),
  info: (params) => renderToast("information-circle", params),
}

/** The library avoids the keyboard on iOS only, so the area does it for both. */
export function ToastContainer() {
  const insets = useSafeAreaInsets()

  return (
    <View className="pointer-events-none" style={StyleSheet.absoluteFill}>
      <KeyboardAvoidingArea bottomInset={insets.bottom}>
        <View className="flex-1">
          <Toast
            config={TOAST_CONFIG}
            position="bottom"
            bottomOffset={insets.bottom + BOTTOM_CLEARANCE}
            avoidKeyboard={false}
            swipeable={false}
          />
        </View>
      </KeyboardAvoidingArea>
    </View>
  )
}

export function useToast() {
  const { haptics } = useAdapters()

  return useMemo(() => {
    function showToast(type: "success" | "error" | "info", text: string) {
      const visibilityTime =
        type === "error" ? ERROR_VISIBILITY_MS : VISIBILITY_MS
      Toast.show({ type, text1: text, visibilityTime })
      AccessibilityInfo.announceForAccessibility(text)
      if (type !== "info") haptics.play(type)
    }

    return {
      showSuccess: (text: string) => showToast("success", text),
      showError: (text: string) => showToast("error", text),
      showInfo: (text: string) => showToast("info", text),
    }
  }, [haptics])
}
