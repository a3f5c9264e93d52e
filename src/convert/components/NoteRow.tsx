import { AppText } from '@/components/AppText';
import { Tappable } from '@/components/Tappable';

// Pasted text can be long, and a note must not push Copy away.
const MAX_UNCLAMPED_LENGTH = 56;
const linesFor = (text: string) =>
  text.length > MAX_UNCLAMPED_LENGTH ? 2 : undefined;

interface Props {
  text: string;
  action: string;
  onPress: () => void;
}

export function NoteRow({ text, action, onPress }: Props) {
  return (
    <Tappable
      className="flex-row items-center justify-between gap-2 px-1"
      onPress={onPress}
    >
      <AppText
        variant="note"
        tone="inkSoft"
        numberOfLines={linesFor(text)}
        className="flex-1"
      >
        {text}
      </AppText>
      <AppText
        variant="control"
        tone="brass"
        numberOfLines={linesFor(action)}
        className="max-w-[50%]"
      >
        {action}
      </AppText>
    </Tappable>
  );
}
