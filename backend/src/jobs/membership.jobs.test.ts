import { beforeEach, expect, it } from "vitest"
import { listNotifications, setMembership } from "../test/operator.factories.ts"
import { setUpTestServer } from "../test/test-server.ts"
import { membershipJobs } from "./membership.jobs.ts"

const server = setUpTestServer()
const [reminderJob] = membershipJobs
let owner

beforeEach(async () => {
  owner = await server.signInOwner()
  await setMembership(server, owner, "2030-08-31")
})

function runJobOn(date) {
  server.clock.setTime(`${date}T10:00:00+05:30`)
  return reminderJob.run(server.dependencies)
}

async function listReminderDates() {
  return (await listNotifications(owner))
    .filter(({ type }) => type === "membership_reminder")
    .map(({ createdAt }) => createdAt.slice(0, 10))
    .sort()
}

it("reminds 30 days, 7 days and 1 day before the end", async () => {
  const days = ["01", "02", "23", "24", "25", "30", "31"]
  const dates = ["2030-07-31", ...days.map((day) => `2030-08-${day}`)]

  for (const date of dates) await runJobOn(date)

  expect(await listReminderDates()).toEqual([
    "2030-08-01",
    "2030-08-24",
    "2030-08-30",
  ])
})

it("sends one late reminder after missed runs", async () => {
  await runJobOn("2030-08-27")

  expect(await listReminderDates()).toEqual(["2030-08-27"])
})

it("sends one reminder when two processes run at once", async () => {
  await Promise.all([runJobOn("2030-08-24"), runJobOn("2030-08-24")])

  expect(await listReminderDates()).toHaveLength(1)
})

it("reminds again for the end date of a renewal", async () => {
  await runJobOn("2030-08-24")
  await setMembership(server, owner, "2030-09-05")

  await runJobOn("2030-08-29")

  expect(await listReminderDates()).toEqual(["2030-08-24", "2030-08-29"])
})

it("sends nothing after the end", async () => {
  await runJobOn("2030-09-01")

  expect(await listReminderDates()).toEqual([])
})

it("sends nothing when membership reminders are off", async () => {
  await owner.api
    .patch("/me")
    .send({ notifPrefs: { membershipReminders: false } })

  await runJobOn("2030-08-24")

  expect(await listReminderDates()).toEqual([])
})
