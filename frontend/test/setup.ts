import { format } from "node:util"

const consoleMessages: string[] = []

for (const method of ["warn", "error"] as const) {
  console[method] = (...values) => {
    consoleMessages.push(`console.${method}: ${format(...values)}`)
  }
}

afterEach(() => {
  const messages = consoleMessages.splice(0)
  if (messages.length > 0) throw new Error(messages.join("\n\n"))
})
