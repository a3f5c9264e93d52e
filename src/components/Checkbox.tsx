import { clsx } from 'clsx';
import { View } from 'react-native';
import { Icon } from './Icon';

/** Only the square. What is tapped around it has the role. */
export function Checkbox({ checked }: { checked: boolean }) {
  return (
    <View
      className={clsx(
        'h-5.5 w-5.5 items-center justify-center rounded-[6px] border',
        checked ? 'border-ink bg-ink' : 'border-outline',
      )}
    >
      {checked && <Icon name="checkmark" size={16} tone="card" />}
    </View>
  );
}
