import { useQuery } from '@tanstack/react-query';
import { recordsOf, type WriteRecord } from '../../domain/writing/renameLog';
import { storedRenames } from '../storedRenames';

/** The renames and additions of one Save or batch: the given one, or else the newest. */
export function useLastRenames(groupId?: string): WriteRecord[] {
  const log = useQuery(storedRenames.query).data?.value;
  return log ? recordsOf(log, groupId ?? log.renames.at(-1)?.groupId) : [];
}
