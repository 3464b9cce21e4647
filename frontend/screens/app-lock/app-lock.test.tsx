import { act, fireEvent, screen } from "@testing-library/react-native"
import { useState } from "react"
import { BottomSheet } from "@/components/bottom-sheet"
import { Button } from "@/components/button"
import { Text } from "@/components/text"
import { TextField } from "@/components/text-field"
import { useDeviceConfirmation } from "@/components/use-device-confirmation"
import { createFakeAdapters } from "@/dev/fakes/fake-adapters"
import { readStoredSession } from "@/services/session/stored-session"
import { advanceTimeInBackground } from "@/test/device-actions"
import { pressButton } from "@/test/interactions"
import { renderWithProviders } from "@/test/render"
import { buildUser } from "@/test/session"
import { AppLockRow } from "./app-lock-row"

const LOCK_TITLE = "TapSetu is locked"

function renderLock(element, { appLock = true, biometrics = {} } = {}) {
  const adapters = createFakeAdapters()
  Object.assign(adapters.biometrics, biometrics)
  return renderWithProviders(element, {
    adapters,
    user: buildUser({ appLock }),
    routes: { "PATCH /me": ({ body }) => buildUser(body) },
  })
}

async function signOutFromLockScreen() {
  await pressButton("Sign out")
  await pressButton("Sign out")
}

describe("AppLockGate", () => {
  const accountData = <Text>148 taps</Text>
  const cancellingOwner = { biometrics: { result: "cancelled" } }

  function NameForm() {
    const [name, setName] = useState("")
    return <TextField label="Name" value={name} onChangeText={setName} />
  }

  it("hides the app on launch until a prompt succeeds", async () => {
    await renderLock(accountData, cancellingOwner)

    expect(screen.getByText(LOCK_TITLE)).toBeVisible()
    expect(screen.queryByText("148 taps")).toBeNull()
  })

  it("does not prompt while the lock is off", async () => {
    const { adapters } = await renderLock(accountData, { appLock: false })

    await advanceTimeInBackground(adapters, 120_000)

    expect(adapters.biometrics.promptMessages).toEqual([])
  })

  it.each([
    ["inactive", "success"],
    ["inactive", "cancelled"],
    ["background", "success"],
    ["background", "cancelled"],
  ])(
    "prompts once when the app is %s during a prompt that ends in %s",
    async (statusDuringPrompt, result) => {
      const { adapters } = await renderLock(accountData, {
        biometrics: { statusDuringPrompt, result },
      })

      expect(adapters.biometrics.promptMessages).toHaveLength(1)
    },
  )

  it("unlocks offline", async () => {
    const { adapters } = await renderLock(accountData, cancellingOwner)
    act(() => adapters.network.setOnline(false))
    adapters.biometrics.result = "success"

    await pressButton("Unlock")

    expect(screen.getByText("148 taps")).toBeVisible()
  })

  it("hides an open sheet", async () => {
    await renderLock(
      <BottomSheet isVisible title="Rename" onClose={jest.fn()}>
        {accountData}
      </BottomSheet>,
      cancellingOwner,
    )

    expect(screen.queryByText("148 taps")).toBeNull()
  })

  it("keeps a form after 90 s in the photo picker", async () => {
    const { adapters } = await renderLock(<NameForm />)
    fireEvent.changeText(screen.getByLabelText("Name"), "Chai Katta")

    await advanceTimeInBackground(adapters, 90_000)

    expect(adapters.biometrics.promptMessages).toHaveLength(2)
    expect(screen.getByDisplayValue("Chai Katta")).toBeVisible()
  })

  it("covers the app in the background and the app switcher", async () => {
    const { adapters } = await renderLock(accountData)

    await act(async () => adapters.appState.setStatus("background"))

    expect(screen.getByTestId("privacy-cover")).toBeVisible()
    expect(adapters.screenPrivacy.isEnabled).toBe(true)
  })

  it("explains a lockout", async () => {
    await renderLock(accountData, { biometrics: { result: "locked_out" } })

    expect(screen.getByText(/Too many attempts/)).toBeVisible()
  })

  it("signs out from the lock screen", async () => {
    const { adapters } = await renderLock(accountData, cancellingOwner)

    await signOutFromLockScreen()

    expect(await readStoredSession(adapters)).toBeNull()
    expect(screen.queryByText(LOCK_TITLE)).toBeNull()
  })

  it("stays off after a sign-in on a phone without a passcode", async () => {
    await renderLock(accountData, { biometrics: { enrolledLevel: "none" } })

    expect(screen.getByText("148 taps")).toBeVisible()
  })
})

