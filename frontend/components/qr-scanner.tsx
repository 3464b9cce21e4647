import { useIsFocused } from "@react-navigation/native"
import { useEffect, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { createScanFilter } from "@/lib/scan-filter"
import { useAdapters } from "@/providers/adapters-provider"
import { useAppLock } from "@/store/app-lock-store"
import { IconButton } from "./icon-button"
import { ScannerMessage } from "./scanner-message"
import { Text } from "./text"
import { useAppStatus } from "./use-app-status"
import { useCameraPermission } from "./use-camera-permission"
import { Viewfinder } from "./viewfinder"

type QrScannerProps = {
  /** Called once for a code, however long it stays in view. */
  onScan: (content: string) => void
  /** Says what to point the camera at. */
  hint: string
  /** Ignores codes. After resuming, the last code can be reported again. */
  isPaused?: boolean
}

/** Fills its parent with the camera, or with why the camera is unavailable. */
export function QrScanner(props: QrScannerProps) {
  const { t } = useTranslation()
  const { links } = useAdapters()
  const { permission, requestPermission } = useCameraPermission()
  const [hasCameraFailed, setHasCameraFailed] = useState(false)

  if (permission === undefined) {
    return <View className="flex-1 bg-on-primary" />
  }
  if (permission !== "granted") {
    return (
      <ScannerMessage
        title={t("scanner.denied.title")}
        message={t(`scanner.denied.${permission}`)}
        action={
          permission === "blocked"
            ? {
                label: t("common.openSettings"),
                icon: "settings-outline",
                onPress: () => void links.openAppSettings(),
              }
            : { label: t("scanner.allow"), onPress: requestPermission }
        }
      />
    )
  }
  if (hasCameraFailed) {
    return (
      <ScannerMessage
        title={t("scanner.failed.title")}
        message={t("scanner.failed.message")}
        action={{
          label: t("common.retry"),
          onPress: () => setHasCameraFailed(false),
        }}
      />
    )
  }
  return <LiveScanner {...props} onError={() => setHasCameraFailed(true)} />
}

type LiveScannerProps = QrScannerProps & { onError: () => void }

function LiveScanner({ onScan, hint, isPaused, onError }: LiveScannerProps) {
  const { t } = useTranslation()
  const { camera, haptics } = useAdapters()
  const [isTorchOn, setIsTorchOn] = useState(false)
  const isFocused = useIsFocused()
  const isInBackground = useAppStatus() === "background"
  const isLocked = useAppLock((state) => state.isLocked)
  const isNewScan = useRef(createScanFilter())

  useEffect(() => {
    if (!isPaused) isNewScan.current = createScanFilter()
  }, [isPaused])

  function handleScan(content: string) {
    if (isPaused || !isNewScan.current(content, Date.now())) return
    haptics.play("selection")
    onScan(content)
  }

  return (
    <View className="flex-1 overflow-hidden bg-on-primary">
      {isFocused && !isInBackground && !isLocked ? (
        <camera.QrCamera
          isTorchOn={isTorchOn}
          onScan={handleScan}
          onError={onError}
        />
      ) : null}
      <Viewfinder>
        <Text
          color="on-inverse"
          weight="semibold"
          className="shrink text-center"
        >
          {hint}
        </Text>
        <View className="rounded-full border border-on-inverse-muted">
          <IconButton
            icon={isTorchOn ? "flashlight" : "flashlight-outline"}
            label={t(isTorchOn ? "scanner.torchOff" : "scanner.torchOn")}
            variant={isTorchOn ? "primary" : "overlay"}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      </Viewfinder>
    </View>
  )
}
