import { randomUUID } from "node:crypto"
import { describe, expect, it } from "vitest"
import { MAX_CONTACTS_PER_ACCOUNT } from "../rules/contact-fields.ts"
import { uploadPhoto } from "../test/media.factories.ts"
import { setUpTestServer } from "../test/test-server.ts"

const server = setUpTestServer()

async function createContact(owner, fields = {}) {
  const response = await owner.api
    .post("/contacts")
    .send({ name: "Sunil Rao", ...fields })
    .expect(201)
  return response.body
}

function patchContact(owner, { id, updatedAt }, changes) {
  return owner.api.patch(`/contacts/${id}`).send({ updatedAt, ...changes })
}

async function listContacts(owner) {
  return (await owner.api.get("/contacts")).body.items
}

function insertContacts(owner, contactCount) {
  return server.pool.query(
    `INSERT INTO contacts (owner_id, name)
     SELECT $1, 'Contact ' || generate_series(1, $2)`,
    [owner.id, contactCount],
  )
}

describe("GET /contacts", () => {
  it("omits other owners' contacts", async () => {
    await createContact(await server.signInOwner())
    const owner = await server.signInOwner()

    expect(await listContacts(owner)).toEqual([])
  })

  it("returns each contact once across pages", async () => {
    const owner = await server.signInOwner()
    await insertContacts(owner, 1001)

    const { body: firstPage } = await owner.api.get("/contacts")
    const { body: lastPage } = await owner.api
      .get("/contacts")
      .query({ cursor: firstPage.nextCursor })

    const ids = [...firstPage.items, ...lastPage.items].map(({ id }) => id)
    expect([ids.length, new Set(ids).size]).toEqual([1001, 1001])
    expect(lastPage.nextCursor).toBeNull()
  })
})

describe("POST /contacts", () => {
  it("stores normalised fields under the client's id", async () => {
    const owner = await server.signInOwner()
    const id = randomUUID()

    await createContact(owner, {
      id,
      name: "  Sunil   Rao ",
      phone: "098765-43210",
      email: " Sunil@Example.in",
    })

    expect(await listContacts(owner)).toMatchObject([
      {
        id,
        name: "Sunil Rao",
        phone: "+919876543210",
        email: "sunil@example.in",
      },
    ])
  })

  it.each([
    [{ name: " " }, { name: "required" }],
    [{ phone: "98765" }, { phone: "invalid_contact_phone" }],
    [{ email: "sunil@" }, { email: "invalid_email" }],
    [{ notes: "a".repeat(2001) }, { notes: "too_long" }],
  ])("returns 400 for invalid input %#", async (fields, expectedErrors) => {
    const owner = await server.signInOwner()

    const response = await owner.api
      .post("/contacts")
      .send({ name: "Sunil Rao", ...fields })

    expect(response.body.fields).toEqual(expectedErrors)
  })

  it("creates one contact for a repeated Idempotency-Key", async () => {
    const owner = await server.signInOwner()
    const sendRequest = () =>
      owner.api
        .post("/contacts")
        .set("Idempotency-Key", "edit-1")
        .send({ name: "Sunil Rao" })
        .expect(201)

    await Promise.all([sendRequest(), sendRequest()])

    expect(await listContacts(owner)).toHaveLength(1)
  })

  it("returns 409 id_taken for the id of another owner's contact", async () => {
    const { id } = await createContact(await server.signInOwner())
    const owner = await server.signInOwner()

    const response = await owner.api.post("/contacts").send({ id, name: "A" })

    expect([response.status, response.body.code]).toEqual([409, "id_taken"])
  })

  it("returns 409 at the contact limit", async () => {
    const owner = await server.signInOwner()
    await insertContacts(owner, MAX_CONTACTS_PER_ACCOUNT)

    const response = await owner.api.post("/contacts").send({ name: "A" })

    expect(response.body.code).toBe("contact_limit_reached")
  })
})

describe("PATCH /contacts/{id}", () => {
  it("changes only the fields that are sent", async () => {
    const owner = await server.signInOwner()
    const contact = await createContact(owner, {
      company: "Rao",
      notes: "Milk",
    })

    const response = await patchContact(owner, contact, { notes: "" })

    expect(response.body).toMatchObject({ company: "Rao", notes: "" })
  })

  it("returns 409 with the current contact for a stale updatedAt", async () => {
    const owner = await server.signInOwner()
    const contact = await createContact(owner)
    const { body: current } = await patchContact(owner, contact, { name: "A" })

    const response = await patchContact(owner, contact, { name: "B" })

    expect(response.body).toMatchObject({ code: "stale_write", current })
  })

  it("returns 404 for another owner's contact", async () => {
    const contact = await createContact(await server.signInOwner())
    const owner = await server.signInOwner()

    const response = await patchContact(owner, contact, { name: "A" })

    expect(response.status).toBe(404)
  })
})

describe("DELETE /contacts/{id}", () => {
  it("removes the contact", async () => {
    const owner = await server.signInOwner()
    const contact = await createContact(owner)

    await owner.api.delete(`/contacts/${contact.id}`).expect(204)

    expect(await listContacts(owner)).toEqual([])
  })

  it("keeps another owner's contact", async () => {
    const owner = await server.signInOwner()
    const contact = await createContact(owner)
    const otherOwner = await server.signInOwner()

    await otherOwner.api.delete(`/contacts/${contact.id}`).expect(404)

    expect(await listContacts(owner)).toHaveLength(1)
  })
})

describe("the visiting card photo", () => {
  it("is not served without a token", async () => {
    const owner = await server.signInOwner()
    const cardPhotoKey = await uploadPhoto(owner)
    await createContact(owner, { cardPhotoKey })

    const response = await server.api.get(`/media/${cardPhotoKey}`)

    expect(response.status).toBe(404)
  })

  it("must belong to the owner", async () => {
    const cardPhotoKey = await uploadPhoto(await server.signInOwner())
    const owner = await server.signInOwner()

    const response = await owner.api
      .post("/contacts")
      .send({ name: "A", cardPhotoKey })

    expect(response.body.fields).toEqual({ cardPhotoKey: "unknown_media" })
  })

  it("survives an edit of another field", async () => {
    const owner = await server.signInOwner()
    const cardPhotoKey = await uploadPhoto(owner)
    const contact = await createContact(owner, { cardPhotoKey })

    const response = await patchContact(owner, contact, { name: "A" })

    expect(response.body.cardPhotoKey).toBe(cardPhotoKey)
  })

  it("is removed by sending null", async () => {
    const owner = await server.signInOwner()
    const cardPhotoKey = await uploadPhoto(owner)
    const contact = await createContact(owner, { cardPhotoKey })

    const response = await patchContact(owner, contact, { cardPhotoKey: null })

    expect(response.body.cardPhotoKey).toBeNull()
  })
})
