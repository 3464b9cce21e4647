/** Creates a profile, published by default, through the API. */
export async function createProfile(owner, fields = {}) {
  const response = await owner.api
    .post("/profiles")
    .send({
      name: "Asha Kulkarni",
      businessName: "Chai Katta",
      published: true,
      ...fields,
    })
    .expect(201)
  return response.body
}

export function patchProfile(owner, { id, updatedAt }, changes) {
  return owner.api.patch(`/profiles/${id}`).send({ updatedAt, ...changes })
}
