import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

export const FieldHeading = memo(function FieldHeading({
  label,
  aside,
}: {
  label: string;
  aside?: string;
}) {
  return (
    <View className="flex-row items-end justify-between gap-2 px-1 pb-1.5 pt-3">
      <AppText variant="control" tone="inkSoft" className="shrink">
        {label}
      </AppText>
      <AppText variant="note" tone="inkMuted">
        {aside}
      </AppText>
    </View>
  );
});
