import { tmpdir } from "node:os"
import { runCommand } from "../cli/run-command.ts"

/** Runs the operator CLI in this process, on the test server's database. */
export async function runOperator(server, commandLine, overrides = {}) {
  const outputLines = []
  const errorLines = []
  const exitCode = await runCommand(commandLine.map(String), {
    pool: server.pool,
    clock: server.clock,
    publicBaseUrl: server.config.publicBaseUrl,
    workingDirectory: tmpdir(),
    print: (text) => outputLines.push(text),
    warn: (text) => errorLines.push(text),
    ...overrides,
  })
  return {
    exitCode,
    stdout: outputLines.join("\n"),
    stderr: errorLines.join("\n"),
  }
}

export async function createOrder(server, owner) {
  await runOperator(server, ["create-order", owner.id, "--item", "nfc_card=2"])
  return (await owner.api.get("/orders")).body.items[0]
}

export function setMembership(server, owner, endsOn) {
  const options = ["--plan", "Business", "--ends-on", endsOn]
  return runOperator(server, ["set-membership", owner.id, ...options])
}

export function postSupportRequest(owner, fields = {}) {
  return owner.api.post("/support").send({
    category: "card",
    subject: "Card is slow",
    message: "It needs three taps.",
    ...fields,
  })
}

export async function createSupportRequest(owner, fields = {}) {
  return (await postSupportRequest(owner, fields).expect(201)).body
}

export function answerSupportRequest(server, request, message = "Try again.") {
  const options = ["--message", message]
  return runOperator(server, ["answer-support", request.number, ...options])
}

/** Newest first. */
export async function listNotifications(owner) {
  return (await owner.api.get("/notifications").expect(200)).body.items
}
