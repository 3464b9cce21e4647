import express, { Router } from "express"
import { submitDeletionRequest } from "../controllers/deletion-page.controller.ts"
import type { Dependencies } from "../dependencies.ts"
import { deletionPage } from "../pages/deletion-page.tsx"
import { sendPage } from "../pages/kit/send-page.ts"
import { privacyPage } from "../pages/privacy-page.tsx"

export function createAccountPageRouter(dependencies: Dependencies): Router {
  return Router()
    .get("/privacy", (_request, response) =>
      sendPage(response, privacyPage, {}),
    )
    .get("/delete-account", (_request, response) =>
      sendPage(response, deletionPage, {}),
    )
    .post(
      "/delete-account",
      express.urlencoded({ limit: "1kb" }),
      (request, response) =>
        submitDeletionRequest(dependencies, request, response),
    )
}
