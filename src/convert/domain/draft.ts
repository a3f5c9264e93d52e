import type { ContactSummary } from '@/contacts/domain/book/addressBook';
import type { AssistantAnswer } from '@/extraction/domain/createNameAssistant';
import {
  withAnswer,
  withoutWaiting,
  type NameReading,
} from '@/extraction/domain/readContactName';

export interface PickedContact {
  contact: ContactSummary;
  reading: NameReading;
}

/** What the name field holds. Everything else on the screen is derived from it. */
export interface Draft {
  text: string;
  /** The user undid an extraction. */
  keepsLabel: boolean;
  pick: PickedContact | null;
}

export const EMPTY_DRAFT: Draft = { text: '', keepsLabel: false, pick: null };

/** Whether the field holds something other than what the app put there for the pick. */
export function isEditedByHand({ text, keepsLabel, pick }: Draft): boolean {
  return (
    pick !== null &&
    text !== (keepsLabel ? pick.contact.displayName : pick.reading.name)
  );
}

export function withPick(pick: PickedContact): Draft {
  return { text: pick.reading.name, keepsLabel: false, pick };
}

/** Once the user has acted on a name, a late answer must not change it. */
export function withoutLateAnswer(draft: Draft): Draft {
  const { pick } = draft;
  return pick?.reading.awaitsAi
    ? { ...draft, pick: { ...pick, reading: withoutWaiting(pick.reading) } }
    : draft;
}

export function withText(draft: Draft, text: string): Draft {
  if (text.trim() === '') return { ...EMPTY_DRAFT, text };
  // Typing on keeps the choice and a new name does not. Composition rewrites the last character.
  const keepsLabel =
    draft.keepsLabel && text.startsWith(draft.text.slice(0, -1));
  return { ...withoutLateAnswer(draft), text, keepsLabel };
}

export function withLabelKept(draft: Draft, keepsLabel: boolean): Draft {
  const { pick } = draft;
  if (!pick || isEditedByHand(draft)) return { ...draft, keepsLabel };
  return {
    pick,
    keepsLabel,
    text: keepsLabel ? pick.contact.displayName : pick.reading.name,
  };
}

export function withAnswerFor(
  draft: Draft,
  asked: PickedContact,
  answer: AssistantAnswer,
): Draft {
  return draft.pick === asked
    ? withPick({ ...asked, reading: withAnswer(asked.reading, answer) })
    : draft;
}
