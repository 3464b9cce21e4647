const disk = {
  files: new Map(),
  /** The next change after this many more throws, as if the process died. */
  remainingChangeCount: Infinity,
  upload: jest.fn(),
  /** Resolves to the content that a download saves. */
  download: jest.fn(),
}

function applyChange(change) {
  if (disk.remainingChangeCount-- <= 0) throw new Error("Simulated crash")
  change()
}

const Paths = { document: "file:///documents", cache: "file:///cache" }
const UploadType = { BINARY_CONTENT: 0, MULTIPART: 1 }

class Directory {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join("/")
  }

  get exists() {
    return this.listFileUris().length > 0
  }

  listFileUris() {
    return [...disk.files.keys()].filter((uri) =>
      uri.startsWith(`${this.uri}/`),
    )
  }

  create() {}

  delete() {
    this.listFileUris().forEach((uri) => disk.files.delete(uri))
  }
}

class File extends Directory {
  static async downloadFileAsync(url, destination, options) {
    if (destination.exists && !options.idempotent) {
      throw new Error("Destination exists")
    }
    destination.write(await disk.download(url, options))
    return destination
  }

  get exists() {
    return disk.files.has(this.uri)
  }

  get name() {
    return this.uri.split("/").at(-1)
  }

  get size() {
    return disk.files.get(this.uri).length
  }

  textSync() {
    return disk.files.get(this.uri)
  }

  create() {
    applyChange(() => disk.files.set(this.uri, ""))
  }

  write(content) {
    applyChange(() => disk.files.set(this.uri, content.slice(0, 1)))
    applyChange(() => disk.files.set(this.uri, content))
  }

  delete() {
    applyChange(() => disk.files.delete(this.uri))
  }

  /** Deletes the destination and then moves, as the library does. */
  moveSync(destination, { overwrite = false } = {}) {
    if (destination.exists && !overwrite) throw new Error("Destination exists")
    if (destination.exists) destination.delete()
    applyChange(() => {
      disk.files.set(destination.uri, disk.files.get(this.uri))
      disk.files.delete(this.uri)
    })
  }

  upload(url, options) {
    return disk.upload(this.uri, url, options)
  }
}

/** An in-memory expo-file-system for `jest.mock`, with its state in `disk`. */
export const mockFileSystem = { Directory, File, Paths, UploadType, disk }
