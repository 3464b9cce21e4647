import * as SecureStore from "expo-secure-store"
import { mockFileSystem } from "@/test/expo-file-system"
import { createFileStorage } from "./file-storage"
import { createSecureStorage } from "./secure-storage"

const { disk } = mockFileSystem

jest.mock("expo-file-system", () => mockFileSystem)
jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 3,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}))

describe("file storage", () => {
  const storage = createFileStorage()

  beforeEach(() => {
    disk.files.clear()
    disk.remainingChangeCount = Infinity
  })

  it("returns null for a missing key", async () => {
    expect(await storage.getItem("cache")).toBeNull()
  })

  it("applies unawaited writes in order", async () => {
    await Promise.all([storage.setItem("a", "1"), storage.setItem("a", "2")])

    expect(await storage.getItem("a")).toBe("2")
  })

  it("leaves no file after removeItem", async () => {
    await storage.setItem("cache", "value")

    await storage.removeItem("cache")

    expect(disk.files.size).toBe(0)
  })

  it("keeps a key with path characters inside its directory", async () => {
    await storage.setItem("../A", "value")

    expect([...disk.files.keys()]).toEqual([
      "file:///documents/storage/_46__46__47__65_.value",
    ])
  })

  it.each([
    [0, "old"],
    [1, "old"],
    [2, "old"],
    [3, "old"],
    [4, "new"],
    [5, "new"],
  ])("after a crash at change %i, reads %j", async (changeCount, expected) => {
    await storage.setItem("cache", "old")
    disk.remainingChangeCount = changeCount
    await expect(storage.setItem("cache", "new")).rejects.toThrow("crash")
    disk.remainingChangeCount = Infinity

    expect(await createFileStorage().getItem("cache")).toBe(expected)
  })
})

describe("secure storage", () => {
  it("stores a value that the background task can read", async () => {
    await createSecureStorage().setItem("token", "secret")

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith("token", "secret", {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    })
  })

  it("rejects when the keystore cannot decrypt", async () => {
    SecureStore.getItemAsync.mockRejectedValue(new Error("Could not decrypt"))

    await expect(createSecureStorage().getItem("token")).rejects.toThrow()
  })
})
