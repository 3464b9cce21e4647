import { createFakeAdapters } from "@/dev/fakes/fake-adapters"
import { createI18n, readLanguage, storeLanguage } from "./i18n"

describe("readLanguage", () => {
  it.each([
    [["ta", "en"], "ta"],
    [["ml", "hi"], "hi"],
    [["fr"], "en"],
  ])(
    "maps the phone's languages %j to %s",
    async (languageCodes, expectedLanguage) => {
      const adapters = createFakeAdapters()
      adapters.locale.languageCodes = languageCodes

      expect(await readLanguage(adapters)).toBe(expectedLanguage)
    },
  )

  it("prefers the stored choice to the phone's language", async () => {
    const adapters = createFakeAdapters()
    adapters.locale.languageCodes = ["ta"]
    await storeLanguage(adapters, "mr")

    expect(await readLanguage(adapters)).toBe("mr")
  })

  it("follows the phone when the storage cannot be read", async () => {
    const adapters = createFakeAdapters()
    adapters.locale.languageCodes = ["ta"]
    adapters.fileStorage.error = new Error("EIO")

    expect(await readLanguage(adapters)).toBe("ta")
  })
})

describe("createI18n", () => {
  const { t } = createI18n("en")

  it("groups digits the Indian way", () => {
    expect(t("home.enquiries.unread", { count: 123456 })).toBe(
      "1,23,456 unread",
    )
  })

  it.each(["<b>Rao</b> & Sons", "{{count}}", "$t(common.back)"])(
    "inserts the name %s as typed",
    (name) => {
      expect(t("home.greetingWithName", { name })).toBe(`Namaste, ${name}`)
    },
  )
})
