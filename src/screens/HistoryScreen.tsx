import { ScreenFrame } from '@/components/ScreenFrame';
import { UndoLastRename } from '@/contacts';
import { ClearHistoryButton, HistoryList } from '@/history';
import { SettingsButton } from '@/settings';
import { t } from '@/strings';
import type { TabScreenProps } from './routes';

export function HistoryScreen({ navigation }: TabScreenProps) {
  return (
    <ScreenFrame
      title={t.history.title}
      subtitle={t.history.subtitle}
      actions={
        <>
          <ClearHistoryButton />
          <SettingsButton onPress={() => navigation.navigate('Settings')} />
        </>
      }
    >
      <UndoLastRename />
      <HistoryList />
    </ScreenFrame>
  );
}
