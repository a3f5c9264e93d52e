import type { KnownTemplates } from '@/categories/domain/template';
import type { ContactWithPhones } from '@/contacts/domain/book/addressBook';
import { hasOnlyNumber } from '@/extraction/domain/contactRisks';
import {
  givenNamesIn,
  koreanGivenName,
  withoutCourtesyTitle,
} from '@/extraction/domain/nameForms';
import {
  withColumns,
  type PastedPeople,
  type PersonReading,
} from '@/extraction/domain/personReading';
import {
  readContactName,
  type NameReading,
} from '@/extraction/domain/readName';
import { foldText } from '@/lib/domain/foldText';
import { groupInto } from '@/lib/domain/groupInto';
import { createNumberIndex } from '@/lib/domain/phoneNumber';
import { hasLetter } from '@/lib/domain/cleanText';
import type { Candidate, Candidates } from './batchRow';

const HANGUL_NAME = /^[가-힣 ]+$/;

const byLength = (a: string, b: string) => a.length - b.length;
const withoutJoiners = (text: string) => foldText(text).replace(/['’.-]/g, '');

function wordsOf(name: string): string[] {
  // The family name is the shorter word, also where a phone shows 민지 김.
  if (HANGUL_NAME.test(name)) return [name.split(' ').sort(byLength).join('')];
  return withoutJoiners(withoutCourtesyTitle(name)).split(/[ ,]+/);
}

/** Equal for one name, whatever its case, accents, hyphens, word order and courtesy title. */
const keyOf = (name: string) => wordsOf(name).sort().join('');

/** How friends may have saved this person: 민지 for 김민지, and Nora for Nora Pike. Pike may be her father. */
const shortKeysOf = (name: string) =>
  HANGUL_NAME.test(name)
    ? [koreanGivenName(keyOf(name))]
    : givenNamesIn(wordsOf(name));

const namesIn = ({ whole, offers }: NameReading) => [
  whole,
  ...offers.map(({ name }) => name),
];

/** Each name that a listed person may be saved under, the fullest first. */
function listedNamesOf(person: PersonReading): string[] {
  const names = namesIn(person.reading);
  return [...names.map((name) => withColumns(person, name)), ...names];
}

function holdsAsWords(text: string, name: string): boolean {
  const at = text.indexOf(name);
  const neighbors = text.charAt(at - 1) + text.charAt(at + name.length);
  return at >= 0 && !hasLetter(neighbors);
}

function compare(
  person: PersonReading,
  contact: ContactWithPhones,
  templates: KnownTemplates,
): Candidate {
  const stored = readContactName(contact, templates);
  const listed = listedNamesOf(person);
  const keys = [
    ...listed.map(keyOf),
    ...namesIn(person.reading).flatMap(shortKeysOf),
  ];
  const as = (likeness: Candidate['likeness'], name: string): Candidate => ({
    contact,
    likeness,
    method: stored.method,
    // A courtesy title that the list lacks is a piece, so that it is seen coming off.
    name: listed.includes(name) ? name : withoutCourtesyTitle(name),
    isAsListed: namesIn(person.reading).some(
      (bare) => withColumns(person, bare) === name,
    ),
  });

  const alike = namesIn(stored).find((name) => keys.includes(keyOf(name)));
  if (alike === stored.whole || hasOnlyNumber(contact))
    return as('same', stored.whole);
  if (alike && alike === stored.suggestion) return as('likely', alike);
  const held = listed.find((name) => holdsAsWords(stored.whole, name)) ?? alike;
  return held ? as('possible', held) : as('none', stored.whole);
}

/** Reading a stored name is costly, so this first finds those that hold part of a listed one. */
function mayBeListed(
  contacts: readonly ContactWithPhones[],
  people: readonly PersonReading[],
) {
  const parts = people
    .flatMap(({ reading }) => namesIn(reading))
    .flatMap((name) => {
      const key = keyOf(name);
      const given = koreanGivenName(key);
      if (HANGUL_NAME.test(name))
        return [key, given + key.slice(0, -given.length)];
      const letterRuns =
        wordsOf(name)
          .join(' ')
          .match(/\p{L}+/gu) ?? [];
      return letterRuns.sort(byLength).slice(-1);
    });
  const anyPart = new RegExp([...new Set(parts)].join('|'));
  return contacts.filter(({ displayName }) =>
    anyPart.test(withoutJoiners(displayName).replace(/ /g, '')),
  );
}

/** Indexes the address book once, to look up listed people by number and by name. */
export function createCandidateFinder(
  { contacts, people }: Pick<PastedPeople, 'contacts' | 'people'>,
  templates: KnownTemplates,
  region: string | null,
): (person: PersonReading) => Candidates {
  const withNumber = createNumberIndex(contacts, region);
  const similar = mayBeListed(contacts, people);
  const byName = groupInto(
    similar.flatMap((contact) =>
      namesIn(readContactName(contact, templates)).map((name) => ({
        key: keyOf(name),
        contact,
      })),
    ),
    ({ key }) => key,
  );

  return (person) => {
    const owners = person.phone ? withNumber(person.phone) : [];
    const { whole, concern } = person.reading;
    const namesakes = [
      ...listedNamesOf(person)
        .flatMap((name) => byName.get(keyOf(name)) ?? [])
        .map(({ contact }) => contact),
      // A text that is more than a name is rare enough to be known wherever it stands.
      ...(concern ? similar : []).filter((one) =>
        one.displayName.includes(whole),
      ),
    ].filter((contact) => !owners.includes(contact));
    const toCandidate = (contact: ContactWithPhones) =>
      compare(person, contact, templates);
    return {
      owners: owners.map(toCandidate),
      namesakes: [...new Set(namesakes)].map(toCandidate),
    };
  };
}
