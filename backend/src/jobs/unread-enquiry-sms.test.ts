import { beforeEach, expect, it, vi } from "vitest"
import { createEnquiry } from "../test/enquiries.factories.ts"
import { setUpTestServer } from "../test/test-server.ts"
import { sendUnreadEnquirySms } from "./unread-enquiry-sms.ts"

const server = setUpTestServer()
let owner

beforeEach(async () => {
  owner = await server.signInOwner()
})

const setIndiaTime = (time, day = 11) =>
  server.clock.setTime(`2027-01-${day}T${time}+05:30`)

function receiveEnquiryAt(time, day?) {
  setIndiaTime(time, day)
  return createEnquiry(server, owner)
}

function runJobAt(time, day?) {
  setIndiaTime(time, day)
  return sendUnreadEnquirySms(server.dependencies)
}

async function receiveAndAlertHourly(hours, day?) {
  for (const hour of hours) {
    await receiveEnquiryAt(`${hour}:00`, day)
    await runJobAt(`${hour}:15`, day)
  }
}

it("sends one SMS for the enquiries that are unread after 15 minutes", async () => {
  await receiveEnquiryAt("09:58")
  await receiveEnquiryAt("10:00")

  await runJobAt("10:15")

  expect(server.smsGateway.sentMessages).toMatchObject([
    {
      phone: owner.phone,
      template: "unread_enquiry",
      variables: { count: "2" },
    },
  ])
})

it.each([
  ["10:00", "10:14:59", 0],
  ["20:00", "20:59:59", 1],
  ["20:00", "21:00:00", 0],
  ["02:00", "07:59:59", 0],
  ["02:00", "08:00:00", 1],
])(
  "for an enquiry at %s, a run at %s IST sends %i",
  async (receivedTime, runTime, expectedCount) => {
    await receiveEnquiryAt(receivedTime)

    await runJobAt(runTime)

    expect(server.smsGateway.sentMessages).toHaveLength(expectedCount)
  },
)

it("does not repeat the SMS for the same enquiry", async () => {
  await receiveAndAlertHourly([10])

  await runJobAt("11:00")

  expect(server.smsGateway.sentMessages).toHaveLength(1)
})

it("sends one SMS when several processes run the job at once", async () => {
  await receiveEnquiryAt("10:00")

  await Promise.all([runJobAt("10:15"), runJobAt("10:15"), runJobAt("10:15")])

  expect(server.smsGateway.sentMessages).toHaveLength(1)
})

it("sends nothing for a read enquiry", async () => {
  const { id } = await receiveEnquiryAt("10:00")
  await owner.api.post(`/enquiries/${id}/read`)

  await runJobAt("10:15")

  expect(server.smsGateway.sentMessages).toEqual([])
})

it("sends nothing when enquiry alerts are off", async () => {
  await owner.api.patch("/me").send({ notifPrefs: { newEnquiry: false } })

  await receiveAndAlertHourly([10])

  expect(server.smsGateway.sentMessages).toEqual([])
})

it("sends nothing after the owner requests deletion", async () => {
  await receiveEnquiryAt("10:00")
  await owner.api.delete("/me")

  await runJobAt("10:15")

  expect(server.smsGateway.sentMessages).toEqual([])
})

it("sends at most 3 a day", async () => {
  await receiveAndAlertHourly([10, 11, 12, 13])

  expect(server.smsGateway.sentMessages).toHaveLength(3)
})

it("sends an SMS that the daily limit postponed on the next morning", async () => {
  await receiveAndAlertHourly([10, 11, 12, 13])

  await runJobAt("08:00", 12)

  expect(server.smsGateway.sentMessages).toHaveLength(4)
})

it("allows 3 again on the next day", async () => {
  await receiveAndAlertHourly([10, 11, 12])

  await receiveAndAlertHourly([10, 11, 12, 13], 12)

  expect(server.smsGateway.sentMessages).toHaveLength(6)
})

it.each([
  ["10:44", 0],
  ["10:45", 1],
])(
  "after a failure at 10:15, a run at %s sends %i",
  async (runTime, expectedCount) => {
    server.smsGateway.isFailing = true
    await receiveAndAlertHourly([10])
    server.smsGateway.isFailing = false

    await runJobAt(runTime)

    expect(server.smsGateway.sentMessages).toHaveLength(expectedCount)
  },
)

it("counts failed attempts toward the daily limit", async () => {
  const send = vi
    .spyOn(server.smsGateway, "send")
    .mockRejectedValue(new Error("Timeout after delivery"))

  await receiveAndAlertHourly([10, 11, 12, 13])

  expect(send).toHaveBeenCalledTimes(3)
})
