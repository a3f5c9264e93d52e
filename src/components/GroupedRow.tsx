import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export interface RowPlace {
  first: boolean;
  last: boolean;
}

/** One slice of a card that spans several rows of a list. */
export function GroupedRow({
  first,
  last,
  children,
}: RowPlace & { children: ReactNode }) {
  return (
    <View
      className={clsx(
        'overflow-hidden border-x border-b border-rule bg-card',
        first && 'rounded-t-card border-t',
        last && 'rounded-b-card',
      )}
    >
      {children}
    </View>
  );
}
