import { useTranslation } from "react-i18next"
import { Button } from "@/components/button"
import { EmptyState } from "@/components/empty-state"
import { Notice } from "@/components/notice"
import { Screen } from "@/components/screen"
import type { ScreenProps } from "@/navigation/route-params"
import { FinalLockDialog } from "./final-lock-dialog"
import { NfcSessionStatus } from "./nfc-session-status"
import { TagDetails } from "./tag-details"
import { useNfcSession } from "./use-nfc-session"
import { useTagLocker } from "./use-tag-locker"

export function LockTagScreen({ navigation }: ScreenProps<"LockTag">) {
  const { t } = useTranslation()
  const session = useNfcSession()
  const locker = useTagLocker(session)
  const { state } = locker

  function renderMainAction() {
    switch (state.step) {
      case "start":
        return (
          <Button
            label={t("tools.lock.read")}
            icon="radio-outline"
            onPress={() => void locker.readTag()}
            {...session.buttonState}
          />
        )
      case "review":
      case "confirming":
        return (
          <Button
            label={t("tools.lock.action")}
            icon="lock-closed"
            variant="danger"
            onPress={() => void locker.startConfirming(state.tag)}
            {...session.buttonState}
          />
        )
      case "unverified":
        return (
          <Button
            label={t("tools.lock.verify")}
            onPress={() => void locker.checkLock(state.tag)}
            {...session.buttonState}
          />
        )
      case "locked":
        return <Button label={t("common.done")} onPress={navigation.goBack} />
    }
  }

  return (
    <Screen
      title={t("tools.lock.title")}
      footer={
        <>
          {renderMainAction()}
          {state.step === "start" ? null : (
            <Button
              label={t("tools.lock.otherTag")}
              variant="text"
              isDisabled={session.buttonState.isDisabled}
              onPress={() => void locker.readTag()}
            />
          )}
        </>
      }
    >
      <NfcSessionStatus session={session} />
      {state.step === "locked" ? (
        <Notice
          tone="success"
          title={t("tools.lock.doneTitle")}
          message={t("tools.lock.doneMessage")}
        />
      ) : null}
      {state.step === "start" ? (
        <EmptyState
          illustration="lock"
          title={t("tools.lock.introTitle")}
          message={t("tools.lock.introMessage")}
        />
      ) : (
        <TagDetails tag={state.tag} />
      )}
      {state.step === "review" ? (
        <Notice tone="danger" message={t("tools.lock.warning")} />
      ) : null}
      {state.step === "confirming" ? (
        <FinalLockDialog
          onConfirm={() => void locker.lockConfirmedTag(state.tag)}
          onCancel={() => locker.stopConfirming(state.tag)}
        />
      ) : null}
    </Screen>
  )
}
