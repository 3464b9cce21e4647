import { Router } from "express"
import type { Dependencies } from "../dependencies.ts"
import { createErrorHandler } from "../middleware/error-handler.ts"
import { sendErrorPage } from "../pages/error-page.tsx"
import { homePage } from "../pages/home-page.tsx"
import { sendPage } from "../pages/kit/send-page.ts"
import { createAccountPageRouter } from "./account-pages.routes.ts"
import { createEnquiryPageRouter } from "./enquiry-pages.routes.ts"
import { createMenuPageRouter } from "./menu-pages.routes.ts"
import { createProfilePageRouter } from "./profile-pages.routes.ts"

/** The customer-facing HTML pages, other than card links. */
export function createPageRouter(dependencies: Dependencies): Router {
  return Router()
    .get("/", (_request, response) => sendPage(response, homePage, {}))
    .use(
      createProfilePageRouter(dependencies),
      createEnquiryPageRouter(dependencies),
      createMenuPageRouter(dependencies),
      createAccountPageRouter(dependencies),
      createErrorHandler(dependencies.logger, sendErrorPage),
    )
}
