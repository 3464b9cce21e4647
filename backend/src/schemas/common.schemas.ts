import { z } from "zod"
import { LANGUAGES } from "../rules/languages.ts"
import type { RuleResult } from "../rules/rule-result.ts"
import { normalizeText, type TextConstraints } from "../rules/text.ts"

export const timestampSchema = z.iso.datetime()

export const languageSchema = z.enum(LANGUAGES).meta({ id: "Language" })

export const idParamsSchema = z.object({ id: z.uuid() })
export type IdParams = z.output<typeof idParamsSchema>

export const idempotencyHeadersSchema = z.object({
  "Idempotency-Key": z.string().min(1).max(100).optional(),
})

export const errorSchema = z
  .object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
    retryAfterSeconds: z.int().optional(),
    current: z.unknown().optional(),
  })
  .meta({ id: "Error" })

export type List<Item> = { items: Item[]; nextCursor: string | null }

export function createListSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
  })
}

/** A string that a function in rules/ validates and normalises. */
export function createRuleSchema<Value>(
  normalize: (input: string) => RuleResult<Value>,
) {
  return z.string().transform((input, context) => {
    const result = normalize(input)
    if (result.ok) return result.value
    context.addIssue(result.error)
    return z.NEVER
  })
}

export function createTextSchema(constraints: TextConstraints) {
  return createRuleSchema((input) => normalizeText(input, constraints)).meta({
    maxLength: constraints.maxLength,
  })
}
