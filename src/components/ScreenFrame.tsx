import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TitleBar, type TitleBarProps } from './TitleBar';

/** Its content ends above the tab bar, the home bar or the keyboard, whichever is highest. */
export function ScreenFrame({
  children,
  ...titleBar
}: TitleBarProps & { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const homeBar = isTab ? 0 : bottom;
  // In a browser, inactive tabs stay in the page, where the Tab key would reach them.
  const isFocused = useIsFocused();
  return (
    <View
      role="main"
      className={clsx('flex-1 bg-paper', !isFocused && 'web:invisible')}
    >
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <TitleBar {...titleBar} />
        {children}
      </KeyboardAvoidingView>
      <View className="bg-chrome" style={{ height: homeBar }} />
    </View>
  );
}
