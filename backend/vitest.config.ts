import { availableParallelism } from "node:os"
import { defineConfig } from "vitest/config"

export default defineConfig({
  test: {
    include: ["{src,dev}/**/*.test.{ts,tsx}"],
    globalSetup: "src/test/global-setup.ts",
    // Each worker holds up to 13 of PostgreSQL's default 100 connections.
    maxWorkers: Math.min(availableParallelism(), 4),
    // No test mocks a module, so a worker imports the app once for all files.
    isolate: false,
    testTimeout: 30_000,
    hookTimeout: 60_000,
    // Neither UTC nor IST, so that a dependence on the local zone fails.
    env: { TZ: "America/Los_Angeles" },
  },
})
