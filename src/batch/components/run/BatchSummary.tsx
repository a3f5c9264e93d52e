import { useEffect } from 'react';
import { AccessibilityInfo, SectionList, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { SectionLabel } from '@/components/SectionLabel';
import { StickyFooter } from '@/components/StickyFooter';
import { TextButton } from '@/components/TextButton';
import { openSystemSettings, useCanUndo, useUndoRenames } from '@/contacts';
import { canRetry } from '@/contacts/domain/book/contactFailure';
import { t } from '@/strings';
import { describeResult } from '../../describeRow';
import {
  RESULT_STATUSES,
  resultsOf,
  type ResultStatus,
  type RowResult,
} from '../../domain/batchResult';
import type { BatchRun } from '../../hooks/useBatch';
import { ResultRow, type ResultLine } from './ResultRow';
import { TallyCard } from './TallyCard';

const CONTENT_PADDING = { padding: 16, paddingTop: 12 };
const NOT_SELECTED = { status: 'leftOut', note: t.batch.notSelected } as const;

interface Props {
  run: BatchRun;
  /** Those in a list who never reached the preview. */
  unselected?: readonly string[];
  onDone: (isEveryoneIn: boolean) => void;
}

export function BatchSummary({ run, unselected = [], onDone }: Props) {
  const { confirmUndo, isUndoing } = useUndoRenames();
  const canUndo = useCanUndo(run.groupId);
  const { preview } = run;
  const results = resultsOf(preview.store.getState().rows, run.outcomes);
  const withStatus = (wanted: ResultStatus) =>
    results.filter(({ status }) => status === wanted);
  const failed = withStatus('failed');
  const pending = withStatus('pending');
  const added = withStatus('added').length;
  const renamed = withStatus('renamed').length;
  const isEveryoneIn =
    added + renamed + withStatus('unchanged').length === results.length;
  const toRetry = failed.filter(
    ({ outcome }) => outcome && outcome !== 'saved' && canRetry(outcome),
  );
  const lines: ResultLine[] = [
    ...results.map((result) => ({
      ...describeResult(result),
      status: result.status,
      namesakeId: preview.namesakeIdOf(result.row),
    })),
    ...unselected.map((title) => ({ title, ...NOT_SELECTED })),
  ];

  const isList = results.some(({ row }) => row.match);
  const counts = [
    added > 0 && `${t.batch.addedCount(added)},`,
    renamed > 0 &&
      `${t.batch[isList ? 'renamedCount' : 'savedCount'](renamed)},`,
    t.batch.failedCount(failed.length),
  ].filter((text) => text !== false);
  const headline = counts.join(' ');
  const applyAgain = (results: RowResult[]) =>
    run.apply(results.map(({ row }) => row));

  useEffect(
    () => AccessibilityInfo.announceForAccessibility(headline),
    [headline],
  );

  const header = (
    <View className="gap-1">
      <TallyCard
        good={added + renamed}
        failed={failed.length}
        remaining={pending.length}
      >
        {counts.flatMap((text, index) => [
          index > 0 && ' ',
          <AppText
            key={text}
            variant="result"
            className="web:!inline-block"
            tone={
              failed.length > 0 && text === counts.at(-1) ? 'danger' : 'ink'
            }
          >
            {text}
          </AppText>,
        ])}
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
            label={t.batch.resume(pending.length)}
            disabled={isUndoing}
            onPress={() => applyAgain(pending)}
          />
        )}
        {canUndo && (
          <TextButton
            icon="arrow-undo-outline"
            label={isUndoing ? t.undo.running : t.common.undo}
            disabled={isUndoing}
            onPress={async () =>
              (await confirmUndo(run.groupId)) && onDone(false)
            }
          />
        )}
      </View>
    </View>
  );

  return (
    <>
      <SectionList
        tabIndex={0}
        sections={RESULT_STATUSES.map((key) => ({
          key,
          data: lines.filter(({ status }) => status === key),
        })).filter(({ data }) => data.length > 0)}
        windowSize={7}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={CONTENT_PADDING}
        ListHeaderComponent={header}
        renderSectionHeader={({ section }) => (
          <SectionLabel text={t.batch.sections[section.key]} />
        )}
        renderItem={({ item, index, section: { data } }) => (
          <ResultRow {...item} first={index === 0} last={!data[index + 1]} />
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
          label={t.common.done}
          disabled={isUndoing}
          onPress={() => onDone(isEveryoneIn)}
        />
      </StickyFooter>
    </>
  );
}
