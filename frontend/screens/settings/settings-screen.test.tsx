import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"
import { Button } from "@/components/button"
import { useSessionUser } from "@/services/api/account"
import { readLanguage } from "@/services/i18n"
import { readStoredSession } from "@/services/session/stored-session"
import { useRecordEdits } from "@/services/sync/synced-records"
import { buildCard } from "@/test/cards"
import { pressButton } from "@/test/interactions"
import { renderScreen } from "@/test/render"
import { buildUser } from "@/test/session"
import { DeleteAccountScreen } from "./delete-account-screen"
import { LanguageScreen } from "./language-screen"
import { PrivacyScreen } from "./privacy-screen"
import { SettingsScreen } from "./settings-screen"

const ROUTES = {
  "PATCH /me": ({ body }) =>
    buildUser({
      notifPrefs: { ...buildUser().notifPrefs, ...body.notifPrefs },
    }),
  "DELETE /auth/session": null,
  "DELETE /auth/sessions": null,
  "DELETE /me": null,
  "GET /exports/contacts.vcf": new Response("BEGIN:VCARD"),
}

/** Removes the screen on sign-out, as the root navigator does. */
function renderSignedIn(Component) {
  function SignedInScreen(props) {
    const { updateRecord } = useRecordEdits("cards")
    if (!useSessionUser()) return null
    return (
      <>
        <Component {...props} />
        <Button
          label="Rename a card"
          onPress={() => updateRecord(buildCard(), { name: "Gate" })}
        />
      </>
    )
  }
  return renderScreen(SignedInScreen, { routes: ROUTES })
}

const pressControl = (role, name) =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })))
const waitForSignOut = (adapters) =>
  waitFor(async () => expect(await readStoredSession(adapters)).toBeNull())

describe("notification switches", () => {
  it.each([
    ["Daily taps summary", "tapsDigest"],
    ["New enquiries", "newEnquiry"],
    ["Order updates", "orderUpdates"],
    ["Membership reminders", "membershipReminders"],
    ["Support replies", "supportReplies"],
  ])("save %s as %s", async (name, key) => {
    const { api } = await renderSignedIn(SettingsScreen)

    await pressControl("switch", name)

    await waitFor(() =>
      expect(api.getRequests("PATCH /me")[0].body).toEqual({
        notifPrefs: { [key]: false },
      }),
    )
  })

  it("revert with a message when the change cannot be saved", async () => {
    const { api } = await renderSignedIn(SettingsScreen)
    api.setReachable(false)

    await pressControl("switch", "Order updates")

    await screen.findByText(/couldn't reach TapSetu/)
    expect(screen.getByRole("switch", { name: "Order updates" })).toBeChecked()
  })
})

describe("signing out", () => {
  it("removes the session after a confirmation", async () => {
    const { adapters } = await renderSignedIn(SettingsScreen)
    await pressButton("Sign out")

    await pressButton("Sign out")

    await waitForSignOut(adapters)
  })

  it("warns of edits that have not synced", async () => {
    const { adapters } = await renderSignedIn(SettingsScreen)
    await act(async () => adapters.network.setOnline(false))
    await pressButton("Rename a card")

    await pressButton("Sign out")

    expect(
      screen.getByText(/1 change has not synced yet and will be lost/),
    ).toBeOnTheScreen()
  })

  it("everywhere revokes every session", async () => {
    const { api, adapters } = await renderSignedIn(SettingsScreen)
    await pressButton("Sign out everywhere")

    await pressButton("Sign out everywhere")

    await waitForSignOut(adapters)
    expect(api.getRequests("DELETE /auth/sessions")).toHaveLength(1)
  })

  it("everywhere keeps the session when the server is unreachable", async () => {
    const { api, adapters } = await renderSignedIn(SettingsScreen)
    api.setReachable(false)
    await pressButton("Sign out everywhere")

    await pressButton("Sign out everywhere")

    await screen.findByText(/couldn't reach TapSetu/)
    expect(await readStoredSession(adapters)).not.toBeNull()
  })
})

describe("DeleteAccountScreen", () => {
  it("sends nothing when the confirmation is declined", async () => {
    const { api } = await renderSignedIn(DeleteAccountScreen)
    await pressButton("Delete my account")

    await pressButton("Keep my account")

    expect(api.getRequests("DELETE /me")).toEqual([])
  })

  it("deletes the account and signs out once confirmed", async () => {
    const { api, adapters } = await renderSignedIn(DeleteAccountScreen)
    await pressButton("Delete my account")

    await pressButton("Yes, delete it")

    await waitForSignOut(adapters)
    expect(api.getRequests("DELETE /me")).toHaveLength(1)
  })

  it("says that it needs a connection when offline", async () => {
    const { adapters } = await renderSignedIn(DeleteAccountScreen)
    await act(async () => adapters.network.setOnline(false))
    await pressButton("Delete my account")

    await pressButton("Yes, delete it")

    expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen()
  })
})

it("stores the chosen language", async () => {
  const { adapters } = await renderSignedIn(LanguageScreen)

  await pressControl("radio", "தமிழ்")

  expect(await readLanguage(adapters)).toBe("ta")
})

it("exports the chosen file from the privacy notice", async () => {
  const { api } = await renderSignedIn(PrivacyScreen)
  await pressButton("Export my data")

  await pressButton(/vCard/)

  await waitFor(() =>
    expect(api.getRequests("GET /exports/contacts.vcf")).toHaveLength(1),
  )
})
