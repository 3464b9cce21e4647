import { Pressable, Text, View } from "react-native"
import { useStore } from "zustand"
import type { FakeAdapters } from "../fakes/fake-adapters"
import { PreviewButton } from "./preview-button"
import { dialogStore } from "./preview-dialog"
import { PreviewDialogView } from "./preview-dialog-view"
import { promptForQrCode, promptForTag } from "./preview-prompts"
import { styles } from "./preview-styles"

type PreviewSystemUiProps = { adapters: Omit<FakeAdapters, "push"> }

/** Draws what the operating system would, and the simulated hardware's controls. */
export function PreviewSystemUi({ adapters }: PreviewSystemUiProps) {
  const { camera, nfc, localNotifications } = adapters
  const dialog = useStore(dialogStore)
  const isCameraRunning = useStore(camera.viewStore, (view) => view !== null)
  const isWaitingForTag = useStore(nfc.sessionStore, (s) => s.resolve !== null)
  const notification = useStore(localNotifications.trayStore).at(-1)

  return (
    <>
      <View testID="fake-controls" style={styles.topArea}>
        {notification ? (
          <View style={[styles.control, styles.banner]}>
            <Pressable
              testID="fake-notification"
              role="button"
              style={styles.bannerBody}
              onPress={() => localNotifications.press(notification)}
            >
              <Text style={styles.title}>{notification.title}</Text>
              <Text style={styles.detail}>{notification.body}</Text>
            </Pressable>
            <PreviewButton
              label="Clear"
              onPress={() => void localNotifications.dismissAll()}
            />
          </View>
        ) : null}
        {isCameraRunning ? (
          <PreviewButton
            label="Simulate QR"
            onPress={() => void promptForQrCode(adapters)}
          />
        ) : null}
        {isWaitingForTag ? (
          <PreviewButton
            label="Simulate tag"
            onPress={() => void promptForTag(adapters)}
          />
        ) : null}
      </View>
      {dialog ? <PreviewDialogView dialog={dialog} /> : null}
    </>
  )
}
