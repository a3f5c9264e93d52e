import { disassemble } from 'es-hangul';
import type { ContactSummary } from '@/contacts/domain/book/addressBook';
import type { AssistantAnswer } from '@/extraction/domain/createNameAssistant';
import { hasOnlyNumber } from '@/extraction/domain/reading/contactRisks';
import type { Decision } from '@/extraction/domain/reading/decision';
import { cleanText } from '@/lib/domain/cleanText';

export interface PickedContact extends AssistantAnswer {
  contact: ContactSummary;
}

/** What the user typed, picked and chose. Everything on the screen is derived from it. */
export interface Draft {
  /** Null while the field shows the picked contact's name. */
  typed: string | null;
  pick: PickedContact | null;
  /** By the text that each is about, so none carries over to another name. */
  decisions: ReadonlyMap<string, Decision | null>;
  /** The bullet or number around one name stays in it. */
  keepsClutter: boolean;
  /** What the field held when a contact was picked. */
  setAside: string;
  /** The text is left over from the last contact, so it is no name for the next. */
  isSpent: boolean;
}

export const EMPTY_DRAFT: Draft = {
  typed: '',
  pick: null,
  decisions: new Map(),
  keepsClutter: false,
  setAside: '',
  isSpent: false,
};

export function withoutLateAnswer(draft: Draft): Draft {
  const { pick } = draft;
  return pick?.ai === 'asking'
    ? { ...draft, pick: { ...pick, ai: 'idle' } }
    : draft;
}

export function withDecision(
  draft: Draft,
  texts: readonly string[],
  decision: Decision | null,
): Draft {
  const decisions = new Map(draft.decisions);
  for (const text of texts) decisions.set(text, decision);
  return { ...draft, decisions };
}

/** `shown` is what the field held before the key. */
export function withText(draft: Draft, shown: string, typed: string): Draft {
  if (typed.trim() === '') return { ...EMPTY_DRAFT, typed };
  const next = { ...withoutLateAnswer(draft), typed, isSpent: false };
  if (draft.decisions.size === 0 && !draft.keepsClutter) return next;

  // Typing on keeps what was kept. By letters, as composition rewrites the last syllable.
  const stem = shown.slice(0, -1);
  const typesOn =
    typed.startsWith(stem) &&
    disassemble(typed.slice(stem.length, stem.length + 2)).startsWith(
      disassemble(shown.slice(-1)),
    );
  if (!typesOn) return { ...next, keepsClutter: false };
  return draft.decisions.get(cleanText(shown)) === 'original'
    ? withDecision(
        withDecision(next, [cleanText(shown)], null),
        [cleanText(typed)],
        'original',
      )
    : next;
}

export function withPick(draft: Draft, pick: PickedContact): Draft {
  const typed = draft.isSpent ? '' : (draft.typed?.trim() ?? draft.setAside);
  // A number is no name, so the typed one is what the contact is to be called.
  if (typed && hasOnlyNumber(pick.contact))
    return { ...draft, typed, pick, setAside: '' };
  return { ...EMPTY_DRAFT, typed: null, pick, setAside: typed };
}

/** The picked contact as it is now. A model's answer was about its old name. */
export function withContact(
  draft: Draft,
  was: ContactSummary,
  contact: ContactSummary,
): Draft {
  if (draft.pick?.contact !== was) return draft;
  const isSame =
    contact.id === was.id && contact.displayName === was.displayName;
  return isSame
    ? draft
    : { ...draft, pick: { contact, found: null, ai: 'idle' } };
}

export function withAnswerFor(
  draft: Draft,
  asked: ContactSummary,
  answer: AssistantAnswer,
): Draft {
  const { pick } = draft;
  return pick?.ai === 'asking' && pick.contact === asked
    ? { ...draft, pick: { ...pick, ...answer } }
    : draft;
}
