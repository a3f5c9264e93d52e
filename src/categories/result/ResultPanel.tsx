import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { categoryColor } from '@/design-system';
import { ResultBody } from './ResultBody';

interface Props {
  title: string;
  colorIndex: number;
  badges?: ReactNode;
  children: ReactNode;
}

export function ResultPanel({ title, colorIndex, badges, children }: Props) {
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
      <ResultBody>{children}</ResultBody>
    </View>
  );
}
