import type { KnownTemplates } from '@/categories/domain/template';
import type {
  ContactSummary,
  ContactWithPhones,
} from '@/contacts/domain/book/addressBook';
import type { RenameRisk } from '@/extraction/domain/contactRisks';
import type { AiProgress } from '@/extraction/domain/createNameAssistant';
import type {
  PastedPeople,
  PersonReading,
} from '@/extraction/domain/personReading';
import type { Piece } from '@/extraction/domain/splitPieces';
import type { FoundName, JudgedName } from '@/extraction/domain/readName';

export interface SelectedContacts {
  contacts: readonly ContactSummary[];
  selected: readonly ContactSummary[];
}

/** Who is in a batch, with the address book that they were found in. */
export type BatchPeople = SelectedContacts | PastedPeople;

/** What holds for the whole batch. */
export interface Naming {
  template: string;
  templates: KnownTemplates;
  /** Under "No label", the names that it wrote before. They count as in the format. */
  unlabeled: readonly string[];
  /** Whether each pill that was tapped is kept. */
  keptPills: ReadonlyMap<string, boolean>;
}

/** A contact that a listed person may be. `name` is the part of its name that the listed one would replace. */
export interface Candidate extends FoundName {
  contact: ContactWithPhones;
  /**
   * `same` is the listed name and saved labels. `likely` has other pieces too.
   * `possible` holds the name but may be someone else: 정예린(모).
   */
  likeness: 'same' | 'likely' | 'possible' | 'none';
  /** Whether `name` is already written as the list has it. */
  isAsListed: boolean;
}

/** The contacts that have a listed person's number, and the others that have their name. */
export interface Candidates {
  owners: readonly Candidate[];
  namesakes: readonly Candidate[];
}

/** How a listed person gets in: by renaming a contact, or as a new one. */
export type WayIn = Candidate | 'new';

export interface Match {
  /** Null until the user has chosen. */
  way: WayIn | null;
  offered: readonly WayIn[];
  /** Its contact is already in the format, and keeps its name unless the user says otherwise. */
  isSettled: boolean;
  /** That contact has only their name, or only their number. */
  mayBeSomeoneElse?: boolean;
  /** Someone else in the list who has this number. */
  listedWith: string | null;
}

/** Whom a row is about, and all that the user has chosen for it. */
export interface RowInput extends PersonReading {
  id: string;
  /** The contact from Select. A listed person has the next two instead. */
  selected?: ContactSummary;
  candidates?: Candidates;
  match?: Match;
  ai: AiProgress;
  chosenWay?: WayIn | null;
  hasTypedNumber?: boolean;
  /** Whether a piece stays in this row, by its text. */
  ownPieces?: ReadonlyMap<string, boolean | undefined>;
  /** What was typed over the app's name, and the template that it was typed under. */
  edit?: { text: string; template: string } | null;
  /** The user's own switch. Without it, the app decides. */
  switched?: boolean;
  /** The name that the row was switched on with, though another person has it. */
  approvedClash?: string;
  /** The shortcuts that chose for this row, and can take that back. */
  takenBy?: readonly string[];
}

export interface RowPiece extends Piece {
  /** Whether it stands in the pasted text, and not in the contact's name. */
  isListed?: boolean;
  isKept: boolean;
  /** What its pill says of it. */
  countsAsKept: boolean;
}

export interface BatchRow extends RowInput, JudgedName {
  /** The contact to rename. With none, the row adds `phone`. */
  contact: ContactSummary | null;
  isInFormat: boolean;
  /** Its contact's name stands as an earlier choice, so no other is offered. */
  keepsName: boolean;
  pieces: readonly RowPiece[];
  comingOff: readonly RowPiece[];
  /** The new name before any hand edit. */
  proposed: string;
  /** Exactly what its field holds. */
  typed: string;
  isEdited: boolean;
  newName: string;
  /** Why the row cannot be applied at all. */
  blocker: 'noWayIn' | 'empty' | 'tooLong' | 'unchanged' | null;
  /** The risks that no choice of name removes. */
  risks: readonly RenameRisk[];
  clashes?: boolean;
  isIncluded?: boolean;
}

/** All of a row that most keys leave as it is. */
export type RowStatus = Omit<BatchRow, 'edit' | 'typed' | 'newName'>;
