import { askUser } from '@/components/dialog/dialogStore';
import { t } from '@/strings';
import type { Conversion } from '../../domain/convertDraft';
import { useConversion, useConverter } from '../../hooks/useConverter';
import { NoteRow } from '../NoteRow';

function showLeftOut({ leftOut: { lines, columns } }: Conversion) {
  const details = columns.map(({ heading, cells }) => ({
    title: heading ?? t.convert.unnamedColumn,
    note: cells.join(', '),
  }));
  if (lines.length > 0)
    details.unshift({
      title: t.convert.lineCount(lines.length),
      note: lines.join('\n'),
    });
  void askUser({
    title: t.convert.leftOutTitle,
    body: t.convert.leftOutBody,
    details,
    confirmLabel: t.common.close,
    cancelLabel: null,
  });
}

export function LeftOutNote() {
  const { convert } = useConverter();
  const counts = useConversion(({ leftOut: { lines, columns } }) =>
    [
      lines.length > 0 && t.convert.lineCount(lines.length),
      columns.length > 0 && t.convert.columnCount(columns.length),
    ]
      .filter(Boolean)
      .join(', '),
  );
  if (!counts) return null;
  return (
    <NoteRow
      text={t.convert.leftOut(counts)}
      action={t.convert.show}
      onPress={() => showLeftOut(convert())}
    />
  );
}
