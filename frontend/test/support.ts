const OWNER_ID = "6f1c1f0e-3d0b-4c55-9d55-0c1f5a7b9e01"

export function buildSupportRequest(fields = {}) {
  return {
    id: "request-1",
    number: 101,
    ownerId: OWNER_ID,
    category: "card",
    subject: "Card is slow",
    message: "It needs three taps.",
    screenshotKey: null,
    transcript: null,
    state: "open",
    replies: [],
    unreadReplyCount: 0,
    createdAt: "2027-01-04T05:00:00.000Z",
    updatedAt: "2027-01-04T05:00:00.000Z",
    ...fields,
  }
}

export function buildSupportReply(fields = {}) {
  return {
    author: "support",
    text: "Move it off the metal.",
    at: "2027-01-04T09:00:00.000Z",
    ...fields,
  }
}

/** An order that has had each of `statuses`, in sequence. */
export function buildOrder(statuses = ["placed"], fields = {}) {
  const at = "2027-01-04T05:00:00.000Z"
  return {
    id: "order-1",
    number: 1001,
    ownerId: OWNER_ID,
    items: [{ sku: "qr_standee", qty: 12 }],
    status: statuses.at(-1),
    timeline: statuses.map((status) => ({ status, at, note: null })),
    createdAt: at,
    updatedAt: at,
    ...fields,
  }
}

export function buildMembership(fields = {}) {
  return {
    ownerId: OWNER_ID,
    state: "active",
    plan: "Business",
    endsAt: "2099-08-14T18:29:59.000Z",
    ...fields,
  }
}
