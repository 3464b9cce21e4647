import fc from "fast-check"

import { createFakeApi } from "@/test/fake-api"
import { createFakeRecordServer } from "@/test/fake-record-server"
import { advanceTime, launchDevice } from "@/test/sync-device"

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 60 }
const SETTLE_DURATION_MS = 10 * 60_000
const EDIT_TYPES = ["create", "update", "update", "update", "delete"]
const FAULT_TYPES = [
  "disconnect",
  "reconnect",
  "loseResponse",
  "restart",
  "refetch",
  "wait",
]

function createStepsArbitrary(deviceCount, types) {
  const step = fc.record({
    type: fc.constantFrom(...types),
    deviceIndex: fc.nat(deviceCount - 1),
    recordIndex: fc.nat(2),
    // Zero leaves a request in flight when the next step starts.
    delayMs: fc.constantFrom(0, 0, 100, 3000),
  })
  return fc.array(step, { minLength: 10, maxLength: 40, size: "max" })
}

/** Delays each request and response, so that steps interleave with them. */
function addLatency(api) {
  const waitForNetwork = () => new Promise((resolve) => setTimeout(resolve, 40))
  const fetch = async (...args) => {
    await waitForNetwork()
    return api.http.fetch(...args).finally(waitForNetwork)
  }
  return { ...api, http: { ...api.http, fetch } }
}

function runStep({ type, recordIndex }, device, api, name) {
  const records = device.listRecords()
  const record = records[recordIndex % records.length]
  const edits = device.getEdits()
  const actions = {
    create: () => edits.createRecord({ name }),
    update: () => record && edits.updateRecord(record, { name }),
    invalidUpdate: () => record && edits.updateRecord(record, { name: "" }),
    delete: () => record && edits.deleteRecord(record),
    disconnect: () => device.network.setOnline(false),
    reconnect: () => device.network.setOnline(true),
    loseResponse: () => api.loseNextResponse(),
    restart: () => device.restart(),
    refetch: () => void device.refetchRecords(),
    wait: () => advanceTime(5000),
  }
  return actions[type]()
}

/** Runs `steps`, then lets every device finish syncing. */
async function runScenario(steps, deviceCount) {
  const updatedAt = "2027-01-01T00:00:00.000Z"
  const server = createFakeRecordServer("cards", [
    { id: "a", name: "A", updatedAt },
    { id: "b", name: "B", updatedAt },
  ])
  const api = createFakeApi(server.routes)
  const devices = []
  for (let index = 0; index < deviceCount; index++) {
    const device = await launchDevice(addLatency(api))
    await device.signIn()
    void device.refetchRecords()
    devices.push(device)
  }
  await advanceTime(2000)

  const editsById = new Map()
  for (const [index, step] of steps.entries()) {
    const device = devices[step.deviceIndex]
    await runStep(step, device, api, `Name ${index}`)
    for (const edit of device.getQueueState().pendingEdits) {
      editsById.set(edit.id, edit)
    }
    await advanceTime(step.delayMs)
  }

  devices.forEach((device) => device.network.setOnline(true))
  await advanceTime(SETTLE_DURATION_MS)
  jest.clearAllTimers()
  const rejectedEdits = devices.flatMap(
    (device) => device.getQueueState().rejectedEdits,
  )
  return { server, edits: [...editsById.values()], rejectedEdits }
}

beforeEach(() => {
  jest.useFakeTimers()
})

it("applies each edit of two devices exactly once or reports it", () =>
  fc.assert(
    fc.asyncProperty(
      createStepsArbitrary(2, [...EDIT_TYPES, "invalidUpdate", ...FAULT_TYPES]),
      async (steps) => {
        const { server, edits, rejectedEdits } = await runScenario(steps, 2)

        const outcomeIds = [
          ...server.appliedKeys,
          ...rejectedEdits.map(({ id }) => id),
        ]
        for (const { id, operation, target } of edits) {
          // Deleting a record that is already gone has the intended effect.
          if (operation === "delete") {
            expect(server.records.has(target.id)).toBe(false)
          } else {
            expect(outcomeIds.filter((other) => other === id)).toHaveLength(1)
          }
        }
      },
    ),
    PROPERTY_OPTIONS,
  ))

it("applies one device's edits in order and without a conflict", () =>
  fc.assert(
    fc.asyncProperty(
      createStepsArbitrary(1, [...EDIT_TYPES, ...FAULT_TYPES]),
      async (steps) => {
        const { server, edits } = await runScenario(steps, 1)

        expect(server.appliedKeys).toEqual(edits.map(({ id }) => id))
      },
    ),
    PROPERTY_OPTIONS,
  ))
