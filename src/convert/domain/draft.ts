import type { ContactSummary } from '@/contacts/domain/book/addressBook';
import { hasOnlyNumber } from '@/extraction/domain/contactRisks';
import type { AssistantAnswer } from '@/extraction/domain/createNameAssistant';
import type { ListChoices } from './listChoices';

export interface PickedContact extends AssistantAnswer {
  contact: ContactSummary;
  /** What was typed over the contact's name. */
  edited: string | null;
}

/** What the user typed, picked and chose. Everything on the screen is derived from it. */
export interface Draft {
  /** It waits behind a picked contact, and comes back when that is let go. */
  typed: string;
  /** The name in it, until that is copied or saved. A picked contact can be given it. */
  unusedName: string;
  /** Null unless `typed` is a list. */
  choices: ListChoices | null;
  pick: PickedContact | null;
  /** The name that the user chose for the one person in the field. */
  decision: string | null;
}

export const EMPTY_DRAFT: Draft = {
  typed: '',
  unusedName: '',
  choices: null,
  pick: null,
  decision: null,
};

export function withPick(draft: Draft, contact: ContactSummary): Draft {
  // A number is no name, so the typed one is what the contact is to be called.
  const edited = (hasOnlyNumber(contact) && draft.unusedName) || null;
  return {
    ...draft,
    pick: { contact, edited, found: null, ai: 'idle' },
    decision: null,
  };
}

export function withPickChanged(
  draft: Draft,
  change: Partial<PickedContact>,
): Draft {
  return draft.pick ? { ...draft, pick: { ...draft.pick, ...change } } : draft;
}

/** Once the user has acted on a name, a model's answer must not change it. */
export function withoutLateAnswer(draft: Draft): Draft {
  return draft.pick?.ai === 'asking'
    ? withPickChanged(draft, { ai: 'idle' })
    : draft;
}

export function withoutPick(draft: Draft): Draft {
  return { ...draft, pick: null, decision: null };
}

/** The saved name stays in the field, unless a list or another name is waiting for it. */
export function withPickSaved(draft: Draft, name: string): Draft {
  const isWaiting = draft.choices || ![name, ''].includes(draft.unusedName);
  return isWaiting
    ? { ...withoutPick(draft), unusedName: '' }
    : { ...EMPTY_DRAFT, typed: name };
}
