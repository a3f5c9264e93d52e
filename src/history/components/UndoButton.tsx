import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { useUndoRenames } from '@/contacts';
import type { WriteRecord } from '@/contacts/domain/writing/renameLog';
import { t } from '@/strings';

interface Props {
  testID: string;
  groupId: string;
  record: WriteRecord;
}

export function UndoButton({ testID, groupId, record }: Props) {
  const { confirmUndo, isUndoing } = useUndoRenames();
  return (
    <Tappable
      testID={testID}
      aria-label={t.undo.person(record.newName)}
      className="items-center justify-center px-3.5"
      disabled={isUndoing}
      onPress={() => confirmUndo(groupId, record.key)}
    >
      <Icon
        name="arrow-undo-outline"
        size={18}
        tone={isUndoing ? 'inkMuted' : 'brass'}
      />
    </Tappable>
  );
}
