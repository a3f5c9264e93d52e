import { useIsFocused } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TitleBar, type TitleBarProps } from './TitleBar';

export function ScreenFrame({
  children,
  ...titleBar
}: TitleBarProps & { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  // In a browser, inactive tabs stay in the page, where the Tab key would reach them.
  const isFocused = useIsFocused();
  return (
    <View
      role="main"
      className={clsx('flex-1 bg-paper', !isFocused && 'web:invisible')}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        className="flex-1"
      >
        <TitleBar {...titleBar} />
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
