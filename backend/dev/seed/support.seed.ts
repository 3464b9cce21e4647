import type { SeedContext } from "./seed-context.ts"

export async function seedSupport(_context: SeedContext): Promise<void> {}
