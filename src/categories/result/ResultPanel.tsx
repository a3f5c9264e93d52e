import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Tappable } from '@/components/Tappable';
import { categoryColor } from '@/design-system';
import { t } from '@/strings';
import { ResultBody } from './ResultBody';

interface Props {
  title: string;
  colorIndex: number;
  badges?: ReactNode;
  /** Given while there is a result to copy. */
  onCopy?: () => void;
  children: ReactNode;
}

export function ResultPanel({
  title,
  colorIndex,
  badges,
  onCopy,
  children,
}: Props) {
  const { strong, tint, border } = categoryColor(colorIndex);
  return (
    <View
      className="overflow-hidden rounded-panel border bg-card web:block"
      style={{ borderColor: border }}
    >
      <View
        className="min-h-8 flex-row flex-wrap content-center items-center gap-1.5 border-b py-1 pl-4 pr-3"
        style={{ backgroundColor: tint, borderColor: border }}
      >
        <AppText variant="eyebrow" className="grow" style={{ color: strong }}>
          {title}
        </AppText>
        {badges}
      </View>
      <ResultBody>
        {onCopy ? (
          <Tappable
            accessibilityHint={t.convert.copy}
            className="grow justify-center web:block web:!min-h-[4.5rem] web:w-full web:text-left"
            onPress={onCopy}
          >
            {children}
          </Tappable>
        ) : (
          children
        )}
      </ResultBody>
    </View>
  );
}
