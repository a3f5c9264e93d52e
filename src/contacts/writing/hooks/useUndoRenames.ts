import {
  useIsMutating,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { askUser } from '@/components/dialog/dialogStore';
import { showFailure } from '@/components/toast/toastStore';
import { t } from '@/strings';
import { ensureAccess } from '../../book/access';
import { addressBook } from '../../api';
import { recordsOf } from '../../domain/writing/renameLog';
import { undoRenames } from '../../domain/undoRenames';
import { showUndoReport } from '../showUndoReport';
import { storedRenames } from '../storedRenames';
import { inWritingTurn } from '../writingTurn';
import { useForgetRenames } from './useForgetRenames';
import { nameToShow } from '../../book/nameToShow';

const mutationKey = ['undo'];

export function useUndoRenames() {
  const client = useQueryClient();
  const forgetRenames = useForgetRenames();
  const { mutateAsync } = useMutation({
    mutationKey,
    async mutationFn(groupId: string) {
      if (!(await ensureAccess())) return false;
      const report = await inWritingTurn(() =>
        undoRenames(addressBook, storedRenames, groupId),
      );
      showUndoReport(report, () => forgetRenames({ groupId }));
      return true;
    },
    onError: () => showFailure(t.contacts.failures.refused),
  });

  /** Resolves true if the undo ran. */
  const undo = async (groupId: string) =>
    client.isMutating({ mutationKey }) === 0 &&
    mutateAsync(groupId).catch(() => false);

  async function confirmUndo(groupId: string): Promise<boolean> {
    const [first, ...others] = recordsOf(await storedRenames.read(), groupId);
    if (!first) return false;
    const confirmed = await askUser({
      icon: 'arrow-undo-outline',
      title: t.undo.confirmTitle,
      body:
        others.length > 0
          ? t.undo.confirmMany(others.length + 1)
          : t.undo.confirmOne(first.newName, nameToShow(first.before.fullName)),
      confirmLabel: t.common.undo,
    });
    return confirmed && undo(groupId);
  }

  return { undo, confirmUndo, isUndoing: useIsMutating({ mutationKey }) > 0 };
}
