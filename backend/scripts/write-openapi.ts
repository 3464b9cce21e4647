import { readFile, writeFile } from "node:fs/promises"
import { createOpenApiDocument } from "../src/lib/openapi.ts"
import { apiRoutes } from "../src/routes/index.ts"

const outputFile = new URL("../openapi.json", import.meta.url)
const content = `${JSON.stringify(createOpenApiDocument(apiRoutes), null, 2)}\n`

if (!process.argv.includes("--check")) {
  await writeFile(outputFile, content)
} else if ((await readFile(outputFile, "utf8")) !== content) {
  console.error("backend/openapi.json is out of date. Run: npm run generate")
  process.exitCode = 1
}
