import { z } from "zod"
import { MEMBERSHIP_STATES } from "../rules/membership.ts"
import { timestampSchema } from "./common.schemas.ts"

export const membershipSchema = z
  .discriminatedUnion("state", [
    z.object({
      ownerId: z.uuid(),
      state: z.enum(MEMBERSHIP_STATES),
      plan: z.string(),
      endsAt: timestampSchema,
    }),
    z.object({ ownerId: z.uuid(), state: z.literal("none") }),
  ])
  .meta({ id: "Membership" })

export type Membership = z.output<typeof membershipSchema>
