import type { MediaStore } from "../src/gateways/media-store.ts"

export function createFakeMediaStore(): MediaStore {
  return {}
}
