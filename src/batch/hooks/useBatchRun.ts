import { useEffect, useRef, useState } from 'react';
import { createStore } from 'zustand';
import type { Target } from '@/categories';
import { saveNames } from '@/history';
import { lightTap } from '@/lib/lightTap';
import { newId } from '@/lib/newId';
import { useSingleFlight } from '@/lib/useSingleFlight';
import type { RowResult } from '../domain/batchResult';
import type { BatchRow } from '../domain/batchRow';
import { requestsOf } from '../domain/requestsOf';

// Drawing every write of a large batch can cost more than the write.
const PROGRESS_STEPS = 40;

export type BatchRun = ReturnType<typeof useBatchRun>;

export function useBatchRun(category: Target) {
  const [groupId] = useState(newId);
  const [progress] = useState(() => createStore(() => ({ done: 0, total: 0 })));
  const [phase, setPhase] = useState<'editing' | 'applying' | 'finished'>(
    'editing',
  );
  const [results, setResults] = useState<RowResult[]>([]);
  const stopper = useRef<AbortController>(null);

  useEffect(() => () => stopper.current?.abort(), []);

  /** The first call gives the whole batch. A later one retries some of its rows. */
  const apply = useSingleFlight(async (rows: readonly BatchRow[]) => {
    stopper.current = new AbortController();
    progress.setState({ done: 0, total: rows.length });
    setPhase('applying');

    const outcomes = await saveNames({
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

    if ([...outcomes.values()].includes('saved')) lightTap();
    setResults((earlier) =>
      (earlier.length > 0
        ? earlier
        : rows.map((row): RowResult => ({ row }))
      ).map(({ row, outcome }) => ({
        row,
        outcome: outcomes.get(row.id) ?? outcome,
      })),
    );
    setPhase('finished');
  });

  return {
    groupId,
    phase,
    progress,
    results,
    apply,
    stop: () => stopper.current?.abort(),
  };
}
