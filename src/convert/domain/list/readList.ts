import { cleanText } from '@/lib/domain/cleanText';
import { readPhoneNumber, type PhoneNumber } from '@/lib/domain/phoneNumber';

export const MAX_LIST_PEOPLE = 200;
export const MAX_LIST_LENGTH = 100_000;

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
  /** What was taken off the line, when there is exactly one person. */
  clutter: string[];
  problem: 'tooManyPeople' | 'listTooLong' | null;
}

export interface ListSettings {
  region: string | null;
  templates: readonly string[];
}

const NOBODY: PastedList = {
  people: [],
  leftOut: { lines: [], columns: [] },
  clutter: [],
  problem: null,
};
const MARKER = /^(?:\d{1,3}[.)]|[-•]) (?=\S)/;
const NUMBER = /\(?\+?\d[\d ().-]{5,20}\d\)?/;

function readLine(line: string, { region }: ListSettings) {
  const marker = MARKER.exec(line)?.[0] ?? '';
  const rest = line.slice(marker.length);
  const number = NUMBER.exec(rest)?.[0] ?? '';
  const name = cleanText(rest.replace(number, ''));
  const phone =
    name && number
      ? readPhoneNumber(number.replace(/^\((.*)\)$/, '$1'), region)
      : null;
  return {
    person: { text: phone ? name : rest, phone },
    clutter: [marker.trim(), phone ? number : ''].filter(Boolean),
  };
}

/** Reads whatever was typed or pasted as people, each with a name and perhaps a number. */
export function readList(rawText: string, settings: ListSettings): PastedList {
  if (rawText.length > MAX_LIST_LENGTH)
    return { ...NOBODY, problem: 'listTooLong' };
  const lines = rawText
    .split(/[\r\n]/)
    .map(cleanText)
    .filter(Boolean);
  if (lines.length > MAX_LIST_PEOPLE)
    return { ...NOBODY, problem: 'tooManyPeople' };
  const readings = lines.map((line) => readLine(line, settings));
  return {
    ...NOBODY,
    people: readings.map(({ person }) => person),
    clutter:
      lines.length === 1 ? readings.flatMap(({ clutter }) => clutter) : [],
  };
}
