import { useMutation } from '@tanstack/react-query';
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
  return useMutation({ mutationFn: forgetRenames }).mutate;
}
