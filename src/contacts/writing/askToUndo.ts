import { askUser } from '@/components/dialog/dialogStore';
import { t } from '@/strings';
import { nameToShow } from '../book/nameToShow';
import type { WriteRecord } from '../domain/writing/renameLog';

export function askToUndo(records: readonly WriteRecord[]): Promise<boolean> {
  const renames = records.filter((record) => 'before' in record);
  const added = records.length - renames.length;
  const sentences =
    renames.length > 1
      ? [t.undo.confirmMany(renames.length)]
      : renames.map(({ newName, before }) =>
          t.undo.confirmOne(newName, nameToShow(before.fullName)),
        );
  if (added > 0) sentences.unshift(t.undo.confirmRemoval(added));

  return askUser({
    icon: 'arrow-undo-outline',
    title: added > 0 ? t.undo.confirmChangesTitle : t.undo.confirmTitle,
    body: sentences.join('\n'),
    confirmLabel: t.common.undo,
  });
}
