import document from "../../openapi.json" with { type: "json" }

function resolveSchema(schema) {
  return schema?.$ref
    ? document.components.schemas[schema.$ref.split("/").at(-1)]
    : schema
}

/** Every operation in openapi.json, so that tests cover a new route at once. */
export const operations = Object.entries(document.paths).flatMap(
  ([path, item]) =>
    Object.entries(item).map(
      ([method, { operationId, parameters = [], requestBody }]) => ({
        operationId,
        method,
        path,
        hasPathParameter: path.includes("{"),
        queryNames: parameters
          .filter((parameter) => parameter.in === "query")
          .map(({ name }) => name),
        bodySchema: resolveSchema(
          requestBody?.content["application/json"]?.schema,
        ),
      }),
    ),
)

/** Builds a valid request for `operation` on one of a populated owner's records. */
export function buildRequest({ method, path, bodySchema }, records = {}) {
  const record = records[path.split("/")[1]] ?? {
    id: crypto.randomUUID(),
    key: "unknown",
  }
  const sampleValues = {
    category: "card",
    code: "7KQ4M2XD9RTA",
    destType: "website",
    language: "en",
    mediaKeys: [records.media?.key],
    messages: [{ role: "user", text: "How do I pause a card?" }],
    providerId: "dev",
    replyCount: 0,
    state: "closed",
    throughSequence: 1,
    updatedAt: record.updatedAt,
  }
  const bodyEntries = (bodySchema?.required ?? []).map((name) => [
    name,
    sampleValues[name] ?? "Sample",
  ])
  return {
    method,
    url: path.replace(/\{(\w+)\}/, (_placeholder, name) => record[name]),
    body: bodySchema && Object.fromEntries(bodyEntries),
  }
}

export function sendRequest(api, { method, url, body }) {
  return api[method](url).send(body)
}
