import type { OwnerContext } from "../lib/route.ts"
import { findMembership } from "../repositories/memberships.repository.ts"
import { getMembershipState } from "../rules/membership.ts"
import type { Membership } from "../schemas/membership.schemas.ts"

export async function getMembership({
  database,
  dependencies: { clock },
  user,
}: OwnerContext): Promise<Membership> {
  const membership = await findMembership(database, user.id)
  if (!membership) return { ownerId: user.id, state: "none" }

  const state = getMembershipState(membership.endsAt, clock.now())
  return { ...membership, state }
}
