import type { RequestHandler, Response } from "express"
import type { Dependencies } from "../dependencies.ts"
import { sendRedirect } from "../lib/send-redirect.ts"
import { cardStatusPage } from "../pages/card-status-page.tsx"
import { sendPage } from "../pages/kit/send-page.ts"
import { upiPage } from "../pages/upi-page.tsx"
import type { Tap, TappedCard } from "../repositories/taps.repository.ts"
import { createTapRecorder } from "../services/tap-recorder.ts"
import { parseTapRequest } from "../services/tap-request.ts"

function sendDestination(
  response: Response,
  publicBaseUrl: string,
  tap: Tap,
  card: TappedCard,
): void {
  if (card.state !== "active") {
    sendPage(response, cardStatusPage, { status: card.state })
  } else if (card.destType === "upi") {
    const isAndroid = tap.userAgentClass === "android"
    sendPage(response, upiPage, { upiLink: card.destValue, isAndroid })
  } else if (card.profileSlug) {
    sendRedirect(response, `${publicBaseUrl}/p/${card.profileSlug}`)
  } else if (card.menuId) {
    sendRedirect(response, `${publicBaseUrl}/m/${card.menuId}`)
  } else {
    sendRedirect(response, card.destValue)
  }
}

export function createTapHandler(dependencies: Dependencies): RequestHandler {
  const recordTap = createTapRecorder(dependencies)

  return async (request, response) => {
    const tap = parseTapRequest(request)
    const card = tap && (await recordTap(tap))
    if (tap && card) {
      sendDestination(response, dependencies.config.publicBaseUrl, tap, card)
    } else {
      sendPage(response, cardStatusPage, { status: "unknown" }, 404)
    }
  }
}
