import { AppText } from '@/components/AppText';

interface Props {
  original: string;
  name: string;
}

/** The text that a name was found in, with what was dropped struck out. */
export function OriginalName({ original, name }: Props) {
  const start = name && name !== original ? original.indexOf(name) : -1;
  const dropped = (text: string) =>
    text && (
      <AppText variant="note" tone="inkMuted" className="line-through">
        {text}
      </AppText>
    );

  return (
    <AppText variant="note" tone="inkSoft" className="max-w-full">
      {start < 0 ? (
        original
      ) : (
        <>
          {dropped(original.slice(0, start))}
          <AppText variant="note">{name}</AppText>
          {dropped(original.slice(start + name.length))}
        </>
      )}
    </AppText>
  );
}
