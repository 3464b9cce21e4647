import type { KeyValueStorage } from "@/services/device/types/storage"

export class FakeStorage implements KeyValueStorage {
  readonly items = new Map<string, string>()
  /** While set, every call rejects with it, as on a full disk. */
  error: Error | null = null

  getItem = async (key: string) => {
    this.throwConfiguredError()
    return this.items.get(key) ?? null
  }

  setItem = async (key: string, value: string) => {
    this.throwConfiguredError()
    this.items.set(key, value)
  }

  removeItem = async (key: string) => {
    this.throwConfiguredError()
    this.items.delete(key)
  }

  private throwConfiguredError() {
    if (this.error) throw this.error
  }
}
