import { clsx } from 'clsx';
import { useState } from 'react';
import { View, type ViewProps } from 'react-native';

export function FieldFrame({
  invalid,
  className,
  ...rest
}: ViewProps & { invalid?: boolean }) {
  const [focused, setFocused] = useState(false);
  return (
    <View
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      className={clsx(
        'flex-row items-center rounded-field border bg-card',
        invalid ? 'border-danger' : focused ? 'border-brass' : 'border-outline',
        className,
      )}
      {...rest}
    />
  );
}
