import type { SeedContext } from "./seed-context.ts"

export async function seedCards(_context: SeedContext): Promise<void> {}
