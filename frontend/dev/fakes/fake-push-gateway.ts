import {
  createPushDispatcher,
  type DispatcherAdapters,
} from "@/services/push/push-dispatcher"
import type { PushGateway, PushMessage } from "@/services/push/push-gateway"

const SCRIPTED_MESSAGES = {
  enquiry: {
    id: "scripted-enquiry",
    sequence: 1,
    type: "new_enquiry",
    subjectId: "enquiry-1",
    data: { customerName: "Rohan Mehta", profileName: "Chai Katta" },
    readAt: null,
    createdAt: "2027-01-11T04:00:00.000Z",
  },
  tapsDigest: {
    id: "scripted-taps-digest",
    sequence: 2,
    type: "taps_digest",
    subjectId: null,
    data: {
      date: "2027-01-10",
      tapCount: 131,
      topCardName: "Billing counter",
      inactiveCardNames: [],
    },
    readAt: null,
    createdAt: "2027-01-11T03:30:00.000Z",
  },
} satisfies Record<string, PushMessage>

/** A PushGateway that delivers a scripted event on each `emitEvent` call. */
export function createFakePushGateway(adapters: DispatcherAdapters) {
  const { dispatchMessage, onMessage, setPrefs } =
    createPushDispatcher(adapters)
  let isRegistered = false

  const gateway: PushGateway = {
    onMessage,
    setPrefs,
    async register() {
      isRegistered = true
    },
    async unregister() {
      isRegistered = false
      await adapters.localNotifications.dismissAll()
    },
  }

  return {
    ...gateway,
    async emitEvent(name: keyof typeof SCRIPTED_MESSAGES) {
      if (isRegistered) await dispatchMessage(SCRIPTED_MESSAGES[name])
    },
  }
}
