import { beforeEach, expect, it } from "vitest"
import {
  answerSupportRequest,
  createSupportRequest,
  listNotifications,
  runOperator,
} from "../test/operator.factories.ts"
import { setUpTestServer } from "../test/test-server.ts"

const server = setUpTestServer()
let owner
let request

beforeEach(async () => {
  owner = await server.signInOwner()
  request = await createSupportRequest(owner, { transcript: "Owner: Why?" })
})

it("list-support lists the requests that wait for an answer", async () => {
  const answeredRequest = await createSupportRequest(owner, { subject: "Bill" })
  await answerSupportRequest(server, answeredRequest)

  const { stdout } = await runOperator(server, ["list-support"])

  expect(stdout.split("\n").slice(1)).toEqual([
    expect.stringContaining("Card is slow"),
  ])
})

it("show-support prints the transcript, message and replies in order", async () => {
  await answerSupportRequest(server, request, "Move it off the metal.")

  const { stdout } = await runOperator(server, [
    "show-support",
    `#${request.number}`,
  ])

  expect(stdout).toMatch(/Owner: Why\?.+three taps.+off the metal/s)
})

it("answer-support adds an unread reply", async () => {
  await answerSupportRequest(server, request, "Move it.")

  expect((await owner.api.get("/support")).body.items).toMatchObject([
    {
      state: "answered",
      unreadReplyCount: 1,
      replies: [{ author: "support", text: "Move it." }],
    },
  ])
})

it("answer-support notifies the owner", async () => {
  await answerSupportRequest(server, request)

  expect(await listNotifications(owner)).toMatchObject([
    { type: "support_reply", subjectId: request.id },
  ])
})

it("answer-support names an unknown number", async () => {
  const { stderr } = await answerSupportRequest(server, { number: 7 })

  expect(stderr).toBe("error: no support request has number 7")
})

it("close-support closes the request and notifies the owner", async () => {
  await runOperator(server, ["close-support", request.number])

  expect((await owner.api.get("/support")).body.items[0].state).toBe("closed")
  expect(await listNotifications(owner)).toMatchObject([
    { type: "support_closed" },
  ])
})
