import { useOperation } from '@/lib/useOperation';
import { inRenameTurn, storedRenames } from '../storedRenames';

const forgetRenames = (only: { groupId: string } | void) =>
  inRenameTurn(() =>
    storedRenames.update(({ renames }) => ({
      renames: only
        ? renames.filter(({ groupId }) => groupId !== only.groupId)
        : [],
    })),
  );

export function useForgetRenames() {
  return useOperation(forgetRenames);
}
