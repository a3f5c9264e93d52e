import { FormerTemplates } from '@/categories';
import { ScreenFrame } from '@/components/ScreenFrame';
import { describeModels } from '@/extraction';
import { SettingsForm } from '@/settings';
import { t } from '@/strings';
import type { StackScreenProps } from './routes';

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>) {
  return (
    <ScreenFrame
      title={t.settings.title}
      subtitle={t.settings.subtitle}
      onBack={navigation.goBack}
    >
      <SettingsForm {...describeModels()}>
        <FormerTemplates />
      </SettingsForm>
    </ScreenFrame>
  );
}
