import type { Queryable } from "../lib/database.ts"
import { ValidationError } from "../lib/errors.ts"
import { lockPublishedProfile } from "../repositories/cards.repository.ts"
import { lockMenu } from "../repositories/menus.repository.ts"
import {
  isSameDestination,
  normalizeDestination,
  type Destination,
  type DestinationInput,
} from "../rules/destination.ts"
import {
  normalizeTimeWindows,
  type TimeWindow,
  type TimeWindowInput,
} from "../rules/time-windows.ts"

export type RoutingContext = {
  transaction: Queryable
  ownerId: string
  publicBaseUrl: string
}

async function assertReferencesValid(
  { transaction, ownerId }: RoutingContext,
  { profileId, menuId }: Destination,
  fieldPrefix: string,
): Promise<void> {
  if (
    profileId &&
    !(await lockPublishedProfile(transaction, ownerId, profileId))
  ) {
    throw new ValidationError({
      [`${fieldPrefix}profileId`]: "profile_not_published",
    })
  }
  if (menuId && !(await lockMenu(transaction, { id: menuId, ownerId }))) {
    throw new ValidationError({ [`${fieldPrefix}menuId`]: "menu_not_found" })
  }
}

export async function validateDestination(
  context: RoutingContext,
  input: DestinationInput,
): Promise<Destination> {
  const result = normalizeDestination(input, context.publicBaseUrl)
  if (!result.ok) throw new ValidationError({ [result.field]: result.error })

  await assertReferencesValid(context, result.value, "")
  return result.value
}

/**
 * A destination that is among `currentWindows` is not checked again, so one
 * window's unpublished profile does not block an edit to another window.
 */
export async function validateTimeWindows(
  context: RoutingContext,
  inputs: TimeWindowInput[],
  currentWindows: TimeWindow[] = [],
): Promise<TimeWindow[]> {
  const result = normalizeTimeWindows(inputs, context.publicBaseUrl)
  if (!result.ok) {
    const field = `timeWindows.${result.index}.${result.field}`
    throw new ValidationError({ [field]: result.error })
  }

  for (const [index, timeWindow] of result.value.entries()) {
    if (!currentWindows.some((other) => isSameDestination(other, timeWindow))) {
      await assertReferencesValid(context, timeWindow, `timeWindows.${index}.`)
    }
  }
  return result.value
}
