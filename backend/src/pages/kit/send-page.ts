import { gzipSync } from "node:zlib"
import type { Response } from "express"
import { LRUCache } from "lru-cache"

import { getPageLanguage } from "./page-language.ts"
import type { Page } from "./page.tsx"

const MAX_RENDER_CACHE_BYTES = 16 * 1024 * 1024

// A key holds the whole input of a render, so an entry is never stale and
// several server processes need no invalidation.
const renderCache = new LRUCache<string, Buffer>({
  maxSize: MAX_RENDER_CACHE_BYTES,
  sizeCalculation: (body, key) => body.byteLength + key.length * 2,
})

/** Sends a customer page in the language of the request. */
export function sendPage<Props>(
  response: Response,
  page: Page<Props>,
  props: NoInfer<Props>,
  status = 200,
): void {
  const language = getPageLanguage(response.req)
  const encoding = response.req.acceptsEncodings("gzip") || "identity"
  const cacheKey = JSON.stringify([page.id, language, encoding, props])

  let body = renderCache.get(cacheKey)
  if (!body) {
    const html = page.render(props, language)
    // gzipSync returns a view of a 16 KB chunk; the copy frees the remainder.
    body = Buffer.from(encoding === "gzip" ? gzipSync(html) : html)
    renderCache.set(cacheKey, body)
  }

  if (encoding === "gzip") response.set("Content-Encoding", "gzip")
  response
    .status(status)
    .set({
      "Cache-Control": "no-store",
      "Content-Language": language,
      "Content-Length": String(body.byteLength),
      "Content-Security-Policy": page.contentSecurityPolicy,
      "Content-Type": "text/html; charset=utf-8",
      Vary: "Accept-Encoding, Accept-Language",
    })
    .end(body)
}
