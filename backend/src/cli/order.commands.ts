import { Argument, InvalidArgumentError, Option, type Command } from "commander"
import { withTransaction, type Queryable } from "../lib/database.ts"
import { createNotifications } from "../repositories/notifications.repository.ts"
import {
  insertOrder,
  listOrdersByStatus,
  lockOrder,
  recordOrderStatus,
} from "../repositories/orders.repository.ts"
import {
  isOrderInProgress,
  listNextOrderStatuses,
  ORDER_STATUSES,
  PRODUCT_SKUS,
  type OrderStatus,
} from "../rules/orders.ts"
import type { Order } from "../schemas/orders.schemas.ts"
import {
  createChoiceParser,
  createTextParser,
  parseCount,
  parseRecordNumber,
} from "./argument-parsers.ts"
import { OperatorError, type CliContext } from "./cli-context.ts"
import {
  formatOrderItems,
  formatOwner,
  formatRows,
  formatTimestamp,
} from "./format-output.ts"
import { OWNER_ARGUMENT_HELP, resolveOwner } from "./resolve-owner.ts"

const MAX_QUANTITY = 10_000
const MAX_NOTE_LENGTH = 200

const parseSku = createChoiceParser(PRODUCT_SKUS)
const parseStatus = createChoiceParser(ORDER_STATUSES)

function appendItem(items: Order["items"], input: string) {
  const [, name, quantity] = /^(.+)[=:](.+)$/.exec(input) ?? []
  if (!name || !quantity) {
    throw new InvalidArgumentError("Expected <sku>=<quantity>.")
  }
  const sku = parseSku(name)
  if (items.some((item) => item.sku === sku)) {
    throw new InvalidArgumentError(`The order already has ${sku}.`)
  }
  return [...items, { sku, qty: parseCount(quantity, MAX_QUANTITY) }]
}

/** Reads one `--item` value, which may list several items with commas. */
function parseItems(input: string, previousItems: Order["items"] = []) {
  return input.replace(/,\s*$/, "").split(",").reduce(appendItem, previousItems)
}

function notifyOwner(
  transaction: Queryable,
  { id, ownerId, status }: Order,
  now: Date,
) {
  return createNotifications(
    transaction,
    [{ ownerId, subjectId: id, type: "order_update", data: { status } }],
    now,
  )
}

async function createOrder(
  { pool, clock, print }: CliContext,
  identifier: string,
  items: Order["items"],
) {
  const now = clock.now()
  const owner = await resolveOwner(pool, identifier)
  const { number } = await withTransaction(pool, async (transaction) => {
    const order = await insertOrder(
      transaction,
      { ownerId: owner.id, items },
      now,
    )
    await notifyOwner(transaction, order, now)
    return order
  })
  print(`Order ${number} is placed for ${formatOwner(owner)}.`)
}

async function advanceOrder(
  { pool, clock, print }: CliContext,
  orderNumber: number,
  change: { status?: OrderStatus; note?: string },
) {
  const now = clock.now()
  const newStatus = await withTransaction(pool, async (transaction) => {
    const order = await lockOrder(transaction, orderNumber)
    if (!order) throw new OperatorError(`no order has number ${orderNumber}`)

    const nextStatuses = listNextOrderStatuses(order.status)
    const status = change.status ?? nextStatuses[0]
    if (!status || !nextStatuses.includes(status)) {
      const options = nextStatuses.join(", ") || "no other status"
      throw new OperatorError(
        `order ${orderNumber} is ${order.status} and can move to ${options}`,
      )
    }
    const note = change.note ?? null
    await recordOrderStatus(transaction, order.id, { status, at: now, note })
    await notifyOwner(transaction, { ...order, status }, now)
    return status
  })
  print(`Order ${orderNumber} is ${newStatus}.`)
}

async function listOrders({ pool, print }: CliContext, status?: OrderStatus) {
  const statuses = status ? [status] : ORDER_STATUSES.filter(isOrderInProgress)
  const orders = await listOrdersByStatus(pool, statuses)
  if (orders.length === 0)
    return print(`No order is ${status ?? "in progress"}.`)
  print(
    formatRows([
      ["Number", "Status", "Since", "Owner", "Items"],
      ...orders.map((order) => [
        order.number,
        order.status,
        formatTimestamp(order.updatedAt),
        order.ownerPhone,
        formatOrderItems(order.items),
      ]),
    ]),
  )
}

export function addOrderCommands(program: Command, context: CliContext): void {
  program
    .command("create-order")
    .description("record an order")
    .argument("<owner>", OWNER_ARGUMENT_HELP)
    .requiredOption(
      "--item <sku=quantity...>",
      `sku is one of ${PRODUCT_SKUS.join(", ")}`,
      parseItems,
    )
    .action((owner: string, { item }: { item: Order["items"] }) =>
      createOrder(context, owner, item),
    )
  program
    .command("advance-order")
    .description("move an order forwards, or cancel it")
    .argument("<number>", "the order's number", parseRecordNumber)
    .addArgument(
      new Argument("[status]", "by default the next one")
        .choices(ORDER_STATUSES)
        .argParser(parseStatus),
    )
    .option(
      "--note <text>",
      "shown to the owner, such as a tracking number",
      createTextParser({ maxLength: MAX_NOTE_LENGTH }),
    )
    .action(
      (
        number: number,
        status: OrderStatus | undefined,
        { note }: { note?: string },
      ) => advanceOrder(context, number, { status, note }),
    )
  program
    .command("list-orders")
    .description("list the orders in progress")
    .addOption(
      new Option("--status <status>", "list these instead")
        .choices(ORDER_STATUSES)
        .argParser(parseStatus),
    )
    .action(({ status }: { status?: OrderStatus }) =>
      listOrders(context, status),
    )
}
