import type { PhoneNumber } from '@/lib/domain/phoneNumber';

export type ColumnRole = 'name' | 'number' | 'before' | 'after' | 'leftOut';

export interface ListSettings {
  region: string | null;
  templates: readonly string[];
  /** The roles that the user chose, by column id. */
  roles?: ReadonlyMap<string, ColumnRole>;
  /** The left-out lines that the user wants as people. */
  broughtIn?: ReadonlySet<string>;
}

export interface ListedPerson {
  /** Unique in the list. It is made of the name, so it outlasts other edits. */
  key: string;
  /** The name, with any label still on. */
  text: string;
  /** What the user's columns put beside the name. */
  before: string;
  after: string;
  phone: PhoneNumber | null;
  line: string;
  /** Where a guess stands beside the list. Null for someone who fits it. */
  guess: 'above' | 'below' | 'within' | 'noShape' | null;
}

export interface ListColumn {
  id: string;
  heading: string | null;
  sample: string;
  /** For student numbers, the two digits that the sample gives beside a name. */
  year: string | null;
  role: ColumnRole;
}

export interface PastedList {
  /** People and guesses, in the order of the text. */
  people: ListedPerson[];
  hasShape: boolean;
  leftOut: string[];
  columns: ListColumn[];
  /** What the text is, if it names nobody. One line is given as a person even so. */
  nobody: 'empty' | 'link' | 'number' | 'sentence' | null;
  problem: 'tooManyPeople' | 'listTooLong' | null;
}
