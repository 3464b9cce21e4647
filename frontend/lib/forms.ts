import type { RuleResult } from "@rules/rule-result"
import type { TFunction } from "i18next"

/** Translates a rule's error code. A newer server may send an unknown one. */
export function getValidationMessage(code: string, t: TFunction): string {
  return t(`validation.${code}`, { defaultValue: t("validation.invalid") })
}

/** Returns the normalised value of input that the form has already accepted. */
export function unwrapRuleResult<Value>(result: RuleResult<Value>): Value {
  if (!result.ok) {
    throw new Error(`expected valid input, got rule error ${result.error}`)
  }
  return result.value
}
