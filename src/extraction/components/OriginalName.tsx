import { AppText } from '@/components/AppText';
import type { Span } from '../domain/findLabels';

interface Props {
  original: string;
  /** The name that was found in it. All around it is struck out, unless `dropped` says what is. */
  name?: string;
  /** In order, and not overlapping. */
  dropped?: readonly Span[];
}

function spansAround(original: string, name = original): Span[] {
  const at = original.indexOf(name);
  return [
    { start: 0, end: at },
    { start: at + name.length, end: original.length },
  ].filter(({ start, end }) => at >= 0 && start < end);
}

/** The text that a name was found in, with what comes off struck out. */
export function OriginalName({
  original,
  name,
  dropped = spansAround(original, name),
}: Props) {
  return (
    <AppText
      variant="note"
      tone="inkSoft"
      className="min-w-0 max-w-full shrink"
    >
      {dropped.flatMap(({ start, end }, index) => [
        original.slice(dropped[index - 1]?.end, start),
        <AppText
          key={start}
          testID="struck"
          variant="note"
          tone="inkMuted"
          className="line-through"
        >
          {original.slice(start, end)}
        </AppText>,
      ])}
      {original.slice(dropped.at(-1)?.end)}
    </AppText>
  );
}
