import { beforeEach, expect, it } from "vitest"
import { listNotifications, runOperator } from "../test/operator.factories.ts"
import { createProfile } from "../test/profiles.factories.ts"
import { setUpTestServer } from "../test/test-server.ts"

const server = setUpTestServer()
let owner
let profile

beforeEach(async () => {
  owner = await server.signInOwner()
  profile = await createProfile(owner)
})

function suspendProfile(slugOrLink) {
  return runOperator(server, [
    "suspend-profile",
    slugOrLink,
    "--reason",
    "Spam",
  ])
}

it("suspend-profile takes the page offline, given its link", async () => {
  await suspendProfile(profile.url)

  await server.api.get(`/p/${profile.slug}`).expect(404)
})

it("suspend-profile tells the owner the reason", async () => {
  await suspendProfile(profile.slug)

  expect(await listNotifications(owner)).toMatchObject([
    { type: "profile_suspended", data: { reason: "Spam" } },
  ])
})

it("suspend-profile names an unknown slug", async () => {
  const { stderr } = await suspendProfile("nobody")

  expect(stderr).toBe('error: no profile has the slug "nobody"')
})

it("restore-profile brings the page back", async () => {
  await suspendProfile(profile.slug)

  await runOperator(server, ["restore-profile", profile.slug])

  await server.api.get(`/p/${profile.slug}`).expect(200)
})

it("restore-profile refuses a profile that is not suspended", async () => {
  const { stderr } = await runOperator(server, [
    "restore-profile",
    profile.slug,
  ])

  expect(stderr).toBe("error: the profile is not suspended")
})
