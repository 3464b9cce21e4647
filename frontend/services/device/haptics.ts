import * as Haptics from "expo-haptics"
import type { HapticKind, HapticsAdapter } from "./types/system"

const { Success, Warning, Error: Failure } = Haptics.NotificationFeedbackType

const PLAYERS: Record<HapticKind, () => Promise<void>> = {
  success: () => Haptics.notificationAsync(Success),
  warning: () => Haptics.notificationAsync(Warning),
  error: () => Haptics.notificationAsync(Failure),
  selection: () => Haptics.selectionAsync(),
}

export function createHapticsAdapter(): HapticsAdapter {
  return {
    play(kind) {
      // A phone without a vibration motor must not fail the action.
      PLAYERS[kind]().catch(() => undefined)
    },
  }
}
