import { Router, urlencoded } from "express"
import {
  receiveEnquiryForm,
  sendEnquiryPage,
} from "../controllers/enquiry-pages.controller.ts"
import type { Dependencies } from "../dependencies.ts"
import { getProfilePath } from "../rules/profile-display.ts"

// A message at the length limit takes 9 KB when it is Indic and URL-encoded.
const MAX_FORM_BODY_SIZE = "64kb"

export function createEnquiryPageRouter(dependencies: Dependencies): Router {
  const router = Router()
  router
    .route("/p/:slug/enquiries")
    .post(urlencoded({ limit: MAX_FORM_BODY_SIZE }), (request, response) =>
      receiveEnquiryForm(dependencies, request, response),
    )
    // A browser that restores the tab of a failed submission sends a GET.
    .get(({ params }, response) =>
      response.redirect(getProfilePath(encodeURIComponent(params.slug))),
    )
  return router.get("/e/:accessToken", ({ params }, response) =>
    sendEnquiryPage(dependencies, params.accessToken, response),
  )
}
