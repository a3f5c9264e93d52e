import { FlatList } from 'react-native';
import { Button } from '@/components/Button';
import { GroupedRow } from '@/components/GroupedRow';
import { Sheet } from '@/components/Sheet';
import { t } from '@/strings';
import { useConversion } from '../../converter';
import { ColumnRow } from './ColumnRow';

export function ColumnsSheet({ onClose }: { onClose: () => void }) {
  const columns = useConversion(({ list }) => list.columns);
  return (
    <Sheet title={t.convert.columns} onClose={onClose}>
      <FlatList
        data={columns}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="px-4 pt-1"
        renderItem={({ item, index }) => (
          <GroupedRow first={index === 0} last={index === columns.length - 1}>
            <ColumnRow column={item} position={index + 1} />
          </GroupedRow>
        )}
      />
      <Button className="m-4 mt-3" label={t.common.done} onPress={onClose} />
    </Sheet>
  );
}
