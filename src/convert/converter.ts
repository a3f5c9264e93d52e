import { createContext, useContext } from 'react';
import { createStore, useStore } from 'zustand';
import type { Category } from '@/categories';
import { formatName, isResultTooLong } from '@/categories/domain/formatName';
import { copyText } from '@/clipboard';
import { DOUBLE_TAP_MS } from '@/components/TapShield';
import { showFailure, type Toast } from '@/components/toast/toastStore';
import { addCopies } from '@/history';
import { t } from '@/strings';
import { isOneKey } from './domain/compareTexts';
import {
  chosenNames,
  convertDraft,
  type Conversion,
} from './domain/convertDraft';
import { EMPTY_DRAFT, withoutLateAnswer, type Draft } from './domain/draft';
import { editText, peekName, reviseList } from './domain/editText';
import {
  NO_CHOICES,
  type ListChoices,
  type RowChoice,
} from './domain/listChoices';
import type { ReadingSettings } from './domain/people';
import { describeLimit } from './listWords';

// A key changes only the result. Notes and a list's rows cost more, and wait for a pause.
const TYPING_PAUSE_MS = 250;

export interface ConvertState extends Conversion {
  category: Category;
}

export const isTooLong = ({ category, single }: ConvertState) =>
  !!single && isResultTooLong(formatName(category.template, single.name));

/** Convert's state lives outside React, so a key renders only the parts that it changes. */
export function createConverter(category: Category, settings: ReadingSettings) {
  const store = createStore<ConvertState>(() => ({
    ...convertDraft(EMPTY_DRAFT, settings),
    category,
    settings,
  }));
  // The field's text and the name in it, which keys take ahead of the store.
  const live = createStore(() => ({ text: '', name: '' }));
  let isAhead = false;
  let pause: ReturnType<typeof setTimeout> | undefined;
  let lastCopy = { text: '', at: 0 };

  store.subscribe(({ text, single }) => {
    if (!isAhead) live.setState({ text, name: single?.name ?? '' });
  });

  /** The state with every key read. Actions start here, never from what is drawn. */
  function current(): ConvertState {
    const state = store.getState();
    if (!isAhead) return state;
    isAhead = false;
    store.setState(editText(state, live.getState().text, true));
    return store.getState();
  }

  function type(text: string): void {
    const state = store.getState();
    const name = isOneKey(live.getState().text, text)
      ? peekName(state, text)
      : null;
    if (name === null) return store.setState(editText(current(), text));
    isAhead = true;
    live.setState({ text, name });
    clearTimeout(pause);
    pause = setTimeout(current, TYPING_PAUSE_MS);
  }

  function change(edit: (draft: Draft) => Draft): void {
    const { draft, settings } = current();
    const edited = edit(draft);
    if (edited !== draft) store.setState(convertDraft(edited, settings));
  }

  /** For choices that change how the list is read. */
  function reread(edit: (choices: ListChoices) => Partial<ListChoices>): void {
    const state = current();
    const choices = state.draft.choices ?? NO_CHOICES;
    const edited = { ...choices, ...edit(choices) };
    const revised = reviseList(state, state.text, edited);
    const limit = describeLimit(revised.list);
    if (limit) showFailure(limit);
    else store.setState(revised);
  }

  function chooseRows(...chosen: [key: string, choice: RowChoice][]): void {
    const { draft } = store.getState();
    if (!draft.choices) return;
    const rows = new Map(draft.choices.rows);
    for (const [key, choice] of chosen)
      rows.set(key, { ...rows.get(key), ...choice });
    store.setState({
      draft: { ...draft, choices: { ...draft.choices, rows } },
    });
  }

  /** Copies these names in the format, one a line. Resolves true if it did. */
  async function copyNames(names: string[], toast?: Partial<Toast>) {
    const { category } = store.getState();
    const entries = names.map((inputName) => ({
      inputName,
      result: formatName(category.template, inputName),
    }));
    const text = entries.map(({ result }) => result).join('\n');
    const at = Date.now();
    if (!text || !(await copyText(text, toast))) return false;

    if (text !== lastCopy.text || at - lastCopy.at >= DOUBLE_TAP_MS)
      addCopies(category, entries);
    lastCopy = { text, at };
    return true;
  }

  async function copy(toast?: Partial<Toast>): Promise<void> {
    change(withoutLateAnswer);
    const state = current();
    const names = chosenNames(state);
    const message =
      names.length > 1
        ? t.clipboard.copiedMany(names.length)
        : t.clipboard.copied;
    if (!(await copyNames(names, { message, ...toast }))) return;
    const { draft } = store.getState();
    const wasTyped = !draft.pick || names.includes(draft.unusedName);
    if (draft === state.draft && wasTyped)
      store.setState({ draft: { ...draft, unusedName: '' } });
  }

  return {
    store,
    live,
    current,
    type,
    change,
    reread,
    chooseRows,
    copyNames,
    copy,
  };
}

export type Converter = ReturnType<typeof createConverter>;

export const ConverterContext = createContext<Converter | null>(null);

export function useConverter(): Converter {
  const converter = useContext(ConverterContext);
  if (!converter) throw new Error('useConverter needs a ConverterProvider');
  return converter;
}

/** Renders the caller only when the selected value changes. */
export function useConversion<Value>(select: (state: ConvertState) => Value) {
  return useStore(useConverter().store, select);
}
