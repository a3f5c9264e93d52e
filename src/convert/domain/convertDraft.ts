import { formatName } from '@/categories/domain/formatName';
import type { KnownTemplates } from '@/categories/domain/knownTemplates';
import {
  decideName,
  type Decision,
} from '@/extraction/domain/reading/decision';
import type {
  JudgedName,
  NameReading,
} from '@/extraction/domain/reading/nameReading';
import type { PersonReading } from '@/extraction/domain/personReading';
import { readTypedName as readListedName } from '@/extraction/domain/readName';
import {
  readContactName,
  readTypedName,
} from '@/extraction/domain/reading/readName';
import { withAnswer } from '@/extraction/domain/reading/withAnswer';
import { cleanText, countCharacters } from '@/lib/domain/cleanText';
import type { PhoneNumber } from '@/lib/domain/phoneNumber';
import type { Draft } from './draft';
import { readList, type PastedList } from './list/readList';

export const MAX_NAME_LENGTH = 1000;

export interface ConvertSettings {
  template: string;
  templates: KnownTemplates;
  region: string | null;
}

export interface ConvertedPerson extends JudgedName {
  reading: NameReading;
  decision: Decision | null;
  phone: PhoneNumber | null;
  handOver: () => PersonReading;
  result: string;
}

export interface Conversion extends Pick<PastedList, 'leftOut' | 'clutter'> {
  /** What the field shows. */
  text: string;
  /** The name is the picked contact's own, and not typed. */
  isPicked: boolean;
  people: readonly ConvertedPerson[];
  /** The person, unless there is a list or nobody. */
  single: ConvertedPerson | null;
  problem: PastedList['problem'] | 'nameTooLong' | 'noNames';
}

const NOBODY = {
  isPicked: false,
  people: [],
  single: null,
  leftOut: { lines: [], columns: [] },
  clutter: [],
  problem: null,
};

export function convertDraft(
  { typed, pick, decisions, keepsClutter }: Draft,
  { template, templates, region }: ConvertSettings,
): Conversion {
  function convert(
    reading: NameReading,
    phone: PhoneNumber | null,
  ): ConvertedPerson {
    const decision = decisions.get(reading.original) ?? null;
    const judged = decideName(reading, decision);
    return {
      ...judged,
      reading,
      decision,
      phone,
      handOver: () => ({
        reading: readListedName(reading.original, templates),
        decision: decision && judged.name,
        phone,
      }),
      result: formatName(template, judged.name),
    };
  }

  if (pick) {
    const single = convert(
      withAnswer(readContactName(pick.contact, templates), pick.found),
      null,
    );
    // Typing that ends where it began is no edit, and clears no doubt.
    if (typed === null || cleanText(typed) === single.name)
      return {
        ...NOBODY,
        text: typed ?? single.name,
        isPicked: true,
        single,
        people: single.name ? [single] : [],
      };
  }

  const text = typed ?? '';
  const list = readList(text, { region, templates: templates.current });
  if (list.people.length === 0 && !list.problem && cleanText(text))
    return { ...NOBODY, text, leftOut: list.leftOut, problem: 'noNames' };

  const listed =
    keepsClutter && list.people.length === 1
      ? [{ text: cleanText(text), phone: null }]
      : list.people;
  if (listed.some((person) => countCharacters(person.text) > MAX_NAME_LENGTH))
    return { ...NOBODY, text, problem: 'nameTooLong' };

  const people = listed.map((person) =>
    convert(readTypedName(person.text, templates), person.phone),
  );
  return {
    ...list,
    text,
    isPicked: false,
    people,
    single: people.length > 1 ? null : (people[0] ?? null),
  };
}
