import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { theme } from '@/design-system';

export interface RowPlace {
  first: boolean;
  last: boolean;
}

interface Props extends RowPlace {
  /** The card's outer border. The lines between its rows stay plain. */
  edgeColor?: string;
  children: ReactNode;
}

/** One slice of a card that spans several rows of a list. */
export function GroupedRow({ first, last, edgeColor, children }: Props) {
  return (
    <View
      className={clsx(
        'overflow-hidden border-x border-b border-rule bg-card',
        first && 'rounded-t-card border-t',
        last && 'rounded-b-card',
      )}
      style={
        !!edgeColor && {
          borderColor: edgeColor,
          borderBottomColor: last ? edgeColor : theme.rule,
        }
      }
    >
      {children}
    </View>
  );
}
