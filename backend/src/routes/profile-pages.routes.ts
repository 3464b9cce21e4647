import { Router } from "express"
import type { Dependencies } from "../dependencies.ts"

export function createProfilePageRouter(_dependencies: Dependencies): Router {
  return Router()
}
