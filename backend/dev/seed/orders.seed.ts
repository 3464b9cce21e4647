import type { SeedContext } from "./seed-context.ts"

export async function seedOrders(_context: SeedContext): Promise<void> {}
