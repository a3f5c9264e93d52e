import { View } from 'react-native';
import { useStore } from 'zustand';
import { TextButton } from '@/components/TextButton';
import { t } from '@/strings';
import type { Selection } from '../../hooks/useSelection';

interface Props {
  selection: Selection;
  isAnyoneShown: boolean;
  onSelectAll: () => void;
}

export function SelectionButtons({
  selection,
  isAnyoneShown,
  onSelectAll,
}: Props) {
  const isEmpty = useStore(selection.store, ({ ids }) => ids.size === 0);
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3">
      <TextButton
        repeatable
        testID="select-all"
        label={t.batch.selectAll}
        disabled={!isAnyoneShown}
        onPress={onSelectAll}
      />
      <TextButton
        label={t.batch.clear}
        disabled={isEmpty}
        onPress={selection.clear}
      />
    </View>
  );
}
