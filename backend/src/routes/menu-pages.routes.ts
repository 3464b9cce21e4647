import { Router } from "express"
import type { Dependencies } from "../dependencies.ts"

export function createMenuPageRouter(_dependencies: Dependencies): Router {
  return Router()
}
