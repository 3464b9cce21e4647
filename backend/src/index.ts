import { createApp } from "./app.ts"
import { ConfigError } from "./config/environment.ts"
import { readConfig } from "./config/read-config.ts"
import type { Dependencies } from "./dependencies.ts"
import { createAssistant } from "./gateways/assistant.ts"
import { createHttpSmsGateway } from "./gateways/http-sms-gateway.ts"
import { createDirectoryMediaStore } from "./gateways/media-store.ts"
import { createOidcIdentityProvider } from "./gateways/oidc-identity-provider.ts"
import { systemClock } from "./lib/clock.ts"
import { createPool, createTapPool } from "./lib/database.ts"
import { createLogger } from "./lib/logger.ts"
import { startServer } from "./server.ts"

try {
  const config = readConfig(process.env)
  const logger = createLogger(config.logLevel)
  const dependencies: Dependencies = {
    config: config.app,
    pool: createPool(config.databaseUrl, logger),
    tapPool: createTapPool(config.databaseUrl, logger),
    logger,
    clock: systemClock,
    identityProviders: config.oidcProviders.map((provider) =>
      createOidcIdentityProvider(provider, logger),
    ),
    smsGateway: createHttpSmsGateway(config.sms),
    mediaStore: createDirectoryMediaStore(config.mediaDirectory),
    assistant: createAssistant(config.assistant, logger),
  }
  await startServer(createApp(dependencies), dependencies, config.listenOptions)
} catch (error) {
  console.error(error instanceof ConfigError ? error.message : error)
  process.exit(1)
}
