import { Command, CommanderError } from "commander"
import pg from "pg"
import { isDatabaseUnavailable } from "../lib/database-errors.ts"
import { addCardCommands } from "./card.commands.ts"
import { OperatorError, type CliContext } from "./cli-context.ts"
import { addIssueCommands } from "./issue.commands.ts"
import { addOrderCommands } from "./order.commands.ts"
import { addOwnerCommands } from "./owner.commands.ts"
import { addProfileCommands } from "./profile.commands.ts"
import { addSupportCommands } from "./support.commands.ts"

const UNDEFINED_TABLE = "42P01"

function createProgram(context: CliContext): Command {
  const program = new Command("operator")
    .description("Run TapSetu: cards, orders, memberships and support.")
    .showHelpAfterError("Add --help to see the usage.")
    .configureOutput({
      writeOut: (text) => context.print(text.trimEnd()),
      writeErr: (text) => context.warn(text.trimEnd()),
    })
    .exitOverride()

  addIssueCommands(program.commandsGroup("Cards:"), context)
  addCardCommands(program, context)
  addProfileCommands(program.commandsGroup("Profiles:"), context)
  addOwnerCommands(program.commandsGroup("Owners:"), context)
  addOrderCommands(program.commandsGroup("Orders:"), context)
  addSupportCommands(program.commandsGroup("Support:"), context)
  return program
}

/** Returns undefined for an error that only a stack trace explains. */
function describeError(error: unknown): string | undefined {
  if (error instanceof OperatorError) return error.message
  if (error instanceof pg.DatabaseError && error.code === UNDEFINED_TABLE) {
    return "the database has no TapSetu tables; run the migrations first"
  }
  if (isDatabaseUnavailable(error)) {
    const { message, code } = error as NodeJS.ErrnoException
    return `cannot use the database at DATABASE_URL: ${message || code}`
  }
}

/** Runs one command and resolves to its exit code. */
export async function runCommand(
  commandLine: string[],
  context: CliContext,
): Promise<number> {
  try {
    await createProgram(context).parseAsync(commandLine, { from: "user" })
    return 0
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode
    const description = describeError(error)
    if (!description) throw error
    context.warn(`error: ${description}`)
    return 1
  }
}
