import { uploadPhoto } from "./media.factories.ts"

/** Creates a menu, by default of one photo, through the API. */
export async function createMenu(owner, fields = {}) {
  const mediaKeys = fields.mediaKeys ?? [await uploadPhoto(owner)]
  const response = await owner.api
    .post("/menus")
    .send({ name: "Lunch", ...fields, mediaKeys })
    .expect(201)
  return response.body
}
