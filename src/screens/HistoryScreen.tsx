import { View } from 'react-native';
import { ScreenFrame } from '@/components/ScreenFrame';
import { TextButton } from '@/components/TextButton';
import { clearHistory, HistoryList, useHistory } from '@/history';
import { SettingsButton } from '@/settings';
import { t } from '@/strings';
import type { TabScreenProps } from './routes';

export function HistoryScreen({ navigation }: TabScreenProps) {
  const events = useHistory();

  return (
    <ScreenFrame
      title={t.history.title}
      subtitle={t.history.subtitle}
      actions={
        <>
          {!!events?.length && (
            <View className="max-w-24">
              <TextButton
                tone="danger"
                label={t.history.clearAll}
                onPress={clearHistory}
              />
            </View>
          )}
          <SettingsButton onPress={() => navigation.navigate('Settings')} />
        </>
      }
    >
      {events && <HistoryList events={events} />}
    </ScreenFrame>
  );
}
