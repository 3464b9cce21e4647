import { once } from "node:events"
import { createServer, type RequestListener } from "node:http"
import type { ListenOptions } from "node:net"
import type { Dependencies } from "./dependencies.ts"
import { loadArticleModel } from "./help/find-article.ts"
import { startJobs } from "./jobs/index.ts"

const SHUTDOWN_TIMEOUT_MS = 20_000
const IDLE_CONNECTION_CHECK_INTERVAL_MS = 50
// Longer than the 60 s idle timeout of common load balancers, which otherwise
// reuse a connection that this server is closing.
const KEEP_ALIVE_TIMEOUT_MS = 65_000

/** Serves `app` and runs the jobs until SIGTERM or SIGINT. */
export async function startServer(
  app: RequestListener,
  dependencies: Dependencies,
  listenOptions: ListenOptions,
): Promise<void> {
  const { logger, pool, tapPool } = dependencies
  // Left to the first question, fitting would delay the taps in progress.
  loadArticleModel()
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app)
  await once(server.listen(listenOptions), "listening")
  const stopJobs = startJobs(dependencies)
  logger.info({ port: listenOptions.port }, "listening")

  async function shutDown() {
    logger.info("shutting down")
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref()
    // close() leaves a busy keep-alive connection open after its response.
    server.prependListener("request", (_request, response) =>
      response.setHeader("Connection", "close"),
    )
    setInterval(
      () => server.closeIdleConnections(),
      IDLE_CONNECTION_CHECK_INTERVAL_MS,
    ).unref()

    await Promise.all([once(server.close(), "close"), stopJobs()])
    await Promise.all([pool.end(), tapPool.end()])
  }
  void Promise.race([once(process, "SIGTERM"), once(process, "SIGINT")]).then(
    shutDown,
  )
}
