import type { ContactSummary } from '@/contacts/domain/book/addressBook';
import type { AiProgress } from '@/extraction/domain/createNameAssistant';
import type { RenameRisk } from '@/extraction/domain/reading/contactRisks';
import type { PersonReading } from '@/extraction/domain/reading/personReading';
import type {
  JudgedName,
  NameReading,
} from '@/extraction/domain/reading/nameReading';

export type MatchRisk =
  | 'someoneElse'
  | 'sharedNumber'
  | 'repeatedNumber'
  | 'incompleteNumber'
  | 'nameOnly';
export type Risk = RenameRisk | MatchRisk;

/** Why a listed person with no number has no contact to rename. */
export type Unmatched = 'noMatch' | 'severalMatches' | 'matchTaken';

/** Whom a row is about: the contact to rename or, with none, the number to add. */
export interface RowSource extends PersonReading {
  id: string;
  contact: ContactSummary | null;
  /** The contact's present name or, with no contact, the pasted one. */
  present: NameReading;
  /** The risks that no choice of name removes. */
  standingRisks: readonly Risk[];
  unmatched: Unmatched | null;
  ai: AiProgress;
}

/** What the user had before them when they switched a row on. */
export interface Approval {
  risks: readonly Risk[];
  newName: string;
}

export interface RowInput extends RowSource {
  /** Exactly what was typed, or null until the row is edited by hand. */
  typed: string | null;
  keepsOtherLabel: boolean;
  /** The user's own switch, or null while the app decides. */
  switched: Approval | 'off' | null;
  clashes: boolean;
}

export interface BatchRow extends RowInput, JudgedName {
  newName: string;
  isEdited: boolean;
  /** Why the row cannot be applied at all. */
  blocker: Unmatched | 'empty' | 'tooLong' | 'unchanged' | null;
}

export interface RowStatus extends Omit<BatchRow, 'typed' | 'newName'> {
  included: boolean;
}
