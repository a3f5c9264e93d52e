import { useStore } from 'zustand';
import { templateOf, type Target } from '@/categories';
import { useLeaveQuestion } from '@/components/dialog/useLeaveQuestion';
import { t } from '@/strings';
import { dropChoicesQuestion, stopQuestion } from '../leaveQuestions';
import type { BatchPeople } from '../types';
import { useBatchRun } from './useBatchRun';
import { usePreview } from './usePreview';

export function useBatch(batch: BatchPeople, target: Target) {
  const preview = usePreview(batch, templateOf(target));
  const run = useBatchRun(target);
  const isTouched = useStore(preview.store, (state) => state.isTouched);

  useLeaveQuestion(
    {
      editing: isTouched ? dropChoicesQuestion : null,
      applying: stopQuestion,
      finished: null,
    }[run.phase],
  );

  const wasStopped = run.results.some(({ outcome }) => !outcome);
  const heading = {
    editing: {
      title: t.batch.preview,
      subtitle:
        'people' in batch ? t.convert.addToContacts : t.batch.previewStep,
    },
    applying: { title: t.batch.applyingTitle, subtitle: t.batch.applyingStep },
    finished: {
      title: t.batch.summaryTitle,
      subtitle: wasStopped ? t.batch.stopped : t.batch.finished,
    },
  }[run.phase];

  return { preview, run, heading };
}
