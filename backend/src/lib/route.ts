import type { Request, Response } from "express"
import type { z } from "zod"
import type { Dependencies } from "../dependencies.ts"
import type { Account } from "../schemas/account.schemas.ts"
import type { Queryable } from "./database.ts"

/** What a controller receives. `Input` declares params, query and body. */
export type PublicContext<Input = unknown> = Input & {
  /** The open transaction of an idempotent route, otherwise the pool. */
  database: Queryable
  dependencies: Dependencies
  request: Request
  response: Response
}

export type Authentication = { user: Account; sessionId: string }

export type OwnerContext<Input = unknown> = PublicContext<Input> &
  Authentication

export type RouteInput = { params: unknown; query: unknown; body: unknown }

type RouteDescription = {
  method: "get" | "post" | "put" | "patch" | "delete"
  /** An OpenAPI path, such as /cards/{id}. */
  path: string
  operationId: string
  summary: string
  params?: z.ZodObject
  query?: z.ZodObject
  body?: z.ZodType
  /** Documents a multipart body, which the handler reads from `request`. */
  multipartBody?: z.ZodType
  /** The JSON response. Without one the status defaults to 204. */
  response?: z.ZodType
  /** Documents a file response, which the handler writes to `response`. */
  contentTypes?: string[]
  status?: number
  /** Error statuses beyond those implied by `access` and the input schemas. */
  errorStatuses?: number[]
}

type RouteHandler<Input, Output> =
  | {
      /** "optional" identifies the caller only if a token is sent. */
      access: "public" | "optional"
      handler: (
        context: PublicContext<Input> & Partial<Authentication>,
      ) => Promise<Output> | Output
    }
  | {
      /** "account" needs a token; "owner" also needs a verified phone. */
      access: "account" | "owner"
      /** Runs in one transaction, at most once per Idempotency-Key. */
      isIdempotent?: boolean
      handler: (context: OwnerContext<Input>) => Promise<Output> | Output
    }

export type Route = RouteDescription & RouteHandler<RouteInput, unknown>

/** Checks a handler's types against the route's schemas. */
export function defineRoute<Params, Query, Body, Output = void>(
  route: RouteDescription & {
    params?: z.ZodType<Params>
    query?: z.ZodType<Query>
    body?: z.ZodType<Body>
    response?: z.ZodType<Output>
  } & NoInfer<
      RouteHandler<{ params: Params; query: Query; body: Body }, Output>
    >,
): Route {
  // createApiRouter parses the input with these schemas before the handler.
  return route as Route
}

export function getSuccessStatus(route: Route): number {
  return route.status ?? (route.response || route.contentTypes ? 200 : 204)
}
