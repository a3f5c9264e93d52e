import { useContext } from 'react';
import { AppText } from '@/components/AppText';
import { fitMessage } from './fitType';
import { ResultRoom } from './ResultBody';

/** What the result panel says while it has no name to show. */
export function ResultMessage({ text }: { text: string }) {
  const room = useContext(ResultRoom);
  return (
    <AppText variant={fitMessage(text, room)} tone="inkMuted">
      {text}
    </AppText>
  );
}
