import { createFakeRecordServer } from "./fake-record-server"

let contactCount = 0

export function buildContact(overrides = {}) {
  return {
    id: `contact-${++contactCount}`,
    name: "Sunil Rao",
    company: "Rao Dairy",
    phone: "+919876543210",
    email: "",
    notes: "",
    cardPhotoKey: null,
    createdAt: "2027-01-01T00:00:00.000Z",
    updatedAt: "2027-01-01T00:00:00.000Z",
    ...overrides,
  }
}

export function createContactRoutes(contacts = []) {
  return createFakeRecordServer("contacts", contacts).routes
}
