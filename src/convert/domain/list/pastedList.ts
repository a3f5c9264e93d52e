import type { PhoneNumber } from '@/lib/domain/phoneNumber';

export interface ListSettings {
  region: string | null;
  templates: readonly string[];
}

export interface ListedPerson {
  text: string;
  phone: PhoneNumber | null;
}

export interface PastedList {
  people: ListedPerson[];
  leftOut: {
    lines: string[];
    columns: { heading: string | null; cells: string[] }[];
  };
  /** With exactly one person, all that was taken off their line, other cells included. */
  clutter: string[];
  problem: 'tooManyPeople' | 'listTooLong' | null;
}
