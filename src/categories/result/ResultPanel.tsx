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
  /** Takes the title's place, so that the heading never needs a second line. */
  warning?: ReactNode;
  badge?: ReactNode;
  /** Given while there is a result to copy. */
  onCopy?: () => void;
  children: ReactNode;
}

export function ResultPanel({
  title,
  colorIndex,
  warning,
  badge,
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
        className="min-h-9 flex-row flex-wrap content-center items-center justify-between gap-1.5 border-b py-1 pl-4 pr-3"
        style={{ backgroundColor: tint, borderColor: border }}
      >
        {warning ?? (
          <AppText variant="eyebrow" style={{ color: strong }}>
            {title}
          </AppText>
        )}
        {badge}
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
