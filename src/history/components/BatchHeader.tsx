import { View } from 'react-native';
import type { Category } from '@/categories';
import { AppText } from '@/components/AppText';
import { GroupedRow } from '@/components/GroupedRow';
import { Icon } from '@/components/Icon';
import { Remark } from '@/components/Remark';
import { SwipeToDelete } from '@/components/SwipeToDelete';
import { TextButton } from '@/components/TextButton';
import { useUndoRenames } from '@/contacts';
import { isAddition } from '@/contacts/domain/writing/renameLog';
import { t } from '@/strings';
import { isUndoable, type Batch, type Line } from '../domain/listEvents';
import { deleteEvent } from '../removeFromHistory';
import { describeOrigin, SEPARATOR } from './describeOrigin';

function countPeople(people: readonly Line[]) {
  const counts = { added: 0, renamed: 0, unknown: 0 };
  for (const { state, write } of people) {
    if (state === 'pending' || state === 'unconfirmed') counts.unknown += 1;
    else if (write && isAddition(write.record)) counts.added += 1;
    else counts.renamed += 1;
  }
  return counts;
}

interface Props {
  batch: Batch;
  categories: readonly Category[];
  isOpen: boolean;
  onToggle: () => void;
}

export function BatchHeader({ batch, categories, isOpen, onToggle }: Props) {
  const { key, people, total = 0 } = batch;
  const { confirmUndo, isUndoing } = useUndoRenames();
  const { color, name, time } = describeOrigin(batch.origin, categories);
  const tint = { backgroundColor: color.tint };
  const canUndo = people.some(isUndoable);
  const { added, renamed, unknown } = countPeople(people);
  const counts = [
    added && t.history.addedCount(added),
    renamed && t.history.renamedCount(renamed),
    unknown && t.history.unknownCount(unknown),
  ].filter(Boolean);

  return (
    <View className="mt-2.5">
      <GroupedRow first last={!isOpen} edgeColor={color.border}>
        <SwipeToDelete
          repeatable
          testID="history-batch"
          aria-expanded={isOpen}
          className="flex-1 flex-row items-center gap-1.5 py-3 pl-3"
          style={tint}
          trailing={
            <View className="max-w-[44%] justify-center pr-2.5" style={tint}>
              {canUndo ? (
                <TextButton
                  testID="undo-rename"
                  label={isUndoing ? t.undo.running : t.undo.all}
                  disabled={isUndoing}
                  onPress={() => confirmUndo(key)}
                />
              ) : (
                <Remark className="px-1" text={t.history.allUndone} />
              )}
            </View>
          }
          onPress={onToggle}
          onDelete={() => deleteEvent(batch)}
        >
          <Icon
            name={isOpen ? 'chevron-down' : 'chevron-forward'}
            size={16}
            color={color.strong}
          />
          <AppText
            variant="pill"
            className="flex-1"
            style={{ color: color.strong }}
          >
            {[name, counts.join(', '), time].filter(Boolean).join(SEPARATOR)}
          </AppText>
        </SwipeToDelete>
        {canUndo && people.length < total && (
          <Remark
            icon="information-circle-outline"
            tone="ink"
            text={t.history.cutOff(added + renamed, total)}
            className="border-t border-rule bg-brassTint px-3 py-2.5"
          />
        )}
      </GroupedRow>
    </View>
  );
}
