import { groupInto } from '@/lib/domain/groupInto';
import { MAX_HISTORY_ENTRIES } from './historyLog';
import {
  isBatch,
  linesOf,
  type Batch,
  type HistoryEvent,
  type Line,
} from './listEvents';

export type HistoryItem = { key: string } & (
  | { kind: 'day'; startOfDay?: number }
  | { kind: 'earlier'; isOpen: boolean }
  | { kind: 'batch'; batch: Batch; isOpen: boolean }
  | { kind: 'line' | 'person'; line: Line; first: boolean; last: boolean }
);

const EARLIER = 'earlier';

/** A batch that was cut off never got its entries, so a change is earlier only once 100 lines are newer. */
function splitOffEarlier(events: readonly HistoryEvent[]) {
  const recent: HistoryEvent[] = [];
  const earlier: HistoryEvent[] = [];
  let newerLines = 0;
  for (const event of events) {
    const lines = linesOf(event);
    const isRecent =
      lines.some(({ entry }) => entry) ||
      (event.origin && newerLines < MAX_HISTORY_ENTRIES);
    (isRecent ? recent : earlier).push(event);
    newerLines += lines.length;
  }
  return { recent, earlier };
}

const dayOf = ({ origin }: HistoryEvent) =>
  origin && new Date(origin.createdAt).setHours(0, 0, 0, 0);

const endsCard = (neighbor?: HistoryEvent) => !neighbor || isBatch(neighbor);

/**
 * One flat list, so that only what is on screen is drawn, even inside a batch of 200.
 * `opened` holds what the user opened or closed, by the item's key.
 */
export function arrangeHistory(
  events: readonly HistoryEvent[],
  opened: ReadonlyMap<string, boolean>,
): HistoryItem[] {
  const items: HistoryItem[] = [];
  const newestBatch = events.find(isBatch);

  function addBatch(batch: Batch) {
    const isOpen = opened.get(batch.key) ?? batch === newestBatch;
    items.push({ kind: 'batch', key: batch.key, batch, isOpen });
    for (const line of isOpen ? batch.people : []) {
      const last = line === batch.people.at(-1);
      items.push({ kind: 'person', key: line.key, line, first: false, last });
    }
  }

  function addDays(section: string, within: readonly HistoryEvent[]) {
    for (const [startOfDay, day] of groupInto(within, dayOf)) {
      items.push({ kind: 'day', key: `${section} ${startOfDay}`, startOfDay });
      day.forEach((event, index) => {
        if (isBatch(event)) return addBatch(event);
        const first = endsCard(day[index - 1]);
        const last = endsCard(day[index + 1]);
        items.push({ kind: 'line', key: event.key, line: event, first, last });
      });
    }
  }

  const { recent, earlier } = splitOffEarlier(events);
  addDays('recent', recent);
  if (earlier.length > 0) {
    const isOpen = opened.get(EARLIER) ?? recent.length === 0;
    items.push({ kind: 'earlier', key: EARLIER, isOpen });
    if (isOpen) addDays(EARLIER, earlier);
  }
  return items;
}
