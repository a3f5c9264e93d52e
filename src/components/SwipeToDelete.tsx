import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { t } from '@/strings';
import { CoveredDeleteButton } from './CoveredDeleteButton';
import { Tappable, type TappableProps } from './Tappable';
import { closeOpenRow, useSwipedRow } from './useSwipedRow';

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
  const { swipe, slide, uncovered, measureButton, isTap, startTouch } =
    useSwipedRow();
  const actions = [
    ...otherActions,
    { name: 'delete', label: t.common.delete, run: onDelete },
  ];

  return (
    <View>
      <CoveredDeleteButton
        uncovered={uncovered}
        onLayout={measureButton}
        onPress={() => {
          closeOpenRow();
          onDelete();
        }}
      />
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
