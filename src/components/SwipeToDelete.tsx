import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { t } from '@/strings';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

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
  const swipeable = useRef<SwipeableMethods>(null);
  // A swipe made with a mouse ends in a click, which is not a tap on the row.
  const isSwiped = useRef(false);
  const actions = [
    ...otherActions,
    { name: 'delete', label: t.common.delete, run: onDelete },
  ];

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
      onSwipeableCloseStartDrag={() => (isSwiped.current = true)}
      renderRightActions={() => (
        <Tappable
          className="min-w-20 items-center justify-center gap-0.5 bg-danger px-2"
          onPress={() => {
            swipeable.current?.close();
            onDelete();
          }}
        >
          <Icon name="trash-outline" tone="card" />
          <AppText variant="pill" tone="card">
            {t.common.delete}
          </AppText>
        </Tappable>
      )}
    >
      <View className="flex-row bg-card">
        <Tappable
          accessibilityActions={actions.map(({ name, label }) => ({
            name,
            label,
          }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions.find(({ name }) => name === nativeEvent.actionName)?.run()
          }
          onPointerDown={() => (isSwiped.current = false)}
          onTouchStart={() => (isSwiped.current = false)}
          onPress={() => isSwiped.current || onPress?.()}
          {...row}
        />
        {trailing}
      </View>
    </Swipeable>
  );
}
