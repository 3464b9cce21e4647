import { useRef } from "react"
import { useAdapters } from "@/providers/adapters-provider"

/** Repeats the key for the same body, so a retry is stored only once. */
export function useIdempotencyKey() {
  const { randomIds } = useAdapters()
  const lastAttempt = useRef<{ bodyJson: string; key: string }>(null)
  return {
    getHeaders(body: object) {
      const bodyJson = JSON.stringify(body)
      if (lastAttempt.current?.bodyJson !== bodyJson) {
        lastAttempt.current = { bodyJson, key: randomIds.createUuid() }
      }
      return { "Idempotency-Key": lastAttempt.current.key }
    },
    reset() {
      lastAttempt.current = null
    },
  }
}
