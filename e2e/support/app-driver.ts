import { createApiClient } from "./api-client.ts"

/** Drives the browser preview of the app. */
export function createAppDriver({ page, previewUrl, backendUrl, language }) {
  const open = (path = "/") => page.goto(previewUrl + path)

  return {
    open,

    /**
     * Stores a session for the test login `subject`, opens the app at `path`
     * and returns that account's API client.
     */
    async signIn(subject, path = "/") {
      const api = await createApiClient(backendUrl, subject)
      const user = await api.patch("/me", { language })
      // Any file of the preview's origin gives access to its storage.
      await open("/metadata.json")
      await page.evaluate(
        (items) => {
          Object.assign(localStorage, items)
        },
        {
          "secure:session-token": api.token,
          "file:session-user": JSON.stringify(user),
        },
      )
      await open(path)
      return api
    },

    /** Presses the visible button with exactly this name. */
    pressButton: (name) =>
      page
        .getByRole("button", { name, exact: true })
        .filter({ visible: true })
        .last()
        .click(),

    /** Shows a QR code with this content to the open scanner. */
    async scanQr(content) {
      await page.waitForFunction(() => globalThis.tapsetuFakes.camera.isRunning)
      await page.evaluate(
        (text) => globalThis.tapsetuFakes.camera.scan(text),
        content,
      )
    },
  }
}
