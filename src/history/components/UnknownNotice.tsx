import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';
import { Remark } from '@/components/Remark';
import { TextButton } from '@/components/TextButton';
import { openSystemSettings, settleRenames } from '@/contacts';
import { t } from '@/strings';

/**
 * Looks up the writes that a kill left open, and shows only if that did not settle them.
 * It tries again on each return, as contacts access may be back.
 */
export function UnknownNotice() {
  const { isPending } = useQuery({
    queryKey: ['settling'],
    queryFn: () => settleRenames().then(() => null),
    subscribed: useIsFocused(),
  });
  if (isPending) return null;

  return (
    <View className="mt-3 items-start rounded-field border border-brassEdge bg-brassTint px-3 pt-2.5">
      <Remark
        icon="information-circle-outline"
        tone="ink"
        className="self-stretch"
        text={t.history.unknown}
      />
      <TextButton
        label={t.contacts.openSettings}
        onPress={openSystemSettings}
      />
    </View>
  );
}
