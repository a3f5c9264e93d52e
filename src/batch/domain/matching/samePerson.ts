import { TWO_SYLLABLE_SURNAMES } from '@/extraction/domain/words/korean/koreanNames';
import type { NameReading } from '@/extraction/domain/reading/nameReading';

const HANGUL_NAME = /^[가-힣 ]+$/;

function wordsOf(name: string): string[] {
  // The family name is the shorter word, also where a phone shows 민지 김.
  if (HANGUL_NAME.test(name))
    return [
      name
        .split(' ')
        .sort((a, b) => a.length - b.length)
        .join(''),
    ];
  return name
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’.-]/g, '')
    .split(/[ ,]+/);
}

const keyOf = (name: string) => wordsOf(name).sort().join('');

const namesIn = ({ name, whole, offer }: NameReading) => [
  name,
  whole,
  offer?.name ?? name,
];

/** What a reading's bare name may be, whatever its case, accents, hyphens and word order. */
export function bareNameKeys(reading: NameReading): Set<string> {
  return new Set([...new Set(namesIn(reading))].map(keyOf));
}

/** How friends may have saved this person: 민지 for 김민지, and Nora for Nora Pike. */
function shortFormsOf(name: string): string[] {
  if (!HANGUL_NAME.test(name)) return wordsOf(name);
  const syllables = keyOf(name);
  const hasLongSurname = TWO_SYLLABLE_SURNAMES.has(syllables.slice(0, 2));
  return [syllables.slice(hasLongSurname ? 2 : 1)];
}

/** For a contact that has the listed person's number. A fuller stored name would be lost, so it fails. */
export function isSamePerson(
  listed: NameReading,
  stored: NameReading,
): boolean {
  const storedKeys = bareNameKeys(stored);
  return [
    ...bareNameKeys(listed),
    ...namesIn(listed).flatMap(shortFormsOf),
  ].some((key) => storedKeys.has(key));
}
