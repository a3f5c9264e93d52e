import { ScreenFrame } from '@/components/ScreenFrame';
import { CutOffNotice, UndoLastRename } from '@/contacts';
import { ClearHistoryButton, HistoryList, useHistoryCaughtUp } from '@/history';
import { SettingsButton } from '@/settings';
import { t } from '@/strings';
import type { TabScreenProps } from './routes';

export function HistoryScreen({ navigation }: TabScreenProps) {
  const isCaughtUp = useHistoryCaughtUp();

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
      {isCaughtUp && (
        <>
          <UndoLastRename />
          <CutOffNotice />
          <HistoryList />
        </>
      )}
    </ScreenFrame>
  );
}
