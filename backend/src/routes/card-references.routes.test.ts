import { beforeEach, describe, expect, it } from "vitest"
import {
  buildTimeWindow,
  createCard,
  patchCard,
  tapCard,
} from "../test/cards.factories.ts"
import { createMenu } from "../test/menus.factories.ts"
import { createProfile, patchProfile } from "../test/profiles.factories.ts"
import { PUBLIC_BASE_URL, setUpTestServer } from "../test/test-server.ts"

const server = setUpTestServer()
let owner

beforeEach(async () => {
  server.clock.setTime("2027-01-11T13:00:00+05:30")
  owner = await server.signInOwner()
})

describe.each([
  ["a card's destination", "", (destination) => destination],
  [
    "a time window",
    "timeWindows.0.",
    (destination) => ({ timeWindows: [buildTimeWindow(destination)] }),
  ],
])("%s", (_part, fieldPrefix, buildChanges) => {
  async function setDestination(destination) {
    return patchCard(
      owner,
      await createCard(server, owner),
      buildChanges(destination),
    )
  }

  it("opens a profile at its current slug", async () => {
    const profile = await createProfile(owner)
    const { body: card } = await setDestination({
      destType: "profile",
      profileId: profile.id,
    })
    await patchProfile(owner, profile, { slug: "new-slug" }).expect(200)

    const response = await tapCard(server, card)

    expect(response.headers.location).toBe(`${PUBLIC_BASE_URL}/p/new-slug`)
  })

  it.each([
    [
      "an unpublished profile",
      () => createProfile(owner, { published: false }),
    ],
    [
      "another owner's profile",
      async () => createProfile(await server.signInOwner()),
    ],
  ])("cannot be %s", async (_profile, prepareProfile) => {
    const profile = await prepareProfile()

    const response = await setDestination({
      destType: "profile",
      profileId: profile.id,
    })

    expect(response.body.fields).toEqual({
      [`${fieldPrefix}profileId`]: "profile_not_published",
    })
  })

  it("cannot be another owner's menu", async () => {
    const menu = await createMenu(await server.signInOwner())

    const response = await setDestination({ destType: "menu", menuId: menu.id })

    expect(response.body.fields).toEqual({
      [`${fieldPrefix}menuId`]: "menu_not_found",
    })
  })

  it("does not block other edits after its profile is unpublished", async () => {
    const profile = await createProfile(owner)
    const { body: card } = await setDestination({
      destType: "profile",
      profileId: profile.id,
    })
    await patchProfile(owner, profile, { published: false }).expect(200)

    const response = await patchCard(owner, card, {
      name: "Renamed",
      timeWindows: card.timeWindows,
    })

    expect(response.status).toBe(200)
  })
})

it("serves a time window's link on a card that otherwise opens a profile", async () => {
  const profile = await createProfile(owner)
  const card = await createCard(server, owner, {
    destType: "profile",
    profileId: profile.id,
    timeWindows: [buildTimeWindow()],
  })

  const response = await tapCard(server, card)

  expect(response.headers.location).toBe(buildTimeWindow().destValue)
})
