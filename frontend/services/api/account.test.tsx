import { act, waitFor } from "@testing-library/react-native"

import { createErrorResponse } from "@/test/fake-api"
import { renderScreen } from "@/test/render"
import { buildUser } from "@/test/session"

import { useSessionUser, useSignOut, useUpdatePreferences } from "./account"

const createPendingResponse = () => new Promise(() => {})

async function renderAccountHooks(routes) {
  const hooks = {}
  function Subject() {
    Object.assign(hooks, {
      user: useSessionUser(),
      updatePreferences: useUpdatePreferences(),
      signOut: useSignOut(),
    })
    return null
  }
  return { hooks, ...(await renderScreen(Subject, { routes })) }
}

beforeEach(() => {
  jest.useFakeTimers()
})

it("reverts only the preference whose request fails", async () => {
  const { hooks } = await renderAccountHooks({
    "PATCH /me": ({ body }) =>
      "newEnquiry" in body.notifPrefs
        ? createErrorResponse(503, "service_unavailable")
        : buildUser(),
  })

  await act(async () => {
    hooks.updatePreferences.mutate({ notifPrefs: { newEnquiry: false } })
    hooks.updatePreferences.mutate({ notifPrefs: { tapsDigest: false } })
  })
  await waitFor(() => expect(hooks.updatePreferences.isSuccess).toBe(true))

  expect(hooks.user.notifPrefs).toMatchObject({
    newEnquiry: true,
    tapsDigest: false,
  })
})

it("keeps a preference that is being saved when the app returns", async () => {
  const { hooks, adapters } = await renderAccountHooks({
    "GET /me": buildUser({ language: "en" }),
    "PATCH /me": createPendingResponse,
  })
  await act(async () => hooks.updatePreferences.mutate({ language: "ta" }))

  await act(async () => {
    adapters.appState.setStatus("inactive")
    adapters.appState.setStatus("active")
  })

  expect(hooks.user.language).toBe("ta")
})

it("signs out without waiting for the server", async () => {
  const { hooks } = await renderAccountHooks({
    "DELETE /auth/session": createPendingResponse,
  })

  await act(async () => hooks.signOut.mutate())

  await waitFor(() => expect(hooks.user).toBeNull())
})

it("removes downloaded files on sign-out", async () => {
  const { hooks, adapters } = await renderAccountHooks({})
  adapters.fileTransfer.downloads.push({ fileName: "enquiries.csv" })

  await act(async () => hooks.signOut.mutate())

  await waitFor(() => expect(adapters.fileTransfer.downloads).toEqual([]))
})
