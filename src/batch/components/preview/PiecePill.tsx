import { clsx } from 'clsx';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { t } from '@/strings';

interface Props {
  testID: string;
  text: string;
  count?: number;
  isKept: boolean;
  onPress: () => void;
}

/** Struck out while its piece is coming off, and filled while it is kept. */
export function PiecePill({ text, count, isKept, ...button }: Props) {
  const tone = isKept ? 'card' : 'brass';
  // A year would run into its count.
  const gap = /\d$/.test(text) ? ' · ' : ' ';
  return (
    <Tappable
      aria-pressed={isKept}
      accessibilityState={{ selected: isKept }}
      accessibilityHint={isKept ? t.batch.pieceKept : t.batch.comingOff}
      className="max-w-full justify-center py-0.5"
      {...button}
    >
      <View
        className={clsx(
          'flex-row items-center justify-center gap-1 rounded-panel border py-1',
          // The padding makes room for the mark, so that no pill moves.
          isKept
            ? 'border-brass bg-brass px-2'
            : 'border-brassEdge bg-brassTint px-4',
        )}
      >
        {isKept && <Icon name="checkmark" size={12} tone={tone} />}
        <AppText variant="control" tone={tone} className="shrink">
          <AppText
            variant="control"
            tone={tone}
            className={clsx(!isKept && 'line-through')}
          >
            {text}
          </AppText>
          {count !== undefined && gap + count}
        </AppText>
      </View>
    </Tappable>
  );
}
