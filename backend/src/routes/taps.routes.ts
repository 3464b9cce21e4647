import { Router } from "express"
import type { Dependencies } from "../dependencies.ts"

export function createTapRouter(_dependencies: Dependencies): Router {
  return Router()
}
