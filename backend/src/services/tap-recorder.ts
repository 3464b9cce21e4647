import type { Dependencies } from "../dependencies.ts"
import { isLockTimeout } from "../lib/database-errors.ts"
import { createGroupCommit } from "../lib/group-commit.ts"
import {
  listTappedCards,
  recordTaps,
  type Tap,
  type TappedCard,
} from "../repositories/taps.repository.ts"

export const MAX_QUEUED_TAP_COUNT = 1000

/** Resolves after the tap is committed, or has been logged as lost. */
export type RecordTap = (tap: Tap) => Promise<TappedCard | undefined>

function groupByCard(taps: Tap[]): Tap[][] {
  const codes = [...new Set(taps.map((tap) => tap.code))]
  return codes.map((code) => taps.filter((tap) => tap.code === code))
}

export function createTapRecorder({
  tapPool,
  clock,
  logger,
}: Dependencies): RecordTap {
  function logLostTaps(error: unknown, taps: Tap[]) {
    const lostTapCount = taps.filter((tap) => tap.isCounted).length
    logger.error({ err: error, lostTapCount }, "taps lost")
  }

  // After a lock timeout each card is tried alone, so that one locked row loses
  // only its own card's taps. No other failure is retried: after a broken
  // connection the statement may have committed.
  async function handleWriteError(error: unknown, taps: Tap[], now: Date) {
    const groups = groupByCard(taps)
    if (!isLockTimeout(error) || groups.length === 1) {
      return logLostTaps(error, taps)
    }
    await Promise.all(
      groups.map((cardTaps) =>
        recordTaps(tapPool, cardTaps, now).catch((retryError) =>
          logLostTaps(retryError, cardTaps),
        ),
      ),
    )
  }

  async function commitBatch(taps: Tap[]) {
    const now = clock.now()
    const cards = await recordTaps(tapPool, taps, now).catch(async (error) => {
      await handleWriteError(error, taps, now)
      // Customers reach the destination for as long as it can be read.
      return listTappedCards(tapPool, taps, now)
    })
    return new Map(cards.map((card) => [card.code, card]))
  }

  const submitTap = createGroupCommit({
    maxQueueLength: MAX_QUEUED_TAP_COUNT,
    commitBatch,
  })
  return async (tap) => (await submitTap(tap)).get(tap.code)
}
