import type { Pool } from "pg"
import type { Logger } from "pino"
import type { Assistant } from "./gateways/assistant.ts"
import type { IdentityProvider } from "./gateways/identity-provider.ts"
import type { MediaStore } from "./gateways/media-store.ts"
import type { SmsGateway } from "./gateways/sms-gateway.ts"
import type { Clock } from "./lib/clock.ts"

export type AppConfig = {
  /** An origin, without a trailing slash. It is printed on every card. */
  publicBaseUrl: string
  sessionSecret: string
  /** Express's "trust proxy": a hop count, or a list of proxy addresses. */
  trustProxy: number | string
}

/** Everything that an entry point passes to the app and its jobs. */
export type Dependencies = {
  config: AppConfig
  pool: Pool
  /** Separate from `pool`, so that slow API requests cannot delay taps. */
  tapPool: Pool
  logger: Logger
  clock: Clock
  identityProviders: IdentityProvider[]
  smsGateway: SmsGateway
  mediaStore: MediaStore
  assistant: Assistant
}
