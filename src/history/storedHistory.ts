import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { showStorageProblem } from '@/components/toast/toastStore';
import { changesQuery } from '@/contacts';
import { createStoredDocument } from '@/lib/storage/createStoredDocument';
import { historyLogSchema } from './domain/historyLog';
import { listEvents, type HistoryEvent } from './domain/listEvents';

export const storedHistory = createStoredDocument({
  key: 'history',
  version: 3,
  schema: historyLogSchema,
  migrations: { 2: ({ entries, waiting }) => ({ entries, cutOff: waiting }) },
  report: showStorageProblem,
});

/** Undefined while loading. A hidden tab does not listen, so a copy or a Save does not render it. */
export function useHistory(): HistoryEvent[] | undefined {
  const subscribed = useIsFocused();
  const log = useQuery({ ...storedHistory.query, subscribed }).data?.value;
  const record = useQuery({ ...changesQuery, subscribed }).data;
  return useMemo(() => log && record && listEvents(log, record), [log, record]);
}
