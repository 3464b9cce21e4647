import { once } from "node:events"
import { createServer } from "node:http"
import { fileURLToPath } from "node:url"
import { test as baseTest, expect } from "@playwright/test"
import sirv from "sirv"
import { createApiClient } from "./api-client.ts"
import { createAppDriver } from "./app-driver.ts"
import { startSeededBackend } from "./seeded-backend.ts"
import { createTranslator } from "./translation.ts"

export { expect }
export type AppOptions = { language: string }

const PREVIEW_DIRECTORY = fileURLToPath(
  new URL("../../frontend/.preview", import.meta.url),
)
const ANIMATION_DURATION_MS = 500

export const test = baseTest.extend({
  language: ["en", { option: true }],
  locale: ({ language }, use) => use(`${language}-IN`),
  t: async ({ language }, use) => use(await createTranslator(language)),

  backend: [
    async ({}, use) => {
      const backend = await startSeededBackend()
      await use(backend)
      await backend.stop()
    },
    { scope: "worker", timeout: 120_000 },
  ],
  freshData: [
    async ({ backend }, use) => use(await backend.resetData()),
    { auto: true },
  ],
  signInToApi: ({ backend }, use) =>
    use((subject) => createApiClient(backend.url, subject)),

  previewUrl: [
    async ({}, use) => {
      const server = createServer(sirv(PREVIEW_DIRECTORY, { single: true }))
      await once(server.listen(0, "127.0.0.1"), "listening")
      await use(`http://localhost:${server.address().port}`)
      server.close()
    },
    { scope: "worker" },
  ],
  app: async ({ page, previewUrl, backend, language }, use) => {
    await page.addInitScript((url) => {
      globalThis.tapsetuApiUrl = url
    }, backend.url)
    const uncaughtErrors = []
    page.on("pageerror", (error) => uncaughtErrors.push(error))
    await use(
      createAppDriver({ page, previewUrl, backendUrl: backend.url, language }),
    )
    expect(uncaughtErrors).toEqual([])
  },

  /** A tab in another browser profile, with no account. */
  customerPage: async ({ browser }, use) => {
    const context = await browser.newContext()
    await context.route("https://example.in/**", (route) =>
      route.fulfill({ body: "example.in" }),
    )
    await use(await context.newPage())
    await context.close()
  },

  /** Saves screenshots/<project>/<name>.png once animations have ended. */
  capture: ({ page }, use, { project }) =>
    use(async (name, targetPage = page) => {
      await targetPage.waitForTimeout(ANIMATION_DURATION_MS)
      await targetPage.screenshot({
        path: fileURLToPath(
          new URL(
            `../../screenshots/${project.name}/${name}.png`,
            import.meta.url,
          ),
        ),
        fullPage: true,
        style: "[data-testid=fake-controls] { display: none }",
      })
    }),
})
