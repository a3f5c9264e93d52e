import { createStore } from 'zustand/vanilla';
import type { ContactSummary } from '@/contacts/domain/book/addressBook';
import type { NameAssistant } from '@/extraction/domain/createNameAssistant';
import {
  readContactName,
  withAnswer,
  withOfferTaken,
  withoutWaiting,
} from '@/extraction/domain/readContactName';
import {
  createRow,
  withHandEdit,
  withReading,
  type BatchRow,
} from './domain/batchRow';
import { markClashes } from './domain/markClashes';

interface PreviewSource {
  contacts: readonly ContactSummary[];
  selectedIds: ReadonlySet<string>;
  template: string;
  templates: readonly string[];
  assistant: NameAssistant | null;
}

export type Preview = ReturnType<typeof createPreview>;

/** The rows of a batch and everything that can change them. Clashes are checked after each change. */
export function createPreview({
  contacts,
  selectedIds,
  template,
  templates,
  assistant,
}: PreviewSource) {
  const namesOutsideBatch = new Set<string>();
  const initialRows: BatchRow[] = [];
  for (const contact of contacts) {
    if (!selectedIds.has(contact.id))
      namesOutsideBatch.add(contact.displayName);
    else
      initialRows.push(
        createRow(
          contact,
          readContactName(contact, templates, assistant !== null),
          template,
        ),
      );
  }

  const store = createStore(() => ({
    rows: markClashes(initialRows, namesOutsideBatch),
  }));
  const changeAll = (change: (row: BatchRow, index: number) => BatchRow) =>
    store.setState(({ rows }) => ({
      rows: markClashes(rows.map(change), namesOutsideBatch),
    }));
  const changeOne = (target: number, change: (row: BatchRow) => BatchRow) =>
    changeAll((row, index) => (index === target ? change(row) : row));
  const takeOffer = (row: BatchRow) =>
    row.reading.offer
      ? withReading(row, withOfferTaken(row.reading), template)
      : row;

  return {
    store,
    contactIds: initialRows.map(({ contact }) => contact.id),
    edit: (index: number, text: string) =>
      changeOne(index, (row) => withHandEdit(row, text)),
    choose: (index: number, choice: boolean) =>
      changeOne(index, (row) => ({ ...row, choice })),
    takeOffer: (index: number) => changeOne(index, takeOffer),
    takeAllOffers: () => changeAll(takeOffer),
    skipAnswers: () =>
      changeAll((row) =>
        row.reading.awaitsAi
          ? { ...row, reading: withoutWaiting(row.reading) }
          : row,
      ),

    /** Asks about each waiting row in turn. A row that stopped waiting meanwhile keeps what it has. */
    async fillInAnswers(signal: AbortSignal) {
      for (const [index, { contact }] of initialRows.entries()) {
        if (!assistant || !store.getState().rows[index]?.reading.awaitsAi)
          continue;
        const answer = await assistant(contact.displayName, signal);
        if (signal.aborted) return;
        changeOne(index, (row) =>
          row.reading.awaitsAi
            ? withReading(row, withAnswer(row.reading, answer), template)
            : row,
        );
      }
    },
  };
}
