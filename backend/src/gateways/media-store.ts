export type MediaStore = { directory?: string }

export function createDirectoryMediaStore(directory: string): MediaStore {
  return { directory }
}
