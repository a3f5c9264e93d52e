import type { ContactSummary } from './addressBook';

/** The display names that more than one contact has. */
export function findNamesakes(
  contacts: readonly ContactSummary[],
): Set<string> {
  const seen = new Set<string>();
  const repeated = new Set<string>();
  for (const { displayName } of contacts)
    (seen.has(displayName) ? repeated : seen).add(displayName);
  return repeated;
}
