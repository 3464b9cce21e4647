import { Router } from "express"
import { createMenuPageHandler } from "../controllers/menu-pages.controller.ts"
import type { Dependencies } from "../dependencies.ts"

export function createMenuPageRouter(dependencies: Dependencies): Router {
  return Router().get("/m/:id", createMenuPageHandler(dependencies))
}
