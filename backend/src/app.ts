import compression from "compression"
import express, { type Express } from "express"
import helmet from "helmet"
import type { Dependencies } from "./dependencies.ts"
import { createApiRouter } from "./lib/api-router.ts"
import { NotFoundError } from "./lib/errors.ts"
import {
  createErrorHandler,
  sendNegotiatedError,
} from "./middleware/error-handler.ts"
import { createRequestLogger } from "./middleware/request-logger.ts"
import { apiRoutes } from "./routes/index.ts"
import { createPageRouter } from "./routes/pages.routes.ts"
import { createTapRouter } from "./routes/taps.routes.ts"

export function createApp(dependencies: Dependencies): Express {
  const { config, logger } = dependencies
  const app = express()
  app.set("trust proxy", config.trustProxy)
  app.disable("x-powered-by")
  app.disable("etag")

  // Taps are the hot path: they set their own headers and skip all middleware.
  app.use(createTapRouter(dependencies))

  app.use(createRequestLogger(logger))
  app.use(
    helmet({
      // Each page replaces this policy with its own.
      contentSecurityPolicy: {
        useDefaults: false,
        directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
      },
      // Link previews and the app load images from other origins.
      crossOriginResourcePolicy: { policy: "cross-origin" },
    }),
  )
  app.use(createPageRouter(dependencies))
  app.use(compression({ level: 1 }), createApiRouter(apiRoutes, dependencies))
  app.use(() => {
    throw new NotFoundError("Route")
  })
  app.use(createErrorHandler(logger, sendNegotiatedError))
  return app
}
