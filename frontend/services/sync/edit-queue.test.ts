import { createErrorResponse, createFakeApi } from "@/test/fake-api"
import { createFakeRecordServer } from "@/test/fake-record-server"
import { advanceTime, launchDevice } from "@/test/sync-device"

const MINUTE_MS = 60_000
const updatedAt = "2027-01-01T00:00:00.000Z"
const door = { id: "door", name: "Door", state: "active", updatedAt }
const table = { id: "table", name: "Table", state: "active", updatedAt }

let api, server, device

beforeEach(async () => {
  jest.useFakeTimers()
  server = createFakeRecordServer("cards", [door, table])
  api = createFakeApi(server.routes)
  device = await launchDevice(api)
  await device.signIn()
  await device.refetchRecords()
})

afterEach(() => {
  jest.clearAllTimers()
})

function editCard(id, changes) {
  device.getEdits().updateRecord(device.getRecord(id), changes)
}

async function reconnect() {
  device.network.setOnline(true)
  await advanceTime()
}

function listRejectionCodes() {
  return device.getQueueState().rejectedEdits.map(({ error }) => error.code)
}

describe("while offline", () => {
  beforeEach(() => device.network.setOnline(false))

  it("shows an edit at once, marked as pending", () => {
    editCard("door", { name: "Gate" })

    expect(device.getRecord("door")).toMatchObject({
      name: "Gate",
      isPending: true,
    })
  })

  it("applies a rename and a pause of one card without a conflict", async () => {
    editCard("door", { name: "Gate" })
    editCard("door", { state: "paused" })

    await reconnect()

    expect(server.records.get("door")).toMatchObject({
      name: "Gate",
      state: "paused",
    })
  })

  it("applies an edit of a record that was created offline", async () => {
    const id = device.getEdits().createRecord({ name: "Draft" })
    editCard(id, { name: "Final" })

    await reconnect()

    expect(server.records.get(id).name).toBe("Final")
  })

  it("applies a bulk edit to every record", async () => {
    device.getEdits().updateRecords([door, table], { state: "paused" })

    await reconnect()

    const states = [...server.records.values()].map(({ state }) => state)
    expect(states).toEqual(["paused", "paused"])
  })

  it("keeps edits across a restart", async () => {
    editCard("door", { name: "Gate" })
    await advanceTime()

    await device.restart()
    await reconnect()

    expect(server.records.get("door").name).toBe("Gate")
  })

  it("keeps the identity of every row but the edited one", () => {
    editCard("table", { name: "Table 1" })
    const tableBeforeEdit = device.getRecord("table")

    editCard("door", { name: "Gate" })

    expect(device.getRecord("table")).toBe(tableBeforeEdit)
  })

  it("reports that edits could not be stored on a full disk", async () => {
    device.fileStorage.error = new Error("ENOSPC")

    editCard("door", { name: "Gate" })
    await advanceTime()

    expect(device.getQueueState().hasStorageError).toBe(true)
  })
})

describe("after a lost response", () => {
  beforeEach(() => api.loseNextResponse())

  it("applies the edit once", async () => {
    editCard("door", { name: "Gate" })

    await advanceTime(MINUTE_MS)

    expect(api.getRequests("PATCH /cards/door")).toHaveLength(2)
    expect(server.appliedKeys).toHaveLength(1)
  })

  it("applies later edits of the same record", async () => {
    editCard("door", { name: "Gate" })
    editCard("door", { state: "paused" })

    await advanceTime(MINUTE_MS)

    expect(server.records.get("door").state).toBe("paused")
    expect(listRejectionCodes()).toEqual([])
  })

  it("lists a created record once when the list already has it", async () => {
    device.getEdits().createRecord({ name: "New" })
    await advanceTime()

    await device.refetchRecords()

    expect(device.listRecords()).toHaveLength(3)
  })
})

