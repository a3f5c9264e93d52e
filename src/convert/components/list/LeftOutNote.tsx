import { AppText } from '@/components/AppText';
import { Remark } from '@/components/Remark';
import { Tappable } from '@/components/Tappable';
import { t } from '@/strings';

interface Props {
  lines: number;
  columns: number;
  isOpen: boolean;
  onPress: () => void;
}

export function LeftOutNote({ lines, columns, isOpen, onPress }: Props) {
  const counts = [
    lines > 0 && t.convert.lineCount(lines),
    columns > 0 && t.convert.columnCount(columns),
  ].filter(Boolean);
  if (counts.length === 0) return null;

  return (
    <Tappable
      aria-expanded={isOpen}
      className="flex-row items-center gap-2 px-1"
      onPress={onPress}
    >
      <Remark className="flex-1" text={t.convert.leftOut(counts.join(', '))} />
      <AppText variant="control" tone="brass">
        {isOpen ? t.convert.hide : t.convert.show}
      </AppText>
    </Tappable>
  );
}
