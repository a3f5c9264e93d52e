import { useEffect } from 'react';
import { AccessibilityInfo, SectionList, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { SectionLabel } from '@/components/SectionLabel';
import { StickyFooter } from '@/components/StickyFooter';
import { TextButton } from '@/components/TextButton';
import { openSystemSettings, useLastRenames, useUndoRenames } from '@/contacts';
import { t } from '@/strings';
import {
  groupByStatus,
  isWorthRetrying,
  type RowResult,
} from '../../domain/batchResult';
import type { BatchRun } from '../../hooks/useBatchRun';
import { ResultRow } from './ResultRow';
import { TallyCard } from './TallyCard';

const CONTENT_PADDING = { padding: 16, paddingTop: 12 };

interface Props {
  run: BatchRun;
  namesakes: ReadonlySet<string>;
  onDone: () => void;
}

export function BatchSummary({ run, namesakes, onDone }: Props) {
  const { confirmUndo, isUndoing } = useUndoRenames();
  const canUndo = useLastRenames(run.groupId).length > 0;
  const groups = groupByStatus(run.results);
  const { added, renamed, failed, pending } = groups;
  const toRetry = failed.filter(isWorthRetrying);
  const hasNumbers = run.results.some(({ row }) => row.phone);
  const savedText = hasNumbers
    ? t.batch.addedAndRenamed(added.length, renamed.length)
    : t.batch.savedCount(renamed.length);
  const failedText = t.batch.failedCount(failed.length);
  const applyAgain = (results: RowResult[]) =>
    run.apply(results.map(({ row }) => row));

  useEffect(
    () =>
      AccessibilityInfo.announceForAccessibility(`${savedText}, ${failedText}`),
    [savedText, failedText],
  );

  const header = (
    <View className="gap-1">
      <TallyCard
        good={added.length + renamed.length}
        failed={failed.length}
        remaining={pending.length}
      >
        {`${savedText}, `}
        <AppText
          variant="result"
          className="web:whitespace-nowrap"
          tone={failed.length > 0 ? 'danger' : 'ink'}
        >
          {failedText}
        </AppText>
      </TallyCard>
      <View className="flex-row flex-wrap justify-center gap-x-6">
        {failed.some(({ outcome }) => outcome === 'denied') && (
          <TextButton
            icon="settings-outline"
            label={t.contacts.openSettings}
            onPress={openSystemSettings}
          />
        )}
        {pending.length > 0 && (
          <TextButton
            icon="play-outline"
            label={t.batch[hasNumbers ? 'resumeList' : 'resume'](
              pending.length,
            )}
            disabled={isUndoing}
            onPress={() => applyAgain(pending)}
          />
        )}
        {canUndo && (
          <TextButton
            icon="arrow-undo-outline"
            label={isUndoing ? t.undo.running : t.common.undo}
            disabled={isUndoing}
            onPress={async () => (await confirmUndo(run.groupId)) && onDone()}
          />
        )}
      </View>
    </View>
  );

  return (
    <>
      <SectionList
        tabIndex={0}
        sections={(['failed', 'pending', 'added', 'renamed'] as const)
          .map((key) => ({ key, data: groups[key] }))
          .filter(({ data }) => data.length > 0)}
        keyExtractor={({ row }) => row.id}
        windowSize={7}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={CONTENT_PADDING}
        ListHeaderComponent={header}
        renderSectionHeader={({ section }) => (
          <SectionLabel text={t.batch.sections[section.key]} />
        )}
        renderItem={({ item, index, section }) => (
          <ResultRow
            result={item}
            namesakes={namesakes}
            first={index === 0}
            last={index === section.data.length - 1}
          />
        )}
      />
      <StickyFooter>
        {toRetry.length > 0 && (
          <Button
            look="outlined"
            icon="refresh"
            className="max-w-full grow"
            label={t.batch.retry}
            disabled={isUndoing}
            onPress={() => applyAgain(toRetry)}
          />
        )}
        <Button
          className="min-w-28 grow"
          label={t.batch.done}
          disabled={isUndoing}
          onPress={onDone}
        />
      </StickyFooter>
    </>
  );
}
