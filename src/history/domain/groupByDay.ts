import type { HistoryEntry } from './historyLog';

export interface HistoryDay {
  key: string;
  date: Date;
  daysAgo: number;
  data: HistoryEntry[];
}

const DAY_MS = 86_400_000;
// By the local calendar, so a change of clocks cannot shift a day.
const dayNumber = (date: Date) =>
  Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS;

export function groupByDay(
  entries: readonly HistoryEntry[],
  now: Date,
): HistoryDay[] {
  const days = new Map<number, HistoryDay>();
  for (const entry of entries) {
    const date = new Date(entry.createdAt);
    const number = dayNumber(date);
    const day = days.get(number) ?? {
      key: String(number),
      date,
      daysAgo: dayNumber(now) - number,
      data: [],
    };
    day.data.push(entry);
    days.set(number, day);
  }
  return [...days.values()];
}
