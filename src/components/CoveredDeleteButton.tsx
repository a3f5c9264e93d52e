import { useDeferredValue } from 'react';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { t } from '@/strings';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

const AT_END = { position: 'absolute', top: 0, right: 0, bottom: 0 } as const;

interface Props extends TappableProps {
  /** How far its row has slid off it. */
  uncovered: SharedValue<number>;
}

export function CoveredDeleteButton({ uncovered, ...rest }: Props) {
  // Even when covered, it would tint a card's round corners.
  const reveal = useAnimatedStyle(() => ({ opacity: uncovered.get() ? 1 : 0 }));
  // It starts out of sight, so the list is drawn first.
  const isListDrawn = useDeferredValue(true, false);
  if (!isListDrawn) return null;

  return (
    <Animated.View style={[AT_END, reveal]}>
      <Tappable
        className="min-w-20 flex-1 items-center justify-center gap-0.5 bg-danger px-2"
        {...rest}
      >
        <Icon name="trash-outline" tone="card" />
        <AppText variant="pill" tone="card">
          {t.common.delete}
        </AppText>
      </Tappable>
    </Animated.View>
  );
}
