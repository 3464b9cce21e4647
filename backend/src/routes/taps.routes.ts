import { Router } from "express"
import { createTapHandler } from "../controllers/taps.controller.ts"
import type { Dependencies } from "../dependencies.ts"
import { createErrorHandler } from "../middleware/error-handler.ts"
import { sendErrorPage } from "../pages/error-page.tsx"

// /q/<code> and /n/<code>. A route parameter would make Express answer 400 to
// a malformed escape, where a customer should see the unknown card page.
const CARD_LINK_PATTERN = /^\/[qn]\//i

export function createTapRouter(dependencies: Dependencies): Router {
  return Router().get(
    CARD_LINK_PATTERN,
    createTapHandler(dependencies),
    createErrorHandler(dependencies.logger, sendErrorPage),
  )
}
