import { useEffect, useRef, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { templateOf, useTemplates, type Target } from '@/categories';
import {
  discardQuestion,
  useLeaveQuestion,
} from '@/components/dialog/useLeaveQuestion';
import type { WriteOutcome } from '@/contacts/domain/book/contactFailure';
import { useNameAssistant } from '@/extraction';
import { saveNames } from '@/history';
import { deviceRegion } from '@/lib/deviceRegion';
import { lightTap } from '@/lib/lightTap';
import { newId } from '@/lib/newId';
import { useSingleFlight } from '@/lib/useSingleFlight';
import { t } from '@/strings';
import { createPreview } from '../createPreview';
import { requestsOf } from '../domain/batchResult';
import type { BatchPeople, BatchRow } from '../domain/batchRow';

// Drawing every write of a large batch can cost more than the write.
const PROGRESS_STEPS = 40;

const DISCARD_QUESTION = { ...discardQuestion, body: t.batch.dropChoicesBody };
const STOP_QUESTION = {
  title: t.batch.leaveTitle,
  body: t.batch.leaveBody,
  confirmLabel: t.batch.leave,
  cancelLabel: t.batch.stay,
  destructive: true,
};

type Phase = 'editing' | 'applying' | 'stopped' | 'finished';

export type BatchRun = ReturnType<typeof useBatch>;

/** A batch from its preview to its summary. A later target reaches the preview through `retarget`. */
export function useBatch(
  batch: BatchPeople,
  category: Target,
  unlabeled?: readonly string[],
) {
  const templates = useTemplates();
  const startAssistant = useNameAssistant();
  const [preview] = useState(() =>
    createPreview(batch, {
      template: templateOf(category),
      templates,
      unlabeled,
      region: deviceRegion(),
      assistant: startAssistant(),
    }),
  );
  const [groupId] = useState(newId);
  const [progress] = useState(() => createStore(() => ({ done: 0, total: 0 })));
  const [phase, setPhase] = useState<Phase>('editing');
  const [outcomes, setOutcomes] = useState(new Map<string, WriteOutcome>());
  const stopper = useRef<AbortController>(null);

  useEffect(() => {
    const onLeave = new AbortController();
    void preview.fillInAnswers(onLeave.signal);
    return () => {
      onLeave.abort();
      stopper.current?.abort();
    };
  }, [preview]);

  const isTouched = useStore(preview.store, (state) => state.isTouched);
  const ifEditing = phase === 'editing' && isTouched ? DISCARD_QUESTION : null;
  useLeaveQuestion(phase === 'applying' ? STOP_QUESTION : ifEditing);

  /** The first call gives the whole batch. A later one retries some of its rows. */
  const apply = useSingleFlight(async (rows: readonly BatchRow[]) => {
    stopper.current = new AbortController();
    progress.setState({ done: 0, total: rows.length });
    setPhase('applying');

    const latest = await saveNames({
      groupId,
      category,
      action: 'batch',
      requests: requestsOf(rows),
      signal: stopper.current.signal,
      onProgress(done) {
        if (done % Math.ceil(rows.length / PROGRESS_STEPS) === 0)
          progress.setState({ done });
      },
    });

    if ([...latest.values()].includes('saved')) lightTap();
    const all = new Map([...outcomes, ...latest]);
    setOutcomes(all);
    setPhase(all.size < preview.includedRows().length ? 'stopped' : 'finished');
  });

  const stop = () => stopper.current?.abort();
  return { preview, groupId, phase, progress, outcomes, apply, stop };
}
