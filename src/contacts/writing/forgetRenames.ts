import { withoutGroups } from '../domain/writing/renameLog';
import { storedRenames } from './storedRenames';
import { inWritingTurn } from './writingTurn';

/** Forgets one Save or batch, or else all that could be read. */
export function forgetRenames(groupId?: string): Promise<void> {
  return inWritingTurn(async () => {
    const { renames, unfinished } = await storedRenames.read();
    const known = [...renames, unfinished].flatMap(
      (write) => write?.groupId ?? [],
    );
    const groupIds = new Set(groupId ? [groupId] : known);
    await storedRenames.update((log) => withoutGroups(log, groupIds));
  });
}
