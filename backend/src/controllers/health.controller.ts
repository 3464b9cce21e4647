import type { PublicContext } from "../lib/route.ts"
import { pingDatabase } from "../repositories/maintenance.repository.ts"

export async function checkHealth({ database }: PublicContext) {
  await pingDatabase(database)
  return { status: "ok" as const }
}
