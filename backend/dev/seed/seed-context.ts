import type { Dependencies } from "../../src/dependencies.ts"
import type { Queryable } from "../../src/lib/database.ts"

export type SeedContext = {
  /** The one transaction in which all seed data is written. */
  database: Queryable
  dependencies: Dependencies
  cafeOwnerId: string
  now: Date
}
