import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { SectionLabel } from '@/components/SectionLabel';
import { TextButton } from '@/components/TextButton';
import { Toggle } from '@/components/Toggle';
import { t } from '@/strings';
import type { Preview } from '../../createPreview';

/** Heads the rows that need a look. A shortcut that has been used stays, so the rows do not move. */
export function PreviewShortcuts({ preview }: { preview: Preview }) {
  const { store } = preview;
  const tally = useStore(
    store,
    useShallow((state) => state.tally),
  );
  const shortcuts = useStore(store, (state) => state.shortcuts);
  const keepsTitles = useStore(store, ({ naming }) => naming.keepsTitles);

  return (
    <View className="pb-1.5">
      <SectionLabel text={t.batch.needLook(tally.toLookAt)} />
      <View className="gap-2">
        {shortcuts.hasNameMatches && (
          <Button
            look="outlined"
            icon="people-outline"
            label={t.batch.renameMatches(tally.nameMatches)}
            disabled={tally.nameMatches === 0}
            onPress={preview.approveNameMatches}
          />
        )}
        {shortcuts.hasOffers && (
          <Button
            testID="use-suggestions"
            look="outlined"
            icon="cut-outline"
            label={t.extraction.useAll(tally.offers)}
            disabled={tally.offers === 0}
            onPress={preview.takeAllOffers}
          />
        )}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        {shortcuts.hasConcerns && (
          <TextButton
            label={t.batch.keepAll}
            disabled={tally.undecided === 0}
            onPress={preview.keepAllTexts}
          />
        )}
        {shortcuts.hasTitles && (
          <View className="max-w-full flex-row items-center gap-2 pl-1">
            <AppText variant="control" tone="inkSoft" className="shrink">
              {t.batch.keepTitles}
            </AppText>
            <Toggle
              aria-label={t.batch.keepTitles}
              on={keepsTitles}
              onPress={() => preview.keepTitles(!keepsTitles)}
            />
          </View>
        )}
      </View>
    </View>
  );
}
