import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { storedHistory } from '../storedHistory';
import type { HistoryEntry } from '../domain/historyLog';

/** Undefined while loading. A hidden tab does not listen, so a copy does not render it. */
export function useHistory(): HistoryEntry[] | undefined {
  return useQuery({ ...storedHistory.query, subscribed: useIsFocused() }).data
    ?.value.entries;
}
