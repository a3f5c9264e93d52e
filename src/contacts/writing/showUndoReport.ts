import { askUser } from '@/components/dialog/dialogStore';
import { showToast } from '@/components/toast/toastStore';
import { t } from '@/strings';
import type { UndoReport } from '../domain/undoRenames';
import { nameToShow } from '../book/nameToShow';

const WHY_LEFT_ALONE = { ...t.contacts.failures, ...t.undo.reasons };

export function showUndoReport(
  { restored, removed, leftAlone, canRetry }: UndoReport,
  onGiveUp: () => void,
): void {
  const done = [
    restored > 0 && t.undo.restored(restored),
    removed > 0 && t.undo.removed(removed),
  ]
    .filter(Boolean)
    .join('. ');
  if (leftAlone.length === 0) {
    showToast({
      message: done || t.undo.nothing,
    });
    return;
  }
  const keptAdded = leftAlone.some(
    ({ reason }) => reason === 'gained' || reason === 'joined',
  );
  void askUser({
    title: t.undo.leftAlone(leftAlone.length),
    body: done || (keptAdded ? t.undo.removed(0) : t.undo.restored(0)),
    details: leftAlone.map(({ oldName, reason }) => ({
      title: nameToShow(oldName),
      note: WHY_LEFT_ALONE[reason],
    })),
    confirmLabel: t.common.close,
    cancelLabel: null,
    // A contact that can never be restored would otherwise block every earlier Undo.
    alternative: canRetry
      ? { label: t.undo.giveUp, onPress: onGiveUp }
      : undefined,
  });
}
