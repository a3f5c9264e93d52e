import { IconButton } from '@/components/IconButton';
import { t } from '@/strings';

export function SettingsButton({ onPress }: { onPress: () => void }) {
  return (
    <IconButton
      icon="settings-outline"
      label={t.settings.title}
      onPress={onPress}
    />
  );
}
