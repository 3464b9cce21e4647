/** The fields of `edited` whose JSON differs from that in `initial`. */
export function pickChangedFields<Fields extends object>(
  initial: NoInfer<Fields>,
  edited: Fields,
): Partial<Fields> {
  const changedEntries = Object.entries(edited).filter(
    ([field, value]) =>
      JSON.stringify(value) !== JSON.stringify(initial[field as keyof Fields]),
  )
  return Object.fromEntries(changedEntries) as Partial<Fields>
}
