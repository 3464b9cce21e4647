import { describe, expect, it } from "vitest"
import { createCard } from "../../src/test/cards.factories.ts"
import { setUpTestServer } from "../../src/test/test-server.ts"
import { seedTaps } from "./taps.seed.ts"

const server = setUpTestServer()

async function getSeededInsights(time) {
  server.clock.setTime(time)
  const owner = await server.signInOwner()
  const card = await createCard(server, owner)
  await seedTaps({ database: server.pool, now: server.clock.now() }, [
    { cardId: card.id, tapsPerDay: 20 },
  ])
  return (await owner.api.get("/insights?range=90")).body
}

describe.each(["2027-01-11T00:05:00+05:30", "2027-01-17T23:55:00+05:30"])(
  "taps seeded at %s",
  (time) => {
    it("cover each of the 90 days", async () => {
      expect((await getSeededInsights(time)).items).toHaveLength(90)
    })

    it("fall between 07:00 and 22:00", async () => {
      const { items } = await getSeededInsights(time)

      const closedHourCounts = items.flatMap(({ byHour }) => [
        ...byHour.slice(0, 7),
        ...byHour.slice(22),
      ])
      expect(new Set(closedHourCounts)).toEqual(new Set([0]))
    })
  },
)
