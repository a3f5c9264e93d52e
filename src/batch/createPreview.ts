import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { KnownTemplates } from '@/categories/domain/knownTemplates';
import { PLACEHOLDER } from '@/categories/domain/template';
import { countNames } from '@/contacts/domain/book/countNames';
import { isWorthAsking } from '@/extraction/domain/aiRules';
import {
  stopAsking,
  type NameAssistant,
} from '@/extraction/domain/createNameAssistant';
import { readContactName, withAnswer } from '@/extraction/domain/readName';
import { cleanText } from '@/lib/domain/cleanText';
import { readPhoneNumber } from '@/lib/domain/phoneNumber';
import { arrangeRows, type PreviewItem } from './domain/arrangeRows';
import type {
  BatchPeople,
  BatchRow,
  RowInput,
  RowPiece,
  RowStatus,
  WayIn,
} from './domain/batchRow';
import { createCandidateFinder } from './domain/findCandidates';
import { isUndecided, markIncluded } from './domain/inclusion';
import { matchRows } from './domain/matchRows';
import {
  nameRow,
  retargetEdit,
  withTyped,
  type Naming,
} from './domain/nameRow';
import { canBeKept, pillKeyOf } from './domain/pills';
import { isOpenTo, take, takeBack, type Shortcut } from './domain/shortcuts';

interface Setting {
  template: string;
  templates: KnownTemplates;
  region: string | null;
  assistant: NameAssistant | null;
}

/** The fields to change in a row, if any. */
type RowChange = (row: BatchRow, index: number) => Partial<RowInput> | false;

interface PreviewState {
  naming: Naming;
  rows: readonly BatchRow[];
  /** The screen follows these, so most keys render only their field. */
  statuses: readonly RowStatus[];
  items: readonly PreviewItem[];
  /** For each strip of pills, whether its contacts are already in the format. One that empties stays. */
  strips: readonly boolean[];
  isTouched: boolean;
}

const TEXT_FIELDS = { typed: '', newName: '', comingOff: null };

const looksSame = (a: RowStatus, b: RowStatus) =>
  shallow(a.comingOff, b.comingOff) &&
  shallow({ ...a, ...TEXT_FIELDS }, { ...b, ...TEXT_FIELDS });

const keeping = (row: BatchRow, pieces: RowPiece[], isKept?: boolean) => ({
  ownPieces: new Map([
    ...(row.ownPieces ?? []),
    ...pieces.map(({ text }) => [text, isKept] as const),
  ]),
});

export type Preview = ReturnType<typeof createPreview>;

