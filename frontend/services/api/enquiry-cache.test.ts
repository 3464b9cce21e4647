import { buildEnquiry } from "@/test/enquiries"

import {
  invalidateListsOnArrival,
  storeEnquiry,
  trimEnquiryList,
} from "./enquiry-cache"
import { createQueryClient } from "./query-client"
import { queryKeys } from "./query-keys"

let queryClient

beforeEach(() => {
  queryClient = createQueryClient()
})

function cacheList(filter, pageCount = 1) {
  queryClient.setQueryData(queryKeys.enquiryList(filter), {
    pages: Array(pageCount).fill({ items: [buildEnquiry()] }),
    pageParams: Array(pageCount).fill(""),
  })
}

const getListState = (filter) =>
  queryClient.getQueryState(queryKeys.enquiryList(filter))

it("removes an answered enquiry from the list of new ones", async () => {
  cacheList("new")

  await storeEnquiry(queryClient, buildEnquiry({ state: "replied" }))

  expect(getListState("new").data.pages).toEqual([{ items: [] }])
})

it("invalidates only the list that an enquiry moves into", async () => {
  cacheList("all")
  cacheList("replied")

  await storeEnquiry(queryClient, buildEnquiry({ state: "replied" }))

  expect(
    ["all", "replied"].map((filter) => getListState(filter).isInvalidated),
  ).toEqual([false, true])
})

it.each([
  ["2027-01-10T06:00:00.000Z", false],
  ["2027-01-10T07:00:00.000Z", true],
])(
  "after a summary with latestCreatedAt %s, isInvalidated is %s",
  (latestCreatedAt, expected) => {
    cacheList("all")
    queryClient.setQueryData(queryKeys.unreadEnquiryCount, {
      latestCreatedAt: "2027-01-10T06:00:00.000Z",
    })

    invalidateListsOnArrival(queryClient, { latestCreatedAt })

    expect(getListState("all").isInvalidated).toBe(expected)
  },
)

it("invalidates the profiles' enquiry counts when an enquiry arrives", () => {
  queryClient.setQueryData(queryKeys.profiles, [])
  queryClient.setQueryData(queryKeys.unreadEnquiryCount, {
    latestCreatedAt: null,
  })

  invalidateListsOnArrival(queryClient, {
    latestCreatedAt: "2027-01-10T07:00:00.000Z",
  })

  expect(queryClient.getQueryState(queryKeys.profiles).isInvalidated).toBe(true)
})

it("trims a long list to its first 4 pages", () => {
  cacheList("all", 200)

  trimEnquiryList(queryClient, "all")

  expect(getListState("all").data.pages).toHaveLength(4)
})
