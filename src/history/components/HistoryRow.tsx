import { clsx } from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';
import type { Category } from '@/categories';
import { copyText } from '@/clipboard';
import { AppText } from '@/components/AppText';
import { ColorDot } from '@/components/ColorDot';
import { GroupedRow, type RowPlace } from '@/components/GroupedRow';
import { Icon } from '@/components/Icon';
import { SwipeToDelete } from '@/components/SwipeToDelete';
import { nameToShow } from '@/contacts';
import { isAddition } from '@/contacts/domain/writing/renameLog';
import { t } from '@/strings';
import { isUndoable, type Line } from '../domain/listEvents';
import { deleteEvent } from '../removeFromHistory';
import { describeOrigin, NO_BREAK_SPACE, SEPARATOR } from './describeOrigin';
import { UndoButton } from './UndoButton';

/** The name that the write replaced, or the number that it added. */
function detailOf({ write, state }: Line): string | undefined {
  if (!write || state === 'undone') return undefined;
  const { record } = write;
  return isAddition(record)
    ? record.phone
    : t.history.was(nameToShow(record.oldName));
}

function stateText({ write, state }: Line): string | undefined {
  if (state === 'copied') return undefined;
  const isAdded = state === 'saved' && write && isAddition(write.record);
  return isAdded ? t.history.added : t.history.states[state];
}

interface Props extends RowPlace {
  line: Line;
  categories: readonly Category[];
  /** Its card already tells the category and the time. */
  isInBatch: boolean;
}

export const HistoryRow = memo(function HistoryRow({
  line,
  categories,
  isInBatch,
  ...place
}: Props) {
  const { result, write } = line;
  const { color, name, time } = describeOrigin(line.origin, categories);
  const showsOrigin = !isInBatch && time !== undefined;
  const isSaved = line.state === 'saved';
  const state = stateText(line);
  const detail = detailOf(line);
  const undo = write && isUndoable(line) && (
    <UndoButton
      testID={isInBatch ? 'undo-person' : 'undo-rename'}
      groupId={write.groupId}
      record={write.record}
    />
  );

  return (
    <View className={clsx(place.first && 'mt-2.5')}>
      <GroupedRow {...place} edgeColor={isInBatch ? color.border : undefined}>
        <SwipeToDelete
          repeatable
          testID="history-row"
          className={clsx(
            'flex-1 flex-row items-center gap-3 py-2.5 pl-3.5',
            !undo && 'pr-3.5',
          )}
          trailing={undo}
          onPress={() => copyText(result)}
          onDelete={() => deleteEvent(line)}
        >
          <ColorDot color={color.strong} size={12} />
          <View className="flex-1">
            <AppText variant="rowTitle">{result}</AppText>
            <AppText variant="note" tone="inkMuted">
              {showsOrigin && (
                <>
                  <AppText variant="note" style={{ color: color.strong }}>
                    {name}
                  </AppText>
                  {SEPARATOR + time}
                  {state && SEPARATOR}
                </>
              )}
              {isSaved && (
                <>
                  <Icon name="person-circle-outline" size={14} tone="success" />
                  {NO_BREAK_SPACE}
                </>
              )}
              {state && (
                <AppText variant="note" tone={isSaved ? 'success' : 'inkMuted'}>
                  {state}
                </AppText>
              )}
              {detail && (showsOrigin ? '\n' : SEPARATOR) + detail}
            </AppText>
          </View>
          {!undo && <Icon name="copy-outline" size={18} />}
        </SwipeToDelete>
      </GroupedRow>
    </View>
  );
});
