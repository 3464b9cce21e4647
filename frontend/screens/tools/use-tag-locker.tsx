import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useConfirm } from "@/components/confirm"
import { decodeRecords } from "@/lib/ndef"
import {
  getLockObstacle,
  lockTag,
  verifyLock,
  type LockObstacle,
  type LockOutcome,
} from "@/lib/tag-operations"
import { useAdapters } from "@/providers/adapters-provider"
import type { NfcTag } from "@/services/device/types/nfc"
import { TagRecordValue } from "./tag-record-row"
import type { NfcSession } from "./use-nfc-session"

type LockState =
  { step: "start" } | { step: "review" | "unverified" | "locked"; tag: NfcTag }

export function useTagLocker(session: NfcSession) {
  const { t } = useTranslation()
  const { haptics } = useAdapters()
  const confirmTwice = useLockConfirmations()
  const [state, setState] = useState<LockState>({ step: "start" })

  function reportProblem(code: Exclude<LockObstacle | LockOutcome, "locked">) {
    if (code === "unsupported") return session.reportFailure(code)
    session.reportProblem({
      title: t(`tools.lock.problems.${code}.title`),
      message: t(`tools.lock.problems.${code}.message`),
    })
  }

  function applyOutcome(tag: NfcTag, outcome: LockOutcome | null) {
    if (outcome === "locked") {
      haptics.play("success")
      setState({ step: "locked", tag: { ...tag, access: "read_only" } })
    } else if (outcome) {
      if (outcome === "not_locked") setState({ step: "review", tag })
      reportProblem(outcome)
    }
  }

  async function readTag() {
    setState({ step: "start" })
    const tag = await session.runOperation(
      t("tools.nfc.prompts.hold"),
      (connection) => connection.readTag(),
    )
    if (!tag) return
    const obstacle = getLockObstacle(tag)
    if (obstacle) reportProblem(obstacle)
    else setState({ step: "review", tag })
  }

  async function checkLock(tag: NfcTag) {
    setState({ step: "unverified", tag })
    const outcome = await session.runOperation(
      t("tools.nfc.prompts.verifyLock"),
      (connection) => verifyLock(connection, tag),
    )
    applyOutcome(tag, outcome ?? "unverified")
  }

  async function confirmAndLock(tag: NfcTag) {
    if (!(await confirmTwice(tag))) return
    const outcome = await session.runOperation(
      t("tools.nfc.prompts.lock"),
      (connection) => lockTag(connection, tag),
    )
    if (outcome === "unverified") await checkLock(tag)
    else applyOutcome(tag, outcome)
  }

  return { state, readTag, confirmAndLock, checkLock }
}

function useLockConfirmations() {
  const { t } = useTranslation()
  const confirm = useConfirm()

  return async function confirmTwice(tag: NfcTag): Promise<boolean> {
    const isFirstConfirmed = await confirm({
      title: t("tools.lock.firstConfirmation.title"),
      message: t("tools.lock.firstConfirmation.message", { id: tag.id }),
      confirmLabel: t("common.continue"),
      content: (
        <View className="gap-2 rounded-control bg-accent-tint p-3">
          {decodeRecords(tag.records).map((record, index) => (
            <TagRecordValue key={index} record={record} />
          ))}
        </View>
      ),
    })
    if (!isFirstConfirmed) return false

    return confirm({
      title: t("tools.lock.secondConfirmation.title"),
      message: t("tools.lock.secondConfirmation.message"),
      confirmLabel: t("tools.lock.secondConfirmation.action"),
      isDestructive: true,
    })
  }
}