describe("a rejected edit", () => {
  it("gives way to the server's copy", async () => {
    server.writeRecord("door", { name: "Changed elsewhere" })

    editCard("door", { name: "Gate" })
    await advanceTime()

    expect(device.getRecord("door").name).toBe("Changed elsewhere")
  })

  it("is still reported after a restart", async () => {
    server.writeRecord("door", { name: "Changed elsewhere" })
    editCard("door", { name: "Gate" })
    await advanceTime()

    await device.restart()

    expect(device.getQueueState().rejectedEdits).toMatchObject([
      { changes: { name: "Gate" }, error: { code: "stale_write" } },
    ])
  })

  it("does not block later edits", async () => {
    editCard("door", { name: "" })
    editCard("door", { state: "paused" })

    await advanceTime()

    expect(server.records.get("door").state).toBe("paused")
  })

  it("is not reported when it deletes a record that is already gone", async () => {
    server.records.delete("door")

    device.getEdits().deleteRecord(door)
    await advanceTime()

    expect(listRejectionCodes()).toEqual([])
  })
})

describe("a failing server", () => {
  it.each([
    ["503", createErrorResponse(503, "service_unavailable")],
    ["429", createErrorResponse(429, "rate_limited")],
    ["a proxy's 404 page", new Response("<html>", { status: 404 })],
    ["a captive portal's 200 page", new Response("<html>")],
  ])("keeps the edit queued on %s", async (_, response) => {
    api.setRoutes({ "PATCH /cards/:id": response })

    editCard("door", { name: "Gate" })
    await advanceTime(15 * MINUTE_MS)

    expect(device.getQueueState().pendingEdits).toHaveLength(1)
  })

  it("reports an edit that always gets 500, and sends the next", async () => {
    api.setRoutes({ "PATCH /cards/door": createErrorResponse(500, "internal") })

    editCard("door", { name: "Gate" })
    editCard("table", { name: "Table 1" })
    await advanceTime(15 * MINUTE_MS)

    expect(listRejectionCodes()).toEqual(["internal"])
    expect(server.records.get("table").name).toBe("Table 1")
  })
})

it("accepts an edit from a form opened before its own previous edit", async () => {
  editCard("door", { state: "paused" })
  await advanceTime()

  device.getEdits().updateRecord(door, { name: "Gate" })
  await advanceTime()

  expect(server.records.get("door").name).toBe("Gate")
})

it("shows an applied edit after an immediate restart", async () => {
  await advanceTime(MINUTE_MS)
  editCard("door", { name: "Gate" })
  await advanceTime()

  await device.restart()

  expect(device.getRecord("door").name).toBe("Gate")
})

it("ignores a list that was requested before an edit was applied", async () => {
  const staleList = { items: [door, table], nextCursor: null }
  api.setRoutes({
    "GET /cards": () =>
      new Promise((resolve) => setTimeout(resolve, 5000, staleList)),
  })
  void device.refetchRecords()

  editCard("door", { name: "Gate" })
  await advanceTime(5000)

  expect(device.getRecord("door").name).toBe("Gate")
})

it("sends no further edit after a sign-out", async () => {
  device.getEdits().updateRecords([door, table], { state: "paused" })

  await device.getSessionState().endSession("signed_out")
  await advanceTime(MINUTE_MS)

  expect(api.getRequests("PATCH /cards/table")).toEqual([])
})

describe("after the token expires", () => {
  beforeEach(async () => {
    api.setRoutes({
      "PATCH /cards/:id": createErrorResponse(401, "unauthorized"),
    })
    editCard("door", { name: "Gate" })
    await advanceTime()
    api.setRoutes(server.routes)
  })

  it("sends the edit when the same account signs in", async () => {
    await device.signIn("user-1")
    await advanceTime()

    expect(server.records.get("door").name).toBe("Gate")
  })

  it("does not send the edit for another account", async () => {
    await device.signIn("user-2")
    await advanceTime(MINUTE_MS)

    expect(server.appliedKeys).toEqual([])
  })
})
