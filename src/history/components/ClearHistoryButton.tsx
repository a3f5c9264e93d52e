import { View } from 'react-native';
import { askUser } from '@/components/dialog/dialogStore';
import { TextButton } from '@/components/TextButton';
import { useLastRenames } from '@/contacts';
import { t } from '@/strings';
import { useClearHistory } from '../hooks/useClearHistory';
import { useHistory } from '../hooks/useHistory';

export function ClearHistoryButton() {
  const entries = useHistory();
  const renames = useLastRenames();
  const clearHistory = useClearHistory();
  if (!entries?.length && renames.length === 0) return null;

  async function confirmClear() {
    const confirmed = await askUser({
      title: t.history.clearTitle,
      body: t.history.clearBody,
      confirmLabel: t.history.clearAll,
      destructive: true,
    });
    if (confirmed) clearHistory();
  }

  return (
    <View className="max-w-24">
      <TextButton
        tone="danger"
        label={t.history.clearAll}
        onPress={confirmClear}
      />
    </View>
  );
}
