import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Remark } from '@/components/Remark';
import { SectionLabel } from '@/components/SectionLabel';
import { TextButton } from '@/components/TextButton';
import { t } from '@/strings';
import type { Preview } from '../../createPreview';
import type { Section } from '../../domain/arrangeRows';
import { needsLook } from '../../domain/inclusion';
import { isOpenTo, type Shortcut } from '../../domain/shortcuts';

interface Props extends Section {
  preview: Preview;
}

/** A shortcut that has been used stays, to take it back, so the rows do not move. */
export function SectionHeading({ preview, name, shortcuts, notPlain }: Props) {
  const rows = useStore(preview.store, ({ statuses }) => statuses);

  function buttonOf(shortcut: Shortcut) {
    const words = t.batch.shortcuts[shortcut];
    const open = rows.filter((row) => isOpenTo(shortcut, row)).length;
    if (open === 0 && rows.some(({ takenBy }) => takenBy?.includes(shortcut)))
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
      <SectionLabel
        text={
          name === 'look'
            ? t.batch.needLook(rows.filter(needsLook).length)
            : t.batch.sections[name]
        }
      />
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
        <View className="-mt-2 flex-row flex-wrap items-center justify-between gap-x-2">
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
