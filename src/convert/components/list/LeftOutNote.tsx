import { AppText } from '@/components/AppText';
import { Remark } from '@/components/Remark';
import { Tappable } from '@/components/Tappable';
import { t } from '@/strings';
import type { PeopleList } from '../../domain/people';

interface Props {
  list: PeopleList;
  showsLines: boolean;
  onShowLines: (showsLines: boolean) => void;
  onColumns: () => void;
}

export function LeftOutNote({
  list,
  showsLines,
  onShowLines,
  onColumns,
}: Props) {
  const lines = list.leftOut.length;
  const columns = list.columns.filter(({ role }) => role === 'leftOut').length;
  const isOpen = showsLines && lines > 0;
  const counts = [
    lines > 0 && t.convert.lineCount(lines),
    columns > 0 && t.convert.columnCount(columns),
  ].filter(Boolean);
  if (counts.length === 0) return null;

  return (
    <Tappable
      aria-expanded={isOpen}
      className="flex-row items-center gap-2 px-1"
      onPress={lines > 0 ? () => onShowLines(!showsLines) : onColumns}
    >
      <Remark className="flex-1" text={t.convert.leftOut(counts.join(', '))} />
      <AppText variant="control" tone="brass">
        {isOpen ? t.convert.hide : t.convert.show}
      </AppText>
    </Tappable>
  );
}
