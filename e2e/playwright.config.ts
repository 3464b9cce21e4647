import { join } from "node:path"
import { defineConfig } from "@playwright/test"
import which from "which"
import type { AppOptions } from "./support/test.ts"

const LARGE_PHONE = { width: 390, height: 844 }
const SMALL_PHONE = { width: 360, height: 640 }
const SCENE_FILES = "screenshots/*.scenes.ts"

export default defineConfig<AppOptions>({
  outputDir: "../test-results",
  globalSetup: "./support/global-setup.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: "50%",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium"),
      env: {
        ...process.env,
        FONTCONFIG_FILE: join(import.meta.dirname, "support/fonts.conf"),
      },
      // No page under test may depend on another host.
      args: ["--host-resolver-rules=MAP localhost 127.0.0.1, MAP * ~NOTFOUND"],
    },
    actionTimeout: 20_000,
    viewport: LARGE_PHONE,
    hasTouch: true,
    contextOptions: { reducedMotion: "reduce" },
    // The server does not count taps from a headless browser's User-Agent.
    userAgent:
      "Mozilla/5.0 (Linux; Android 14; Pixel 8) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/126.0.0.0 Mobile Safari/537.36",
    // Neither UTC nor IST, so that a dependence on the local zone fails.
    timezoneId: "America/Los_Angeles",
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "e2e", testMatch: "*.spec.ts" },
    { name: "benchmark", testMatch: "benchmarks/*.benchmark.ts" },
    { name: "light", testMatch: SCENE_FILES },
    { name: "dark", testMatch: SCENE_FILES, use: { colorScheme: "dark" } },
    {
      name: "tamil",
      testMatch: SCENE_FILES,
      use: { language: "ta", viewport: SMALL_PHONE },
    },
    {
      name: "hindi",
      testMatch: SCENE_FILES,
      use: { language: "hi", viewport: SMALL_PHONE },
    },
  ],
})
