import type { PhoneNumber } from '@/lib/domain/phoneNumber';
import type { Line } from './splitLines';

/** Something beside a name that is not used, under its heading or else its position. */
export interface Extra {
  column: string | number;
  text: string;
}

/** What a line, or a part of it, says of one person. */
export interface Entry {
  lines: Line[];
  /** Empty when it names nobody. */
  text: string;
  phone: PhoneNumber | null;
  writtenPhone: string;
  /** Its bullet, list number or quotes. */
  marks: string[];
  extras: Extra[];
  /** Under a heading such as "Name", in a column of names, by itself, or in a title or remark. */
  place: 'heading' | 'column' | 'line' | 'aside';
}

export const entryOf = (line: Line, found: Partial<Entry> = {}): Entry => ({
  lines: [line],
  text: '',
  phone: null,
  writtenPhone: '',
  marks: [],
  extras: [],
  place: 'line',
  ...found,
});

/** All that an entry holds, for when it gives nobody. */
export function asExtras({ text, writtenPhone, extras }: Entry): Extra[] {
  const own = `${text} ${writtenPhone}`.trim();
  return own ? [{ column: 0, text: own }, ...extras] : extras;
}

export const asAside = (entry: Entry): Entry => ({
  ...entry,
  text: '',
  phone: null,
  writtenPhone: '',
  extras: asExtras(entry),
  place: 'aside',
});
