import { createFakeAdapters } from "@/dev/fakes/fake-adapters"
import { createAppLockStore } from "./app-lock-store"

function createEnabledLock() {
  const { appState, biometrics } = createFakeAdapters()
  const { getState } = createAppLockStore(biometrics)
  getState().setEnabled(true)
  appState.subscribe(getState().handleAppStatus)

  function advanceTimeInState(status, durationMs) {
    appState.setStatus(status)
    jest.setSystemTime(Date.now() + durationMs)
    appState.setStatus("active")
  }
  return { getState, appState, biometrics, advanceTimeInState }
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

it.each([
  ["background", 59_999, false],
  ["background", 60_000, true],
  ["background", -3_600_000, true],
  ["inactive", 120_000, false],
])("after %s for %i ms, isLocked is %s", (status, durationMs, expected) => {
  const { getState, advanceTimeInState } = createEnabledLock()

  advanceTimeInState(status, durationMs)

  expect(getState().isLocked).toBe(expected)
})

it("does not add up separate stays in the background", () => {
  const { getState, advanceTimeInState } = createEnabledLock()

  advanceTimeInState("background", 40_000)
  advanceTimeInState("background", 40_000)

  expect(getState().isLocked).toBe(false)
})

it("stays unlocked while disabled", () => {
  const { getState, advanceTimeInState } = createEnabledLock()
  getState().setEnabled(false)

  advanceTimeInState("background", 120_000)

  expect(getState().isLocked).toBe(false)
})

it.each([
  ["success", false],
  ["cancelled", true],
  ["failed", true],
  ["locked_out", true],
])("after a prompt ends in %s, isLocked is %s", async (result, expected) => {
  const { getState, biometrics } = createEnabledLock()
  biometrics.result = result
  getState().lock()

  await getState().authenticate("Unlock")

  expect(getState()).toMatchObject({ isLocked: expected, isPromptDue: false })
})

it.each([
  ["success", false],
  ["cancelled", true],
])(
  "after 90 s on Android's passcode screen and %s, isLocked is %s",
  async (result, expected) => {
    const { getState, biometrics } = createEnabledLock()
    biometrics.statusDuringPrompt = "background"
    biometrics.answerPrompt = async () => {
      jest.advanceTimersByTime(90_000)
      return result
    }

    await getState().authenticate("Confirm")

    expect(getState()).toMatchObject({ isLocked: expected, isPromptDue: false })
  },
)

it("opens one prompt for two simultaneous requests", async () => {
  const { getState, biometrics } = createEnabledLock()

  await Promise.all([
    getState().authenticate("A"),
    getState().authenticate("B"),
  ])

  expect(biometrics.promptMessages).toEqual(["A"])
})
