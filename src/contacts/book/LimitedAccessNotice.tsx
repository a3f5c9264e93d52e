import { View } from 'react-native';
import { Remark } from '@/components/Remark';
import { TextButton } from '@/components/TextButton';
import { t } from '@/strings';
import { openSystemSettings, shareMoreContacts } from './access';

export function LimitedAccessNotice() {
  return (
    <View className="mb-2 rounded-field border border-brassEdge bg-brassTint px-3 pt-2.5">
      <Remark
        icon="information-circle-outline"
        tone="ink"
        text={t.contacts.limitedTitle}
      />
      <View className="flex-row flex-wrap gap-x-4">
        <TextButton label={t.contacts.shareMore} onPress={shareMoreContacts} />
        <TextButton
          label={t.contacts.openSettings}
          onPress={openSystemSettings}
        />
      </View>
    </View>
  );
}
