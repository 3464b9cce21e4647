import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useConfirm } from "@/components/confirm"
import { decodeRecords } from "@/lib/ndef"
import {
  getLockError,
  lockTag,
  verifyLock,
  type LockError,
  type LockOutcome,
} from "@/lib/tag-operations"
import { useAdapters } from "@/providers/adapters-provider"
import type { NfcTag } from "@/services/device/types/nfc"
import { TagRecordValue } from "./tag-record-row"
import type { NfcSession } from "./use-nfc-session"

type LockState =
  | { step: "start" }
  | { step: "review" | "confirming" | "unverified" | "locked"; tag: NfcTag }

export function useTagLocker(session: NfcSession) {
  const { t } = useTranslation()
  const { haptics } = useAdapters()
  const confirmContent = useContentConfirmation()
  const [state, setState] = useState<LockState>({ step: "start" })

  function reportProblem(code: Exclude<LockError | LockOutcome, "locked">) {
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
    const lockError = getLockError(tag)
    if (lockError) reportProblem(lockError)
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

  async function startConfirming(tag: NfcTag) {
    if (await confirmContent(tag)) setState({ step: "confirming", tag })
  }

  function stopConfirming(tag: NfcTag) {
    setState({ step: "review", tag })
  }

  async function lockConfirmedTag(tag: NfcTag) {
    stopConfirming(tag)
    const outcome = await session.runOperation(
      t("tools.nfc.prompts.lock"),
      (connection) => lockTag(connection, tag),
    )
    if (outcome === "unverified") await checkLock(tag)
    else applyOutcome(tag, outcome)
  }

  return {
    state,
    readTag,
    startConfirming,
    stopConfirming,
    lockConfirmedTag,
    checkLock,
  }
}

function useContentConfirmation() {
  const { t } = useTranslation()
  const confirm = useConfirm()

  return function confirmContent(tag: NfcTag): Promise<boolean> {
    return confirm({
      title: t("tools.lock.firstConfirmation.title"),
      message: t("tools.lock.firstConfirmation.message", { id: tag.id }),
      confirmLabel: t("common.continue"),
      content: (
        <View className="gap-2 rounded-control border border-divider p-3">
          {decodeRecords(tag.records).map((record, index) => (
            <TagRecordValue key={index} record={record} />
          ))}
        </View>
      ),
    })
  }
}
