import { askUser } from '@/components/dialog/dialogStore';
import { showToast } from '@/components/toast/toastStore';
import { groupInto } from '@/lib/domain/groupInto';
import { t } from '@/strings';
import { nameToShow } from '../book/nameToShow';
import type { UndoReport } from '../domain/undoRenames';
import { isAddition, type WriteRecord } from '../domain/writing/renameLog';

const NAMES_SHOWN = 3;
const WHY_LEFT_ALONE = { ...t.contacts.failures, ...t.undo.reasons };

export function nameFirstFew(names: readonly string[]): string {
  const shown = names.slice(0, NAMES_SHOWN).join(', ');
  const more = names.length - NAMES_SHOWN;
  return more > 0 ? t.undo.andMore(shown, more) : shown;
}

const nameOf = (record: WriteRecord) =>
  isAddition(record) ? record.newName : nameToShow(record.oldName);

const namesOf = (records: readonly WriteRecord[]) =>
  nameFirstFew(records.map(nameOf));

export function askToUndo(records: readonly WriteRecord[]): Promise<boolean> {
  const added = records.filter(isAddition);
  const renamed = records.filter((record) => !isAddition(record));
  const sentences =
    renamed.length > 1
      ? [t.undo.confirmMany(renamed.length, namesOf(renamed))]
      : renamed.map((record) =>
          t.undo.confirmOne(record.newName, nameOf(record)),
        );
  if (added.length > 0)
    sentences.unshift(t.undo.confirmRemoval(added.length, namesOf(added)));

  return askUser({
    icon: 'arrow-undo-outline',
    title: records.length > 1 ? t.undo.confirmManyTitle : t.undo.confirmTitle,
    body: [...sentences, t.undo.unlessChanged].join('\n'),
    confirmLabel: t.common.undo,
  });
}

export function showUndoReport({ undone, leftAlone }: UndoReport): void {
  const removed = undone.filter(isAddition).length;
  const restored = undone.length - removed;
  const counts = [
    restored > 0 && t.undo.restored(restored),
    removed > 0 && t.undo.removed(removed),
  ]
    .filter(Boolean)
    .join('. ');
  const names = namesOf(undone);
  if (leftAlone.length === 0)
    return showToast(
      counts ? { message: counts, detail: names } : { message: t.undo.nothing },
    );

  void askUser({
    title: t.undo.leftAlone(leftAlone.length),
    body: counts ? `${counts}: ${names}` : t.undo.nothingUndone,
    details: [...groupInto(leftAlone, ({ reason }) => reason)].map(
      ([reason, records]) => ({
        title: namesOf(records),
        note: WHY_LEFT_ALONE[reason],
      }),
    ),
    confirmLabel: t.common.close,
    cancelLabel: null,
  });
}
