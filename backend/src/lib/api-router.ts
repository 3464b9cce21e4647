import express, { Router, type Request, type Response } from "express"
import type { Dependencies } from "../dependencies.ts"
import { authenticateRequest } from "../middleware/authentication.ts"
import { runIdempotently } from "../middleware/idempotency.ts"
import { NotFoundError } from "./errors.ts"
import { getSuccessStatus, type Route, type RouteInput } from "./route.ts"
import { parseInput } from "./validation.ts"

const MAX_JSON_BODY_SIZE = "256kb"

function parseRouteInput(route: Route, request: Request): RouteInput {
  const params = route.params?.safeParse(request.params)
  if (params && !params.success) throw new NotFoundError("Resource")

  return {
    params: params?.data,
    query: route.query && parseInput(route.query, request.query),
    body: route.body && parseInput(route.body, request.body),
  }
}

async function callHandler(
  route: Route,
  dependencies: Dependencies,
  request: Request,
  response: Response,
): Promise<unknown> {
  const createContext = () => ({
    ...parseRouteInput(route, request),
    database: dependencies.pool,
    dependencies,
    request,
    response,
  })

  switch (route.access) {
    case "public":
      return route.handler(createContext())
    case "optional": {
      const authentication = request.headers.authorization
        ? await authenticateRequest(dependencies, request, "account")
        : {}
      return route.handler({ ...createContext(), ...authentication })
    }
    case "account":
    case "owner": {
      const context = {
        ...(await authenticateRequest(dependencies, request, route.access)),
        ...createContext(),
      }
      return route.isIdempotent
        ? runIdempotently(context, route.handler)
        : route.handler(context)
    }
  }
}

export function createApiRouter(
  routes: Route[],
  dependencies: Dependencies,
): Router {
  const router = Router()
  const parseJson = express.json({ limit: MAX_JSON_BODY_SIZE })

  for (const route of routes) {
    const expressPath = route.path.replace(/\{(\w+)\}/g, ":$1")
    router[route.method](expressPath, parseJson, async (request, response) => {
      response.status(getSuccessStatus(route)).set("Cache-Control", "no-store")
      const body = await callHandler(route, dependencies, request, response)

      if (route.response) response.json(body)
      else if (!route.contentTypes) response.end()
    })
  }
  return router
}
