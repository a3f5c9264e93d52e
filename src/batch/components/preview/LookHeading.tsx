import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Remark } from '@/components/Remark';
import { SectionLabel } from '@/components/SectionLabel';
import { TextButton } from '@/components/TextButton';
import { t } from '@/strings';
import type { Preview } from '../../createPreview';
import { isUndecided, needsLook } from '../../domain/inclusion';
import { choiceOf, SHORTCUTS, type Shortcut } from '../../domain/shortcuts';

/** Heads the rows that need a look. A shortcut that has been used stays, to take it back, so the rows do not move. */
export function LookHeading({ preview }: { preview: Preview }) {
  const rows = useStore(preview.store, ({ statuses }) => statuses);
  const countOpen = (shortcut: Shortcut) =>
    rows.filter((row) => choiceOf(shortcut, row)).length;
  const isTaken = (shortcut: Shortcut) =>
    rows.some(({ takenBy }) => takenBy?.includes(shortcut));
  const [shortcuts] = useState(() =>
    SHORTCUTS.filter((one) => countOpen(one) || isTaken(one)),
  );
  const waiting = rows.filter(needsLook);
  const notPlain = waiting.filter(
    (row) => isUndecided(row) && row.concern === 'notPlain',
  ).length;

  function buttonOf(shortcut: Shortcut) {
    const words = t.batch.shortcuts[shortcut];
    const open = countOpen(shortcut);
    if (open === 0 && isTaken(shortcut))
      return {
        label: words.takeBack,
        icon: 'arrow-undo-outline' as const,
        onPress: () => preview.takeBack(shortcut),
      };
    return {
      testID: shortcut === 'suggestions' ? 'use-suggestions' : undefined,
      label: open > 0 ? `${words.take} (${open})` : words.take,
      disabled: open === 0,
      onPress: () => preview.take(shortcut),
    };
  }

  return (
    <>
      <SectionLabel text={t.batch.needLook(waiting.length)} />
      {shortcuts
        .filter((shortcut) => shortcut !== 'wholeNames')
        .map((shortcut) => (
          <Button
            key={shortcut}
            look="outlined"
            icon={shortcut === 'suggestions' ? 'cut-outline' : 'people-outline'}
            className="mb-2"
            {...buttonOf(shortcut)}
          />
        ))}
      {shortcuts.includes('wholeNames') && (
        <View className="-mt-2 flex-row flex-wrap items-center justify-end gap-x-2">
          {notPlain > 0 && (
            <Remark
              className="shrink grow basis-24 pl-1 web:!basis-[6rem]"
              text={t.batch.mayHoldMore(notPlain)}
            />
          )}
          <TextButton {...buttonOf('wholeNames')} />
        </View>
      )}
    </>
  );
}
