import { expect, it } from "vitest"
import { createEnquiry, listItems } from "../test/enquiries.factories.ts"
import { setUpTestServer } from "../test/test-server.ts"
import { enquiryJobs } from "./enquiries.jobs.ts"

const DAY_SECONDS = 24 * 60 * 60

const server = setUpTestServer()

it("deletes only the notifications that are older than 90 days", async () => {
  const owner = await server.signInOwner()
  await createEnquiry(server, owner)
  server.clock.advanceSeconds(2 * DAY_SECONDS)
  const recentEnquiry = await createEnquiry(server, owner)
  server.clock.advanceSeconds(89 * DAY_SECONDS)

  await enquiryJobs
    .find(({ name }) => name === "delete-old-notifications")
    .run(server.dependencies)

  expect(await listItems(owner, "/notifications")).toMatchObject([
    { subjectId: recentEnquiry.id },
  ])
})
