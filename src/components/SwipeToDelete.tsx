import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { t } from '@/strings';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { closeOpenRow, useSwipedRow } from './useSwipedRow';

const AT_THE_END = {
  position: 'absolute',
  top: 0,
  right: 0,
  bottom: 0,
} as const;

export interface RowAction {
  name: string;
  label: string;
  run: () => void;
}

interface Props extends TappableProps {
  onDelete: () => void;
  /** For screen readers, which cannot swipe or drag. Delete is always offered. */
  otherActions?: RowAction[];
  trailing?: ReactNode;
}

export function SwipeToDelete({
  onPress,
  onDelete,
  otherActions = [],
  trailing,
  ...row
}: Props) {
  const { swipe, slide, reveal, measureButton, isTap, startTouch } =
    useSwipedRow();
  const actions = [
    ...otherActions,
    { name: 'delete', label: t.common.delete, run: onDelete },
  ];

  return (
    <View>
      <Animated.View style={[AT_THE_END, reveal]}>
        <Tappable
          onLayout={measureButton}
          className="min-w-20 flex-1 items-center justify-center gap-0.5 bg-danger px-2"
          onPress={() => {
            closeOpenRow();
            onDelete();
          }}
        >
          <Icon name="trash-outline" tone="card" />
          <AppText variant="pill" tone="card">
            {t.common.delete}
          </AppText>
        </Tappable>
      </Animated.View>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={slide}>
          <View
            className="flex-row bg-card"
            onPointerDown={startTouch}
            onTouchStart={startTouch}
          >
            <Tappable
              accessibilityActions={actions.map(({ name, label }) => ({
                name,
                label,
              }))}
              onAccessibilityAction={({ nativeEvent }) =>
                actions
                  .find(({ name }) => name === nativeEvent.actionName)
                  ?.run()
              }
              onPress={() => isTap.get() && onPress?.()}
              {...row}
            />
            {trailing}
          </View>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}
