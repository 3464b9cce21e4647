import { createHash } from "node:crypto"
import express from "express"
import request from "supertest"
import { describe, expect, it } from "vitest"

import { Message } from "./message.tsx"
import { definePage } from "./page.tsx"
import { sendPage } from "./send-page.ts"

const SCRIPT = "document.body.dataset.ready = 1 < 2"

const greetingPage = definePage({
  Component: ({ name }: { name: string }) => (
    <Message icon="starOutline" title={name} description="Welcome" />
  ),
  script: SCRIPT,
})

const app = express().get("/:name", ({ params }, response) => {
  sendPage(response, greetingPage, { name: params.name })
})

describe("sendPage", () => {
  it.each([
    ["ta-IN,ta;q=0.9,en;q=0.8", "ta"],
    ["fr-FR,mr;q=0.5", "mr"],
    ["fr-FR", "en"],
  ])("maps Accept-Language %s to %s", async (header, expectedLanguage) => {
    const response = await request(app).get("/a").set("Accept-Language", header)

    expect(response.text).toContain(`<html lang="${expectedLanguage}">`)
  })

  it("prefers the lang parameter to Accept-Language", async () => {
    const response = await request(app)
      .get("/a?lang=bn")
      .set("Accept-Language", "hi")

    expect(response.text).toContain('<html lang="bn">')
  })

  it("renders again when the props differ", async () => {
    await request(app).get("/Asha")

    const response = await request(app).get("/Ravi")

    expect(response.text).toContain("<h1>Ravi</h1>")
  })

  it.each([
    ["gzip", "gzip"],
    ["identity", undefined],
  ])("honours Accept-Encoding %s", async (header, expectedEncoding) => {
    const response = await request(app).get("/a").set("Accept-Encoding", header)

    expect(response.headers["content-encoding"]).toBe(expectedEncoding)
    expect(response.text).toContain("<h1>a</h1>")
  })

  it.each(["style", "script"])(
    "allows the inline %s by its hash",
    async (tag) => {
      const response = await request(app).get("/a")

      const content = new RegExp(`<${tag}>(.*)</${tag}>`, "s").exec(
        response.text,
      )[1]
      const hash = createHash("sha256").update(content).digest("base64")
      expect(response.headers["content-security-policy"]).toContain(
        `${tag}-src 'sha256-${hash}'`,
      )
    },
  )
})
