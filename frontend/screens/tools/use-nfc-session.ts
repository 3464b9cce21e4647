import { useEffect, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { Keyboard } from "react-native"
import { useToast } from "@/components/toast"
import { useAppStatus } from "@/components/use-app-status"
import { useAdapters } from "@/providers/adapters-provider"
import type { TagConnection } from "@/services/device/types/nfc"
import { useNfcAvailability } from "./nfc-availability"

type NfcProblem = { title: string; message: string }

export type NfcSession = ReturnType<typeof useNfcSession>

/** Runs one tag operation at a time. `NfcSessionStatus` shows its state. */
export function useNfcSession() {
  const { t } = useTranslation()
  const { nfc, haptics } = useAdapters()
  const toast = useToast()
  const availability = useNfcAvailability()
  const isInBackground = useAppStatus() === "background"
  const [promptMessage, setPromptMessage] = useState<string | null>(null)
  const [problem, setProblem] = useState<NfcProblem | null>(null)
  const abortController = useRef<AbortController | null>(null)

  // A session must not act on a tag after the owner has left the screen or app.
  useEffect(() => () => abortController.current?.abort(), [isInBackground])

  useEffect(
    () => (availability === "enabled" ? nfc.reserveReader() : undefined),
    [availability, nfc],
  )

  function reportProblem(newProblem: NfcProblem) {
    haptics.play("error")
    setProblem(newProblem)
  }

  /** Resolves null when the session ends without a result. */
  async function runOperation<Value>(
    message: string,
    operation: (connection: TagConnection) => Promise<Value>,
  ): Promise<Value | null> {
    if (abortController.current) return null
    abortController.current = new AbortController()
    Keyboard.dismiss()
    setProblem(null)
    setPromptMessage(message)

    const result = await nfc.runSession(
      { promptMessage: message, signal: abortController.current.signal },
      operation,
    )
    abortController.current = null
    setPromptMessage(null)
    if (result.ok) return result.value

    if (result.error === "cancelled") toast.showInfo(t("tools.nfc.cancelled"))
    else reportFailure(result.error)
    return null
  }

  function reportFailure(
    failure: "timeout" | "tag_lost" | "failed" | "unsupported",
  ) {
    reportProblem({
      title: t(`tools.nfc.failures.${failure}.title`),
      message: t(`tools.nfc.failures.${failure}.message`),
    })
  }

  return {
    availability,
    promptMessage,
    problem,
    /** For the button that starts an operation. */
    buttonState: {
      isBusy: promptMessage !== null,
      isDisabled: availability === "disabled" || availability === "unsupported",
    },
    runOperation,
    reportProblem,
    reportFailure,
    cancel: () => abortController.current?.abort(),
  }
}
