import { Router } from "express"

import {
  sendProfilePage,
  sendProfileVCard,
} from "../controllers/profile-pages.controller.ts"
import type { Dependencies } from "../dependencies.ts"

export function createProfilePageRouter(dependencies: Dependencies): Router {
  return Router()
    .get("/p/:slug", ({ params }, response) =>
      sendProfilePage(dependencies, params.slug, response),
    )
    .get("/p/:slug/contact.vcf", ({ params }, response) =>
      sendProfileVCard(dependencies, params.slug, response),
    )
}
