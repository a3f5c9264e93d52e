import { clsx } from 'clsx';
import type { Ref } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type View,
} from 'react-native';
import { shieldTap } from './TapShield';

export interface TappableProps extends Omit<PressableProps, 'onPress'> {
  ref?: Ref<View>;
  onPress?: () => void;
  /** Lets a quick second tap through. For controls that stay put and do no harm twice. */
  repeatable?: boolean;
}

export function Tappable({
  onPress,
  repeatable,
  className,
  ...rest
}: TappableProps) {
  function press(event?: GestureResponderEvent) {
    // A key press has no position.
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    if (!repeatable && x && y) shieldTap(x, y);
    onPress?.();
  }

  return (
    <Pressable
      role="button"
      className={clsx('min-h-11 min-w-11 active:opacity-70', className)}
      onPress={press}
      {...rest}
    />
  );
}
