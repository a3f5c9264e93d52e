import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import {
  SafeAreaView,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { t } from '@/strings';
import { AppText, MAX_BAR_TEXT_SCALE } from './AppText';
import { IconButton } from './IconButton';

interface Props {
  title: string;
  subtitle: string;
  onBack?: () => void;
  actions?: ReactNode;
  children: ReactNode;
}

/** A title bar, and content that ends above the tab bar, the home bar or the keyboard. */
export function ScreenFrame({
  title,
  subtitle,
  onBack,
  actions,
  children,
}: Props) {
  const { bottom } = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  // In a browser, inactive tabs stay in the page, where the Tab key would reach them.
  const isFocused = useIsFocused();
  return (
    <View
      role="main"
      className={clsx('flex-1 bg-paper', !isFocused && 'web:invisible')}
    >
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <View className="border-b border-rule bg-chrome">
          <SafeAreaView edges={['top']} />
          <View className="flex-row items-center p-1 pr-3">
            {onBack && (
              <IconButton
                icon="chevron-back"
                label={t.common.back}
                onPress={onBack}
              />
            )}
            <View className={clsx('flex-1 web:min-w-min', !onBack && 'pl-4')}>
              <AppText
                role="heading"
                aria-level={1}
                variant="screenTitle"
                maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
              >
                {title}
              </AppText>
              <AppText
                variant="note"
                tone="inkMuted"
                maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
              >
                {subtitle}
              </AppText>
            </View>
            {actions}
          </View>
        </View>
        {children}
      </KeyboardAvoidingView>
      <View className="bg-chrome" style={{ height: isTab ? 0 : bottom }} />
    </View>
  );
}
