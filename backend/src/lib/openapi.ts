import { STATUS_CODES } from "node:http"
import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type ResponseConfig,
  type RouteConfig,
} from "@asteasolutions/zod-to-openapi"
import { z } from "zod"
import {
  errorSchema,
  idempotencyHeadersSchema,
} from "../schemas/common.schemas.ts"
import { getSuccessStatus, type Route } from "./route.ts"

const SECURITY_BY_ACCESS: Record<Route["access"], RouteConfig["security"]> = {
  public: [],
  optional: [{}, { bearer: [] }],
  account: [{ bearer: [] }],
  owner: [{ bearer: [] }],
}

function describeResponse(
  status: number,
  content?: ResponseConfig["content"],
): [number, ResponseConfig] {
  return [status, { description: STATUS_CODES[status] ?? "", content }]
}

function describeSuccessContent({ response, contentTypes }: Route) {
  if (response) return { "application/json": { schema: response } }
  const schema = z.string().meta({ format: "binary" })
  return (
    contentTypes &&
    Object.fromEntries(contentTypes.map((type) => [type, { schema }]))
  )
}

function describeRequestBody({ body, multipartBody }: Route) {
  const schema = body ?? multipartBody
  const type = body ? "application/json" : "multipart/form-data"
  return schema && { required: true, content: { [type]: { schema } } }
}

function listErrorStatuses(route: Route): number[] {
  return [
    400,
    ...(route.access === "public" ? [] : [401]),
    ...(route.access === "owner" ? [403] : []),
    ...(route.params ? [404] : []),
    ...(route.body ? [413] : []),
    ...(route.errorStatuses ?? []),
    503,
  ]
}

function describeRoute(route: Route): RouteConfig {
  const { method, path, operationId, summary, params, query } = route
  const isIdempotent = "isIdempotent" in route && route.isIdempotent

  return {
    method,
    path,
    operationId,
    summary,
    security: SECURITY_BY_ACCESS[route.access],
    request: {
      params,
      query,
      headers: isIdempotent ? idempotencyHeadersSchema : undefined,
      body: describeRequestBody(route),
    },
    responses: Object.fromEntries([
      describeResponse(getSuccessStatus(route), describeSuccessContent(route)),
      ...listErrorStatuses(route).map((status) =>
        describeResponse(status, {
          "application/json": { schema: errorSchema },
        }),
      ),
    ]),
  }
}

export function createOpenApiDocument(routes: Route[]) {
  const registry = new OpenAPIRegistry()
  registry.registerComponent("securitySchemes", "bearer", {
    type: "http",
    scheme: "bearer",
    bearerFormat: "JWT",
  })
  for (const route of routes) registry.registerPath(describeRoute(route))

  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: "3.1.0",
    info: { title: "TapSetu API", version: "1.0.0" },
  })
}