/** The rows of a batch and everything that can change them. */
export function createPreview(
  batch: BatchPeople,
  { template, templates, region, assistant }: Setting,
) {
  const nameCounts = countNames(batch.contacts);
  const list = 'people' in batch ? batch : { contacts: [], people: [] };
  const findCandidates = createCandidateFinder(list, templates, region);

  const store = createStore<PreviewState>(() => ({
    naming: { template, templates, keptPills: new Map() },
    rows: [],
    statuses: [],
    items: [],
    strips: [],
    isTouched: false,
  }));

  function show(named: BatchRow[]) {
    const before = store.getState();
    const rows = markIncluded(named, nameCounts);
    const statuses = rows.map((row, index) => {
      const old = before.statuses[index];
      return old && (row === before.rows[index] || looksSame(old, row))
        ? old
        : row;
    });
    if (statuses.every((status, index) => status === before.statuses[index]))
      return store.setState({ rows });
    const strips = [false, true].filter(
      (isInFormat) =>
        before.strips.includes(isInFormat) ||
        rows.some(
          (row) => row.isInFormat === isInFormat && row.pieces.some(canBeKept),
        ),
    );
    store.setState({ rows, statuses, strips });
  }

  /** Only a new target arranges the rows again, so none jumps while the user works. */
  function arrange(inputs: readonly RowInput[], to: string) {
    const naming = { ...store.getState().naming, template: to };
    store.setState({ naming, strips: [] });
    show(matchRows(inputs, to).map((input) => nameRow(input, naming)));
    store.setState(({ rows }) => ({ items: arrangeRows(rows) }));
  }

  function change(fieldsOf: RowChange) {
    const { rows, naming } = store.getState();
    const changed = rows.map((row, index) => {
      const fields = fieldsOf(row, index);
      return fields ? { ...row, ...fields } : row;
    });
    show(
      matchRows(changed, naming.template).map((input, index) => {
        const row = rows[index];
        return row && input === row ? row : nameRow(input, naming);
      }),
    );
  }

  /** Once the user has acted on a row, a model's late answer must not change it. */
  function act(fieldsOf: RowChange) {
    store.setState({ isTouched: true });
    change((row, index) => {
      const fields = fieldsOf(row, index);
      return fields && { ai: stopAsking(row.ai), ...fields };
    });
  }
  const actOn = (at: number, fieldsOf: RowChange) =>
    act((row, index) => index === at && fieldsOf(row, index));

  arrange(
    'selected' in batch
      ? batch.selected.map((selected) => {
          const reading = readContactName(selected, templates);
          const ai = assistant && isWorthAsking(reading) ? 'asking' : 'idle';
          const { id } = selected;
          return { id, selected, reading, ai, decision: null, phone: null };
        })
      : batch.people.map((person, index) => ({
          ...person,
          id: `listed ${index}`,
          candidates: findCandidates(person),
          ai: 'idle',
        })),
    template,
  );

  return {
    store,
    includedRows: () => store.getState().rows.filter((row) => row.isIncluded),
    hasNamesake: ({ contact }: Pick<BatchRow, 'contact'>) =>
      !!contact && nameCounts.get(contact.displayName) !== 1,

    edit(at: number, typed: string) {
      const { rows, isTouched } = store.getState();
      if (!isTouched) store.setState({ isTouched: true });
      show(
        rows.map((row, index) => {
          if (index !== at) return row;
          // Typing that ends where it began decides nothing.
          const isEdited = cleanText(typed) !== row.proposed;
          return withTyped({ ...row, isEdited, ai: stopAsking(row.ai) }, typed);
        }),
      );
    },

    /** Switching a row on accepts it as it is shown, by its first way in. */
    include: (index: number, isOn: boolean) =>
      actOn(index, (row) => ({
        switched: isOn,
        approvedClash: isOn && row.clashes ? row.newName : undefined,
        ...(isOn && isUndecided(row) && { decision: row.name }),
        ...(row.match?.way === null && {
          chosenWay: row.match.offered[0],
          switched: undefined,
        }),
      })),

    decide: (index: number, decision: string | null) =>
      actOn(index, ({ switched }) => ({
        decision,
        isEdited: false,
        switched: switched || undefined,
        takenBy: [],
      })),

    chooseWay: (index: number, way: WayIn | null) =>
      actOn(index, ({ contact }) => ({
        chosenWay: way,
        switched: undefined,
        takenBy: [],
        // The row showed who has this name, so adding it anyway needs no second approval.
        approvedClash: way === 'new' ? contact?.displayName : undefined,
      })),

    typeNumber(index: number, text: string) {
      const read = readPhoneNumber(text, region);
      const phone = read?.isComplete ? read : null;
      actOn(
        index,
        (row) =>
          (!row.hasTypedNumber || phone?.text !== row.phone?.text) && {
            phone,
            hasTypedNumber: true,
            candidates: findCandidates({ ...row, phone }),
            chosenWay: null,
            switched: undefined,
          },
      );
    },

    keepInRow: (index: number, piece: RowPiece, isKept: boolean) =>
      actOn(index, (row) => keeping(row, [piece], isKept)),

    keepInAll(pillKey: string, isKept: boolean) {
      const { naming } = store.getState();
      const keptPills = new Map(naming.keptPills).set(pillKey, isKept);
      store.setState({ naming: { ...naming, keptPills }, isTouched: true });
      change((row) => {
        const own = row.pieces.filter((one) => pillKeyOf(row, one) === pillKey);
        // Only a row that chose its whole text needs telling. Any other follows the pill.
        const isWhole = row.decision?.includes(row.reading.whole);
        return (
          own.length > 0 && keeping(row, own, isWhole ? isKept : undefined)
        );
      });
    },

    take: (shortcut: Shortcut) =>
      act((row) => isOpenTo(shortcut, row) && take(shortcut, row)),

    takeBack: (shortcut: Shortcut) =>
      act(
        (row) => !!row.takenBy?.includes(shortcut) && takeBack(shortcut, row),
      ),

    retarget(to: string) {
      const { rows, naming } = store.getState();
      arrange(
        rows.map((row) => retargetEdit(row, naming.template, to)),
        to,
      );
    },

    skipAnswers: () => change(({ ai }) => ai === 'asking' && { ai: 'idle' }),

    /** Asks about each waiting row in turn. */
    async fillInAnswers(signal: AbortSignal) {
      const isAsking = (index: number) =>
        store.getState().rows[index]?.ai === 'asking';
      for (const [at, { reading }] of store.getState().rows.entries()) {
        if (!assistant || !isAsking(at)) continue;
        const { found, ai } = await assistant(reading.original, signal);
        if (signal.aborted) return;
        const answered = { reading: withAnswer(reading, found), ai };
        if (isAsking(at)) change((_, index) => index === at && answered);
      }
    },
  };
}

/** Code is slow on its first run, so Select has it run on a few contacts while the user is still choosing. */
export function warmUpPreview(contacts: BatchPeople['contacts']): void {
  const templates = { current: [], former: [] };
  createPreview(
    { contacts, selected: contacts.slice(0, 20) },
    { template: PLACEHOLDER, templates, region: null, assistant: null },
  );
}
