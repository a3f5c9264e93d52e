import { useQuery } from '@tanstack/react-query';
import { recordsOf, type RenameRecord } from '../../domain/writing/renameLog';
import { storedRenames } from '../storedRenames';

/** The renames of one Save or batch: the given one, or else the newest. */
export function useLastRenames(groupId?: string): RenameRecord[] {
  const log = useQuery(storedRenames.query).data?.value;
  return log ? recordsOf(log, groupId ?? log.renames.at(-1)?.groupId) : [];
}
