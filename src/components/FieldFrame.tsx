import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** The input. */
  children: ReactNode;
}

export function FieldFrame({
  invalid,
  leading,
  trailing,
  className,
  children,
  ...rest
}: Props) {
  const [focused, setFocused] = useState(false);
  return (
    <View
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      className={clsx(
        'flex-row flex-wrap items-center justify-end rounded-field border bg-card',
        invalid ? 'border-danger' : focused ? 'border-brass' : 'border-outline',
        className,
      )}
      {...rest}
    >
      {leading}
      {/* In a browser, a contained block is laid out alone, and a flex item with the whole page. */}
      <View className="min-w-28 flex-1 flex-row web:block">{children}</View>
      {trailing}
    </View>
  );
}
