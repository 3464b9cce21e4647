import type { Response } from "express"

/**
 * Sends an uncached 302 to a percent-encoded `location`. response.redirect
 * would negotiate and render a body that no browser shows.
 */
export function sendRedirect(response: Response, location: string): void {
  response
    .writeHead(302, {
      Location: location,
      "Cache-Control": "no-store",
      "Content-Length": 0,
    })
    .end()
}
