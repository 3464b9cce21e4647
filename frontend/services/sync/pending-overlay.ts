import type { Edit, VersionedRecord } from "./edit"

type OverlaidRecord = VersionedRecord & { isPending?: true }

// Memoised per edit, so a pending row keeps its identity while others change.
const overlaysByEdit = new WeakMap<
  Edit,
  { input: OverlaidRecord; output: OverlaidRecord }
>()

function applyEdit(input: OverlaidRecord, edit: Edit): OverlaidRecord {
  const cached = overlaysByEdit.get(edit)
  if (cached?.input === input) return cached.output

  const output: OverlaidRecord = {
    ...input,
    ...edit.changes,
    ...edit.preview,
    isPending: true,
  }
  overlaysByEdit.set(edit, { input, output })
  return output
}

/** Returns `records` as they will be once `edits` are applied. */
export function applyPendingEdits(
  records: VersionedRecord[],
  edits: Edit[],
): OverlaidRecord[] {
  if (edits.length === 0) return records

  const recordsById = new Map(records.map((record) => [record.id, record]))
  for (const edit of edits) {
    const { operation, target } = edit
    const record =
      recordsById.get(target.id) ?? (operation === "create" ? target : null)

    if (operation === "delete") recordsById.delete(target.id)
    else if (record) recordsById.set(target.id, applyEdit(record, edit))
  }
  return [...recordsById.values()]
}