describe("AppLockRow", () => {
  const getSwitch = () => screen.getByRole("switch", { name: /App lock/ })
  const pressSwitch = () => act(async () => fireEvent.press(getSwitch()))

  it("records the setting on the account", async () => {
    const { api } = await renderLock(<AppLockRow />, { appLock: false })

    await pressSwitch()

    expect(api.getRequests("PATCH /me")).toMatchObject([
      { body: { appLock: true } },
    ])
  })

  it("locks the next launch after being turned on offline", async () => {
    const { adapters, unmount } = await renderLock(<AppLockRow />, {
      appLock: false,
    })
    act(() => adapters.network.setOnline(false))
    await pressSwitch()
    unmount()
    adapters.biometrics.result = "cancelled"

    await renderWithProviders(<AppLockRow />, { adapters })

    expect(await screen.findByText(LOCK_TITLE)).toBeVisible()
  })

  it("locks the next sign-in after being turned on offline", async () => {
    const { adapters, unmount } = await renderLock(<AppLockRow />, {
      appLock: false,
    })
    act(() => adapters.network.setOnline(false))
    await pressSwitch()
    adapters.biometrics.result = "cancelled"
    await advanceTimeInBackground(adapters, 120_000)
    await signOutFromLockScreen()
    unmount()

    await renderWithProviders(<AppLockRow />, { adapters })

    expect(await screen.findByText(LOCK_TITLE)).toBeVisible()
  })

  it.each([true, false])(
    "keeps the value %s when the prompt fails",
    async (appLock) => {
      const { adapters } = await renderLock(<AppLockRow />, { appLock })
      adapters.biometrics.result = "failed"

      await pressSwitch()

      expect(screen.getByRole("switch", { checked: appLock })).toBeVisible()
    },
  )

  it.each(["none", "passcode"])(
    "is disabled with a note when the enrolled level is %s",
    async (enrolledLevel) => {
      await renderLock(<AppLockRow />, {
        appLock: false,
        biometrics: { enrolledLevel },
      })

      expect(getSwitch()).toBeDisabled()
      expect(screen.getByText(/Add a fingerprint or face/)).toBeVisible()
    },
  )
})

describe("useDeviceConfirmation", () => {
  function ConfirmButton({ onAnswer }) {
    const confirmWithDevice = useDeviceConfirmation()
    const confirm = () => confirmWithDevice("Change UPI").then(onAnswer)
    return <Button label="Confirm" onPress={confirm} />
  }

  it.each([
    [{ enrolledLevel: "none" }, true],
    [{ enrolledLevel: "passcode", result: "success" }, true],
    [{ result: "cancelled" }, false],
    [{ result: "failed" }, false],
  ])("with %j resolves %s", async (biometrics, expected) => {
    const onAnswer = jest.fn()
    await renderLock(<ConfirmButton onAnswer={onAnswer} />, {
      appLock: false,
      biometrics,
    })

    await pressButton("Confirm")

    expect(onAnswer).toHaveBeenCalledWith(expected)
  })

  it("does not trigger the lock's own prompt", async () => {
    const { adapters } = await renderLock(<ConfirmButton />, {
      biometrics: { statusDuringPrompt: "background" },
    })

    await pressButton("Confirm")

    expect(adapters.biometrics.promptMessages).toEqual([
      "Unlock TapSetu",
      "Change UPI",
    ])
  })
})
