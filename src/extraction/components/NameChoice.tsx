import { clsx } from 'clsx';
import { AppText } from '@/components/AppText';
import { Tappable } from '@/components/Tappable';

interface Props {
  label: string;
  /** Left out for a plain button. */
  isChosen?: boolean;
  onPress: () => void;
}

/** The same size chosen or not, so that its row does not move. */
export function NameChoice({ label, isChosen, onPress }: Props) {
  return (
    <Tappable
      aria-pressed={isChosen}
      accessibilityState={{ selected: isChosen }}
      className="max-w-full justify-center py-0.5"
      onPress={onPress}
    >
      <AppText
        variant="control"
        tone={isChosen ? 'card' : 'brass'}
        className={clsx(
          'overflow-hidden rounded-panel border px-3 py-1',
          isChosen ? 'border-brass bg-brass' : 'border-brassEdge bg-brassTint',
        )}
      >
        {label}
      </AppText>
    </Tappable>
  );
}
