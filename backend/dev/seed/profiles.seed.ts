import type { SeedContext } from "./seed-context.ts"

export async function seedProfiles(_context: SeedContext): Promise<void> {}
