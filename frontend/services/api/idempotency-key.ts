import { useRef } from "react"
import { useAdapters } from "@/providers/adapters-provider"

/** Repeats the key for the same body, so a retry is stored only once. */
export function useIdempotencyKey() {
  const { randomIds } = useAdapters()
  const keysByBody = useRef(new Map<string, string>())
  return {
    getHeaders(body: object) {
      const bodyJson = JSON.stringify(body)
      const key = keysByBody.current.get(bodyJson) ?? randomIds.createUuid()
      keysByBody.current.set(bodyJson, key)
      return { "Idempotency-Key": key }
    },
    reset() {
      keysByBody.current.clear()
    },
  }
}
