import { act, fireEvent, screen } from "@testing-library/react-native"

import { Text } from "@/components/text"
import { useSessionStage } from "@/services/api/account"
import { createErrorResponse } from "@/test/fake-api"
import { fillField, pressButton } from "@/test/interactions"
import { renderScreen } from "@/test/render"
import { buildToken, buildUser } from "@/test/session"

import { SignInFlow } from "./sign-in-flow"

const unverifiedUser = buildUser({ phone: null, phoneVerifiedAt: null })
const defaultRoutes = {
  "GET /auth/providers": { items: [{ id: "oidc", name: "Google" }] },
  "POST /auth/session": { token: buildToken(), user: buildUser() },
  "POST /auth/phone/start": { resendAfterSeconds: 30 },
  "POST /auth/phone/verify": buildUser(),
  "POST /me/restore": buildUser(),
}

function Root() {
  return useSessionStage() === "ready" ? <Text>Home</Text> : <SignInFlow />
}

function renderFlow(user, routes = {}) {
  return renderScreen(Root, { user, routes: { ...defaultRoutes, ...routes } })
}

// Outside act(), since the account's providers load after it would have ended.
async function startSignIn() {
  fireEvent.press(
    await screen.findByRole("button", { name: "Continue with Google" }),
  )
}

async function submitPhone(phone = "98765 43210") {
  await fillField("Mobile number", phone)
  await pressButton("Send code")
}

afterEach(() => {
  jest.useRealTimers()
})

describe("sign-in", () => {
  it("takes a verified owner straight to Home", async () => {
    await renderFlow(null)

    await startSignIn()

    expect(await screen.findByText("Home")).toBeTruthy()
  })

  it("asks an unverified owner for a mobile number", async () => {
    await renderFlow(null, {
      "POST /auth/session": { token: buildToken(), user: unverifiedUser },
    })

    await startSignIn()

    expect(await screen.findByLabelText("Mobile number")).toBeTruthy()
  })

  it("shows no error when the browser is cancelled", async () => {
    const { adapters } = await renderFlow(null)
    adapters.signInBrowser.result = { status: "cancelled" }

    await pressButton("Continue with Google")

    await screen.findByRole("button", {
      name: "Continue with Google",
      busy: false,
    })
    expect(screen.queryByText(/didn't finish/)).toBeNull()
  })

  it("says when the server rejects the sign-in", async () => {
    await renderFlow(null, {
      "POST /auth/session": createErrorResponse(401, "sign_in_failed"),
    })

    await startSignIn()

    expect(await screen.findByText(/didn't finish/)).toBeTruthy()
  })

  it("offers Retry when the providers cannot be loaded", async () => {
    await renderFlow(null, {
      "GET /auth/providers": createErrorResponse(502, "provider_unavailable"),
    })

    expect(await screen.findByRole("button", { name: "Retry" })).toBeTruthy()
  })
})

describe("the mobile number", () => {
  it("is sent in E.164 format", async () => {
    const { api } = await renderFlow(unverifiedUser)

    await submitPhone("०९८७६५-४३२१०")

    await screen.findByText("Enter the code")
    expect(api.getRequests("POST /auth/phone/start")[0].body).toEqual({
      phone: "+919876543210",
    })
  })

  it("is rejected when it starts with 5", async () => {
    await renderFlow(unverifiedUser)

    await submitPhone("5876543210")

    expect(screen.getByText(/starts with 6, 7, 8 or 9/)).toBeTruthy()
  })

  it("is kept when the SMS fails", async () => {
    await renderFlow(unverifiedUser, {
      "POST /auth/phone/start": createErrorResponse(502, "sms_failed"),
    })

    await submitPhone()

    await screen.findByText(/couldn't send the SMS/)
    expect(screen.getByDisplayValue("98765 43210")).toBeTruthy()
  })
})

describe("the code", () => {
  it("is submitted with its sixth digit, in any script", async () => {
    const { api } = await renderFlow(unverifiedUser)
    await submitPhone()

    await fillField("6-digit code", "१२३ ४५६")

    await screen.findByText("Home")
    expect(api.getRequests("POST /auth/phone/verify")).toMatchObject([
      { body: { code: "123456" } },
    ])
  })

  it("shows an error when it is wrong", async () => {
    await renderFlow(unverifiedUser, {
      "POST /auth/phone/verify": createErrorResponse(400, "wrong_code"),
    })
    await submitPhone()

    await fillField("6-digit code", "000000")

    expect(await screen.findByText(/That code isn't right/)).toBeTruthy()
  })

  it("is accepted when only the response is lost", async () => {
    const { api } = await renderFlow(unverifiedUser)
    await submitPhone()
    await screen.findByText("Enter the code")
    api.setRoutes({ "GET /me": buildUser() })
    api.loseNextResponse()

    await fillField("6-digit code", "123456")

    expect(await screen.findByText("Home")).toBeTruthy()
  })

  it.each([
    [28, 0],
    [30, 1],
  ])("after %i seconds has %i resend buttons", async (seconds, count) => {
    jest.useFakeTimers()
    await renderFlow(unverifiedUser)
    await submitPhone()
    await screen.findByText("Enter the code")

    await act(() => jest.advanceTimersByTimeAsync(seconds * 1000))

    expect(screen.queryAllByText("Send a new code")).toHaveLength(count)
  })
})

describe("an account that is being deleted", () => {
  const user = buildUser({ deletionRequestedAt: "2027-01-10T00:00:00.000Z" })

  it("can be kept", async () => {
    await renderFlow(user)

    await pressButton("Keep my account")

    expect(await screen.findByText("Home")).toBeTruthy()
  })

  it("stays deleted when the owner declines", async () => {
    const { api } = await renderFlow(user)

    await pressButton("No, delete it")

    await screen.findByRole("button", { name: "Continue with Google" })
    expect(api.getRequests("POST /me/restore")).toEqual([])
  })
})
