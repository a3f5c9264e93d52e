import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useToastStore } from './toast/toastStore';

export function StickyFooter({ children }: { children: ReactNode }) {
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      useToastStore.setState({ footer: height });
      return () => useToastStore.setState({ footer: 0 });
    }, [height]),
  );

  return (
    <View
      className="flex-row flex-wrap items-center gap-2 border-t border-rule bg-chrome px-4 py-3"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {children}
    </View>
  );
}
