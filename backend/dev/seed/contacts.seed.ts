import type { SeedContext } from "./seed-context.ts"

export async function seedContacts(_context: SeedContext): Promise<void> {}
