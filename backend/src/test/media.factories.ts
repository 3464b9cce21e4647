import sharp from "sharp"

import { createSamplePdf } from "../../dev/seed/sample-pdf.ts"

/** A sharp pipeline; finish it with a format and `toBuffer()`. */
export function buildImage({ width = 60, height = 40 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: "teal" } })
}

export function postFile(owner, content, fileName = "a.jpg") {
  return owner.api.post("/media").attach("file", content, fileName)
}

/** Returns the key. */
export async function uploadPhoto(owner) {
  const content = await buildImage().jpeg().toBuffer()
  return (await postFile(owner, content).expect(201)).body.key
}

/** Returns the key. */
export async function uploadPdf(owner) {
  const content = createSamplePdf("Menu", ["Chai"])
  return (await postFile(owner, content, "a.pdf").expect(201)).body.key
}
