import { AxeBuilder } from "@axe-core/playwright"

export async function listAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze()
  return violations.map(
    ({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html).join(" ")}`,
  )
}
