import { useContext } from 'react';
import { AppText } from '@/components/AppText';
import { fitMessage } from './fitType';
import { ResultRoom } from './resultRoom';

interface Props {
  text: string;
  isError?: boolean;
}

/** What the result panel says while it has no name to show. */
export function ResultMessage({ text, isError }: Props) {
  const room = useContext(ResultRoom);
  return (
    <AppText
      role={isError ? 'alert' : undefined}
      variant={fitMessage(text, room)}
      tone={isError ? 'danger' : 'inkMuted'}
    >
      {text}
    </AppText>
  );
}
