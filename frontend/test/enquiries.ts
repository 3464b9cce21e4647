export function buildEnquiry(overrides = {}) {
  return {
    id: "enquiry-1",
    ownerId: "user-1",
    profileId: "profile-1",
    profileName: "Chai Katta",
    name: "Rohan Mehta",
    phone: "+919876543212",
    message: "Do you cater for 40 people?",
    state: "new",
    replies: [],
    readAt: null,
    createdAt: "2027-01-10T06:00:00.000Z",
    ...overrides,
  }
}

export function buildNotification(overrides = {}) {
  return {
    id: "notification-1",
    sequence: 1,
    type: "new_enquiry",
    subjectId: "enquiry-1",
    data: { customerName: "Rohan Mehta", profileName: "Chai Katta" },
    readAt: null,
    createdAt: "2027-01-10T06:00:00.000Z",
    ...overrides,
  }
}

/** Fake API routes over `enquiries`, which their handlers modify. */
export function createEnquiryRoutes(enquiries) {
  const findEnquiry = ({ params }) =>
    enquiries.find(({ id }) => id === params.id)
  const updateEnquiry = (request, changes) =>
    Object.assign(findEnquiry(request), changes)
  const now = "2027-01-10T07:00:00.000Z"

  return {
    "GET /enquiries": ({ query }) => ({
      items: enquiries.filter(({ state }) => state === (query.state ?? state)),
      nextCursor: null,
    }),
    "GET /enquiries/summary": () => ({
      unreadCount: enquiries.filter(({ readAt }) => !readAt).length,
      newCount: enquiries.filter(({ state }) => state === "new").length,
      latestCreatedAt: enquiries[0]?.createdAt ?? null,
    }),
    "GET /enquiries/:id": findEnquiry,
    "POST /enquiries/:id/read": (request) =>
      updateEnquiry(request, { readAt: now }),
    "PATCH /enquiries/:id": (request) =>
      updateEnquiry(request, {
        state: request.body.state === "open" ? "new" : "closed",
      }),
    "POST /enquiries/:id/replies": (request) =>
      updateEnquiry(request, {
        state: "replied",
        replies: [{ text: request.body.text, at: now }],
      }),
  }
}
