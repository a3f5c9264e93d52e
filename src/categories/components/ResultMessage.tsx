import { AppText } from '@/components/AppText';
import { useResultSize } from '../hooks/useResultSize';

interface Props {
  text: string;
  isError?: boolean;
}

/** What the result panel says while it has no name to show. */
export function ResultMessage({ text, isError }: Props) {
  return (
    <AppText
      role={isError ? 'alert' : undefined}
      variant={useResultSize(text, 'message')}
      tone={isError ? 'danger' : 'inkMuted'}
    >
      {text}
    </AppText>
  );
}
