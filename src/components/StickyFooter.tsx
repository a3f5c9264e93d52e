import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

export function StickyFooter({ children }: { children: ReactNode }) {
  return (
    <View className="border-t border-rule bg-chrome">
      <SafeAreaView edges={['bottom']}>
        <View className="flex-row flex-wrap items-center gap-2 px-4 py-3">
          {children}
        </View>
      </SafeAreaView>
    </View>
  );
}
