import { askUser } from '@/components/dialog/dialogStore';
import { showToast } from '@/components/toast/toastStore';
import { t } from '@/strings';
import type { UndoReport } from '../domain/undoRenames';
import { nameToShow } from '../book/nameToShow';

export function showUndoReport(
  { restored, leftAlone, canRetry }: UndoReport,
  onGiveUp: () => void,
): void {
  if (leftAlone.length === 0) {
    showToast({
      message: restored > 0 ? t.undo.restored(restored) : t.undo.nothing,
    });
    return;
  }
  void askUser({
    title: t.undo.leftAlone(leftAlone.length),
    body: t.undo.restored(restored),
    details: leftAlone.map(({ oldName, reason }) => ({
      title: nameToShow(oldName),
      note:
        reason === 'changed'
          ? t.undo.changedElsewhere
          : t.contacts.failures[reason],
    })),
    confirmLabel: t.common.close,
    cancelLabel: null,
    // A contact that can never be restored would otherwise block every earlier Undo.
    alternative: canRetry
      ? { label: t.undo.giveUp, onPress: onGiveUp }
      : undefined,
  });
}
