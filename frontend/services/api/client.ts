import createClient, { type Client } from "openapi-fetch"

import { createApiFetch, type ApiFetchOptions } from "./api-fetch"
import type { components, paths } from "./schema.generated"

export type Schemas = components["schemas"]

export type ApiClient = Client<paths>

export function createApiClient<Paths extends object = paths>(
  options: ApiFetchOptions,
): Client<Paths> {
  return createClient<Paths>({
    baseUrl: options.baseUrl,
    fetch: createApiFetch(options),
  })
}

/** Resolves to the response body. Rejects with ApiError or NetworkError. */
export async function unwrapResponse<Body>(
  request: Promise<{ data?: Body }>,
): Promise<Body> {
  const { data } = await request
  // The client throws on an error status, so this is the success case.
  return data as Body
}
