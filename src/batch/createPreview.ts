import { createStore } from 'zustand';
import type { ContactSummary } from '@/contacts/domain/book/addressBook';
import { findNamesakes } from '@/contacts/domain/book/findNamesakes';
import {
  stopAsking,
  type NameAssistant,
} from '@/extraction/domain/createNameAssistant';
import type { Decision } from '@/extraction/domain/reading/decision';
import { withAnswer } from '@/extraction/domain/reading/withAnswer';
import { arrangeRows } from './domain/arrangeRows';
import type { BatchRow, RowInput, RowSource } from './domain/batchRow';
import { findShortcuts } from './domain/findShortcuts';
import { approvalOf, risksOf } from './domain/inclusion';
import { markClashes } from './domain/markClashes';
import { nameRow, retargetEdit, type Naming } from './domain/nameRow';
import {
  hasOpenNameMatch,
  hasOpenOffer,
  isUndecided,
  tallyRows,
} from './domain/tallyRows';

interface PreviewSource {
  /** The whole address book. */
  contacts: readonly ContactSummary[];
  sources: readonly RowSource[];
  template: string;
}

type RowChange = (row: BatchRow) => Partial<RowInput>;

const UNTOUCHED = {
  typed: null,
  keepsOtherLabel: false,
  switched: null,
  clashes: false,
};

export type Preview = ReturnType<typeof createPreview>;

/** The rows of a batch and everything that can change them. */
export function createPreview({ contacts, sources, template }: PreviewSource) {
  const rowIds = new Set(sources.map(({ id }) => id));
  const namesOutsideBatch = new Set(
    contacts
      .filter(({ id }) => !rowIds.has(id))
      .map(({ displayName }) => displayName),
  );

  function checked(named: readonly BatchRow[]) {
    const rows = markClashes(named, namesOutsideBatch);
    return { rows, tally: tallyRows(rows) };
  }
  const namedBy = (naming: Naming, inputs: readonly RowInput[]) => ({
    naming,
    ...checked(inputs.map((input) => nameRow(input, naming))),
  });

  const initial = namedBy(
    { template, keepsTitles: false },
    sources.map((source) => ({ ...source, ...UNTOUCHED })),
  );
  // Only a new target arranges the rows again, so none jumps while the user works.
  const store = createStore(() => ({
    ...initial,
    items: arrangeRows(initial.rows),
    shortcuts: findShortcuts(sources),
    isTouched: false,
  }));

  function change(
    isChanged: (row: BatchRow, index: number) => boolean,
    fieldsOf: RowChange,
  ) {
    const { rows, naming } = store.getState();
    return checked(
      rows.map((row, index) =>
        isChanged(row, index)
          ? nameRow(
              { ...row, ai: stopAsking(row.ai), ...fieldsOf(row) },
              naming,
            )
          : row,
      ),
    );
  }
  const touch = (...changes: Parameters<typeof change>) =>
    store.setState({ ...change(...changes), isTouched: true });
  const at = (target: number) => (_: BatchRow, index: number) =>
    index === target;

  return {
    store,
    namesakes: findNamesakes(contacts),
    edit: (index: number, typed: string) => touch(at(index), () => ({ typed })),
    include: (index: number, isOn: boolean) =>
      touch(at(index), (row) => ({
        switched: isOn ? approvalOf(row, risksOf(row)) : 'off',
      })),
    decide: (index: number, decision: Decision | null) =>
      touch(at(index), ({ switched }) => ({
        decision,
        typed: null,
        switched: switched === 'off' ? null : switched,
      })),
    keepOtherLabel: (index: number, keepsOtherLabel: boolean) =>
      touch(at(index), () => ({ keepsOtherLabel, typed: null })),
    takeAllOffers: () =>
      touch(hasOpenOffer, () => ({ decision: 'offer', typed: null })),
    keepAllTexts: () =>
      touch(isUndecided, () => ({ decision: 'whole', typed: null })),
    approveNameMatches: () =>
      touch(hasOpenNameMatch, (row) => ({
        switched: approvalOf(row, ['nameOnly']),
      })),
    keepTitles: (keepsTitles: boolean) =>
      store.setState(({ rows, naming }) =>
        namedBy(
          { ...naming, keepsTitles },
          rows.map((row) => (row.isEdited ? row : { ...row, typed: null })),
        ),
      ),
    skipAnswers: () =>
      store.setState(
        change(
          ({ ai }) => ai === 'asking',
          () => ({}),
        ),
      ),

    retarget(to: string) {
      const { rows, naming } = store.getState();
      const next = namedBy(
        { ...naming, template: to },
        rows.map((row) => ({
          ...row,
          typed: retargetEdit(row, naming.template, to),
        })),
      );
      store.setState({ ...next, items: arrangeRows(next.rows) });
    },

    /** Asks about each waiting row in turn. A row that the user acted on meanwhile keeps what it has. */
    async fillInAnswers(assistant: NameAssistant, signal: AbortSignal) {
      const isAsking = (index: number) =>
        store.getState().rows[index]?.ai === 'asking';
      for (const [index, { reading }] of sources.entries()) {
        if (!isAsking(index)) continue;
        const { found, ai } = await assistant(reading.original, signal);
        if (signal.aborted) return;
        if (!isAsking(index)) continue;
        const next = change(at(index), () => ({
          reading: withAnswer(reading, found),
          ai,
        }));
        store.setState({ ...next, shortcuts: findShortcuts(next.rows) });
      }
    },
  };
}
