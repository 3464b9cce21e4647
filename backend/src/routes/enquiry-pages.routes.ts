import { Router } from "express"
import type { Dependencies } from "../dependencies.ts"

export function createEnquiryPageRouter(_dependencies: Dependencies): Router {
  return Router()
}
