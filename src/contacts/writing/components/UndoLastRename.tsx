import { View } from 'react-native';
import { Button } from '@/components/Button';
import { t } from '@/strings';
import { isAddition } from '../../domain/writing/renameLog';
import { useLastRenames } from '../hooks/useLastRenames';
import { useUndoRenames } from '../hooks/useUndoRenames';

export function UndoLastRename() {
  const records = useLastRenames();
  const { confirmUndo, isUndoing } = useUndoRenames();
  const groupId = records[0]?.groupId;
  if (groupId === undefined) return null;
  const describe = records.some(isAddition) ? t.undo.lastChanges : t.undo.last;

  return (
    <View className="px-4 pt-3">
      <Button
        testID="undo-rename"
        look="outlined"
        icon="arrow-undo-outline"
        label={isUndoing ? t.undo.running : describe(records.length)}
        disabled={isUndoing}
        onPress={() => confirmUndo(groupId)}
      />
    </View>
  );
}
