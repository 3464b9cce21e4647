import { Router } from "express"
import type { Dependencies } from "../src/dependencies.ts"

export function createDevCardRouter(_dependencies: Dependencies): Router {
  return Router()
}
