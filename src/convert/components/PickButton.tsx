import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { t } from '@/strings';
import { usePickContact } from '../hooks/usePickContact';

export function PickButton() {
  const pick = usePickContact();
  return (
    <Tappable
      testID="pick-contact"
      aria-label={t.convert.pick}
      className="flex-row items-center gap-1.5 rounded-field border border-outline bg-card px-3"
      onPress={pick}
    >
      <Icon name="person-circle-outline" size={22} tone="ink" />
      <AppText variant="control">{t.convert.contacts}</AppText>
    </Tappable>
  );
}
