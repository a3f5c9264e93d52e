import { AppText } from '@/components/AppText';
import { useResultSizing } from '../hooks/useResultSizing';

interface Props {
  text: string;
  isError?: boolean;
}

/** What the result panel says while it has no name to show. */
export function ResultMessage({ text, isError }: Props) {
  const sizeOf = useResultSizing('message');
  return (
    <AppText
      role={isError ? 'alert' : undefined}
      variant={sizeOf(text)}
      tone={isError ? 'danger' : 'inkMuted'}
    >
      {text}
    </AppText>
  );
}
