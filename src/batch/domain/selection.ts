export const MAX_BATCH_SIZE = 200;

/** Adds contacts in order until the batch is full. */
export function addToSelection(
  selected: ReadonlySet<string>,
  contacts: readonly { id: string }[],
) {
  const next = new Set(selected);
  for (const { id } of contacts) {
    if (next.size === MAX_BATCH_SIZE && !next.has(id))
      return { selected: next, hitLimit: true };
    next.add(id);
  }
  return { selected: next, hitLimit: false };
}
