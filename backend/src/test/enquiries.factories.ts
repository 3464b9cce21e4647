import { createProfile } from "./profiles.factories.ts"

/** Posts the public form as a customer's browser does. */
export function postEnquiry(server, profile, fields = {}) {
  return server.api
    .post(`/p/${profile.slug}/enquiries`)
    .type("form")
    .send({
      name: "Rohan Mehta",
      phone: "98765 43212",
      message: "Do you cater for 40 people?",
      ...fields,
    })
}

/** Returns the stored enquiry with the path of the customer's private page. */
export async function createEnquiry(server, owner, fields = {}) {
  const response = await postEnquiry(server, await createProfile(owner), fields)
  const pagePath = response.headers.location
  const { rows } = await server.pool.query(
    "SELECT id FROM enquiries WHERE position(access_token IN $1) > 0",
    [pagePath],
  )
  const { body } = await owner.api.get(`/enquiries/${rows[0].id}`).expect(200)
  return { ...body, pagePath }
}

/** Inserts `count` enquiries that all have the same `createdAt`. */
export async function insertEnquiries(server, owner, count) {
  await server.pool.query(
    `INSERT INTO enquiries (owner_id, profile_name, access_token, name, phone, message)
     SELECT $1, 'Chai Katta', gen_random_uuid(), 'Customer ' || index, '+919876543212', 'Hello'
     FROM generate_series(1, $2) AS index`,
    [owner.id, count],
  )
}

export async function listItems(owner, path) {
  return (await owner.api.get(path).expect(200)).body.items
}
