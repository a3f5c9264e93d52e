import { useStore } from 'zustand';
import type { Category } from '@/categories';
import type { Question } from '@/components/dialog/dialogStore';
import { discardQuestion } from '@/components/dialog/discardQuestion';
import { useLeaveQuestion } from '@/components/dialog/useLeaveQuestion';
import { t } from '@/strings';
import { useBatchRun } from './useBatchRun';
import { usePreview } from './usePreview';

const stopQuestion: Question = {
  title: t.batch.leaveTitle,
  body: t.batch.leaveBody,
  confirmLabel: t.batch.leave,
  cancelLabel: t.batch.stay,
  destructive: true,
};

export function useBatch(category: Category, contactIds: readonly string[]) {
  const preview = usePreview(category.template, contactIds);
  const run = useBatchRun(category);
  const hasEdits = useStore(preview.store, ({ rows }) =>
    rows.some(({ typed }) => typed !== null),
  );

  useLeaveQuestion(
    {
      editing: hasEdits ? discardQuestion : null,
      applying: stopQuestion,
      finished: null,
    }[run.phase],
  );

  const wasStopped = run.results.some(({ outcome }) => !outcome);
  const heading = {
    editing: { title: t.batch.preview, subtitle: t.batch.previewStep },
    applying: { title: t.batch.applyingTitle, subtitle: t.batch.applyingStep },
    finished: {
      title: t.batch.summaryTitle,
      subtitle: wasStopped ? t.batch.stopped : t.batch.finished,
    },
  }[run.phase];

  return { preview, run, heading };
}
