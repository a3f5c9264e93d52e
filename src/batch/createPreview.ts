import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { PLACEHOLDER, type KnownTemplates } from '@/categories/domain/template';
import { countNames } from '@/contacts/domain/book/countNames';
import { isWorthAsking } from '@/extraction/domain/aiRules';
import {
  stopAsking,
  type NameAssistant,
} from '@/extraction/domain/createNameAssistant';
import { slotOf } from '@/extraction/domain/pieces';
import { readContactName, withAnswer } from '@/extraction/domain/readName';
import { cleanText } from '@/lib/domain/cleanText';
import { readPhoneNumber } from '@/lib/domain/phoneNumber';
import type {
  BatchPeople,
  BatchRow,
  Naming,
  RowInput,
  RowPiece,
  RowStatus,
  WayIn,
} from './domain/batchRow';
import { createCandidateFinder } from './domain/findCandidates';
import { isUndecided, markIncluded } from './domain/inclusion';
import { matchRows, wayOfSwitch } from './domain/matchRows';
import { nameRow, withTyped } from './domain/nameRow';
import { canBeKept, pillKeyOf } from './domain/pills';
import { choiceOf, type Shortcut } from './domain/shortcuts';

interface Setting {
  template: string;
  templates: KnownTemplates;
  unlabeled?: readonly string[];
  region: string | null;
  assistant: NameAssistant | null;
}

/** The fields to change in a row, if any. */
type RowChange = (row: BatchRow, index: number) => Partial<RowInput> | false;

interface PreviewState {
  rows: readonly BatchRow[];
  /** The screen follows these, so most keys render only their field. */
  statuses: readonly RowStatus[];
  /** For each strip of pills, whether its contacts are already in the format. One that empties stays. */
  strips: readonly boolean[];
  isTouched: boolean;
}

const TEXT_FIELDS = { edit: null, typed: '', newName: '', comingOff: null };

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

/**
 * The rows of a batch and everything that can change them. An action only notes
 * the user's choice in a row. The rest is derived in three stages: `matchRows`
 * (which contact), `nameRow` (which name) and `markIncluded` (on or off).
 */
export function createPreview(
  batch: BatchPeople,
  { template, templates, unlabeled = [], region, assistant }: Setting,
) {
  const nameCounts = countNames(batch.contacts);
  const list = 'people' in batch ? batch : { contacts: [], people: [] };
  const findCandidates = createCandidateFinder(list, templates, region);

  const keptPills = new Map<string, boolean>();
  const naming: Naming = { template, templates, unlabeled, keptPills };
  /** The row that has the keyboard. Nothing renders it. */
  const focus: { index: number | null } = { index: null };
  const store = createStore<PreviewState>(() => ({
    rows: [],
    statuses: [],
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

  /** A row that is still among the `named` ones is not named again. */
  function derive(
    inputs: readonly RowInput[],
    named: readonly BatchRow[] = [],
  ) {
    show(
      matchRows(inputs, naming).map((input, index) => {
        const row = named[index];
        return row && input === row ? row : nameRow(input, naming);
      }),
    );
  }

  function change(fieldsOf: RowChange) {
    const { rows } = store.getState();
    const changed = rows.map((row, index) => {
      const fields = fieldsOf(row, index);
      return fields ? { ...row, ...fields } : row;
    });
    derive(changed, rows);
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

  derive(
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
  );

  return {
    store,
    naming,
    focus,
    noteFocus: (index: number | null) => void (focus.index = index),
    includedRows: () => store.getState().rows.filter((row) => row.isIncluded),
    /** The row's contact, if only its number can tell it from another. */
    namesakeIdOf({ contact, clashes, isEdited }: Partial<RowStatus>) {
      const hasNamesake = contact && nameCounts.get(contact.displayName) !== 1;
      return hasNamesake || (clashes && !isEdited) ? contact?.id : undefined;
    },
    /** What choosing this name would put inside the target's label, with the pieces that are being kept. */
    nameIfChosen(row: RowInput, decision: string) {
      const { proposed } = nameRow({ ...row, decision }, naming);
      return slotOf(proposed, naming.template) ?? proposed;
    },

    edit(at: number, text: string) {
      const { rows, isTouched } = store.getState();
      if (!isTouched) store.setState({ isTouched: true });
      show(
        rows.map((row, index) => {
          if (index !== at) return row;
          // Typing that ends where it began decides nothing.
          const isEdited = cleanText(text) !== row.proposed;
          const edit = isEdited ? { text, template: naming.template } : null;
          return withTyped({ ...row, edit, ai: stopAsking(row.ai) }, text);
        }),
      );
    },

    /** Switching a row on accepts it as it is shown. */
    include: (index: number, isOn: boolean) =>
      actOn(index, (row) => ({
        switched: isOn,
        approvedClash: isOn && row.clashes ? row.newName : undefined,
        ...(isOn && isUndecided(row) && { decision: row.name }),
        ...(row.blocker === 'noWayIn' && {
          chosenWay: wayOfSwitch(row),
          switched: undefined,
        }),
      })),

    decide: (index: number, decision: string | null) =>
      actOn(index, ({ switched }) => ({
        decision,
        edit: null,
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
      keptPills.set(pillKey, isKept);
      store.setState({ isTouched: true });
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
      act((row) => {
        const choice = choiceOf(shortcut, row);
        const takenBy = [...(row.takenBy ?? []), shortcut];
        return choice && { ...choice, takenBy };
      }),

    takeBack: (shortcut: Shortcut) =>
      act(
        ({ takenBy }) =>
          !!takenBy?.includes(shortcut) && {
            [shortcut === 'nameMatches' ? 'chosenWay' : 'decision']: null,
            takenBy: takenBy.filter((other) => other !== shortcut),
          },
      ),

    retarget(to: string, unlabeledNow: readonly string[] = []) {
      naming.template = to;
      naming.unlabeled = unlabeledNow;
      store.setState({ strips: [], statuses: [] });
      derive(store.getState().rows);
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
export function warmUpPreview(
  contacts: BatchPeople['contacts'],
  templates: KnownTemplates,
): void {
  createPreview(
    { contacts, selected: contacts.slice(0, 20) },
    { template: PLACEHOLDER, templates, region: null, assistant: null },
  );
}
