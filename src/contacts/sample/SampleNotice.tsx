import { Platform } from 'react-native';
import { Remark } from '@/components/Remark';
import { t } from '@/strings';

export function SampleNotice() {
  if (Platform.OS !== 'web') return null;
  return (
    <Remark
      icon="flask-outline"
      tone="brass"
      text={t.contacts.sampleNotice}
      className="px-1 pb-2"
    />
  );
}
