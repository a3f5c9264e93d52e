import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { changesQuery } from '@/contacts';
import { listEvents, type HistoryEvent } from '../domain/listEvents';
import { storedHistory } from '../storedHistory';

/** Undefined while loading. A hidden tab does not listen, so a copy or a Save does not render it. */
export function useHistory(): HistoryEvent[] | undefined {
  const subscribed = useIsFocused();
  const log = useQuery({ ...storedHistory.query, subscribed }).data?.value;
  const record = useQuery({ ...changesQuery, subscribed }).data;
  return useMemo(() => log && record && listEvents(log, record), [log, record]);
}
