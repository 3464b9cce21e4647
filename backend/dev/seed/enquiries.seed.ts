import type { SeedContext } from "./seed-context.ts"

export async function seedEnquiries(_context: SeedContext): Promise<void> {}
