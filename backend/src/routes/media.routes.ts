import type { Route } from "../lib/route.ts"

export const mediaRoutes: Route[] = []
