import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';

interface Props {
  good: number;
  failed?: number;
  remaining: number;
  children: ReactNode;
}

export function TallyCard({ good, failed = 0, remaining, children }: Props) {
  return (
    <View className="gap-3 rounded-panel border border-rule bg-card p-5">
      <AppText variant="result" className="text-center">
        {children}
      </AppText>
      <View className="h-1.5 flex-row overflow-hidden rounded-full bg-rule">
        <View className="bg-success" style={{ flexGrow: good }} />
        <View className="bg-danger" style={{ flexGrow: failed }} />
        <View style={{ flexGrow: remaining }} />
      </View>
    </View>
  );
}
