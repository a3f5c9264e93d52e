import { useEffect, useRef, useState } from 'react';
import { createStore } from 'zustand';
import type { Category } from '@/categories';
import { runRenames } from '@/contacts';
import { useAddHistory } from '@/history';
import { lightTap } from '@/lib/lightTap';
import { newId } from '@/lib/newId';
import type { RowResult } from '../domain/batchResult';
import type { BatchRow } from '../domain/batchRow';

export type BatchRun = ReturnType<typeof useBatchRun>;

export function useBatchRun(category: Category) {
  const addHistory = useAddHistory();
  const [groupId] = useState(newId);
  const [progress] = useState(() => createStore(() => ({ done: 0, total: 0 })));
  const [phase, setPhase] = useState<'editing' | 'applying' | 'finished'>(
    'editing',
  );
  const [results, setResults] = useState<RowResult[]>([]);
  const running = useRef<AbortController>(null);

  useEffect(() => () => running.current?.abort(), []);

  /** The first call gives the whole batch. A later one retries some of its rows. */
  async function apply(rows: readonly BatchRow[]) {
    if (running.current) return;
    running.current = new AbortController();
    progress.setState({ done: 0, total: rows.length });
    setPhase('applying');

    const outcomes = await runRenames({
      groupId,
      requests: rows.map(({ contact, newName }) => ({
        contactId: contact.id,
        originalName: contact.displayName,
        newName,
      })),
      signal: running.current.signal,
      onProgress: (done) => progress.setState({ done }),
    });

    const names = rows
      .filter(({ contact }) => outcomes.get(contact.id) === 'saved')
      .map(({ contact, reading, newName }) => ({
        inputName: reading.name,
        result: newName,
        contactId: contact.id,
      }));
    if (names.length > 0) {
      addHistory({ category, action: 'batch', names });
      lightTap();
    }
    setResults((earlier) =>
      (earlier.length > 0
        ? earlier
        : rows.map((row): RowResult => ({ row }))
      ).map(({ row, outcome }) => ({
        row,
        outcome: outcomes.get(row.contact.id) ?? outcome,
      })),
    );
    setPhase('finished');
    running.current = null;
  }

  return {
    groupId,
    phase,
    progress,
    results,
    apply,
    stop: () => running.current?.abort(),
  };
}
