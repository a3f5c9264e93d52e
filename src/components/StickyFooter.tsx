import type { ReactNode } from 'react';
import { View } from 'react-native';

export function StickyFooter({ children }: { children: ReactNode }) {
  return (
    <View className="flex-row flex-wrap items-center gap-2 border-t border-rule bg-chrome px-4 py-3">
      {children}
    </View>
  );
}
