import { Ajv2020 } from "ajv/dist/2020.js"
import addFormats from "ajv-formats"
import { expect } from "vitest"
import { createOpenApiDocument } from "../lib/openapi.ts"
import { apiRoutes } from "../routes/index.ts"

// `npm run check` proves that the committed openapi.json equals this document.
const openApiDocument = createOpenApiDocument(apiRoutes)

const ajv = addFormats(new Ajv2020({ strict: false }))
ajv.addSchema(openApiDocument, "openapi")

function findRoute(method, url) {
  const { pathname } = new URL(url)
  return apiRoutes.find(
    (route) =>
      route.method === method.toLowerCase() &&
      new RegExp(`^${route.path.replace(/\{\w+\}/g, "[^/]+")}$`).test(pathname),
  )
}

/** Fails if an API response has an undocumented status, shape or property. */
export function assertResponseMatchesOpenApi(response) {
  const { method, url } = response.request
  const route = findRoute(method, url)
  if (!route || response.status === 304) return
  // A browser gets an error as a page, which the document does not describe.
  if (response.error && response.request.get("Accept")?.includes("text/html"))
    return

  const label = `${route.operationId} ${response.status} ${response.text}`
  const documented =
    openApiDocument.paths[route.path][route.method].responses[response.status]
  expect(documented, `undocumented status: ${label}`).toBeDefined()
  if (!documented.content?.["application/json"]) return

  const pointer = [
    "paths",
    route.path,
    route.method,
    "responses",
    response.status,
    "content",
    "application/json",
    "schema",
  ]
    .map((part) => encodeURIComponent(String(part).replaceAll("/", "~1")))
    .join("/")
  const validate = ajv.getSchema(`openapi#/${pointer}`)
  expect(validate(response.body) ? [] : validate.errors, label).toEqual([])
  // Parsing strips the properties that the schema does not declare.
  if (response.ok)
    expect(response.body).toEqual(route.response.parse(response.body))
}
