import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { t } from '@/strings';
import { AppText, MAX_BAR_TEXT_SCALE } from './AppText';
import { IconButton } from './IconButton';

export interface TitleBarProps {
  title: string;
  subtitle: string;
  onBack?: () => void;
  actions?: ReactNode;
}

export function TitleBar({ title, subtitle, onBack, actions }: TitleBarProps) {
  return (
    <View className="border-b border-rule bg-chrome">
      <SafeAreaView edges={['top']}>
        <View
          className={clsx(
            'flex-row items-center py-1 pr-3',
            onBack ? 'pl-1' : 'pl-5',
          )}
        >
          {onBack && (
            <IconButton
              icon="chevron-back"
              label={t.common.back}
              onPress={onBack}
            />
          )}
          <View className="flex-1 web:min-w-min">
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
      </SafeAreaView>
    </View>
  );
}
