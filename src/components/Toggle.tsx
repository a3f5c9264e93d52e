import { clsx } from 'clsx';
import { View } from 'react-native';
import { Tappable, type TappableProps } from './Tappable';

export function Toggle({ on, ...rest }: TappableProps & { on: boolean }) {
  return (
    <Tappable
      repeatable
      role="switch"
      aria-checked={on}
      className="justify-center"
      {...rest}
    >
      <View
        className={clsx(
          'w-11 rounded-full p-0.5',
          on ? 'items-end bg-ink' : rest.disabled ? 'bg-rule' : 'bg-outline',
        )}
      >
        <View className="h-5.5 w-5.5 rounded-full bg-card" />
      </View>
    </Tappable>
  );
}
