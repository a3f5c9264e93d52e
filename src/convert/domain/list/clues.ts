import { extractName } from '@/extraction/domain/extractName';
import { isPlainName } from '@/extraction/domain/isPlainName';
import { isFullName, nameLikeness } from '@/extraction/domain/nameLikeness';
import { suggestName } from '@/extraction/domain/suggestName';
import { readWords } from '@/extraction/domain/words/readWords';
import { readPhoneNumber } from '@/lib/domain/phoneNumber';
import { hasLetter } from '@/lib/domain/cleanText';
import { readHeading } from './headings';
import type { ListSettings } from './pastedList';
import { isSentence, LIKELY, POSSIBLE, SURE } from './sentences';

/** A text, and how much it reads like a name. */
export interface Name {
  text: string;
  /** Without its labels, where they can be told. */
  bare: string;
  /** For choosing between places. A rare full name weighs nearly as much as a common one. */
  weight: number;
  /** An unknown word is possible, a given name or two unknown words likely, a known full name sure. */
  isPossible: boolean;
  isLikely: boolean;
  isSure: boolean;
  isFull: boolean;
  hasKnownPart: boolean;
  /** No label stands beside it but a saved one. */
  isPlain: boolean;
}

const FULL_NAME_BONUS = 0.3;
const MAX_NAME_LENGTH = 80;
// Only a short particle, such as "van", is written so in a name.
const LOWER_CASE_WORD = /(?:^| )[a-zß-ÿа-я]+$| (?!dell|bint)[a-zß-ÿ]{4,} /;
const AFTER_INVERTED_NAME = /(?<=^\S+, \S+) .*/;
const SURNAME_CAPITALS = /(?<=^\S+[a-z] [A-Z])[A-Z]{4,}$/;
const LETTER_OR_TIME = /^.?$|\d:\d\d/;
const NINE_DIGITS = /(?:[\d０-９][^\w:가-힣]{0,3}){9}/;
const STUDENT_ID = /^(?:19|20)\d{8}$/;

export const hasHangul = (text: string) => /[가-힣]/.test(text);
export const mayHoldNumber = (text: string) => NINE_DIGITS.test(text);

function scoreName(name: string): number {
  // 박지수 엄마 is as surely someone as 박지수 is.
  const last = readWords(name).at(-1);
  if (last?.kind === 'relative') {
    const child = name.slice(0, last.start).replace(/(?:['’]s)?[ (]*$/, '');
    return child ? scoreName(child) : POSSIBLE;
  }
  const usual = name.replace(SURNAME_CAPITALS, (rest) => rest.toLowerCase());
  const score = nameLikeness(usual.replace(AFTER_INVERTED_NAME, ''));
  // 한 학기 and "Post unfilled" are not written as names are.
  if (/^[가-힣]+ [가-힣]+$/.test(name)) return Math.min(score, POSSIBLE);
  if (score < SURE && readHeading(name).isBare) return 0;
  const isKnown = score >= (name.includes(' ') ? SURE : LIKELY);
  return !isKnown && LOWER_CASE_WORD.test(name) ? score / 2 : score;
}

function readName(text: string, unlabeled: string): Name {
  const mayBeName = !LETTER_OR_TIME.test(unlabeled) && !isSentence(unlabeled);
  const isPlain = mayBeName && isPlainName(unlabeled);
  const bare = (mayBeName && !isPlain && suggestName(unlabeled)) || unlabeled;
  const score = mayBeName ? scoreName(bare) : 0;
  const isFull = score >= LIKELY && isFullName(bare);
  return {
    text,
    bare,
    weight: Math.min(score, SURE) + (isFull ? FULL_NAME_BONUS : 0),
    isPossible: score >= POSSIBLE,
    isLikely: score >= LIKELY,
    isSure: score >= SURE,
    isFull,
    hasKnownPart: score > (isFull ? LIKELY : POSSIBLE),
    isPlain,
  };
}

export const NO_NAME = readName('', '');

function remembered<T>(read: (text: string) => T) {
  const answers = new Map<string, T>();
  return (text: string) => {
    if (!answers.has(text)) answers.set(text, read(text));
    return answers.get(text) as T;
  };
}

/** What every stage asks about a piece of the pasted text, each answered once. */
export function createClues(pasted: string, settings: ListSettings) {
  const { region, templates } = settings;
  const isKorean = hasHangul(pasted);
  const withoutLabel = remembered((text) =>
    text.length <= MAX_NAME_LENGTH && hasLetter(text)
      ? extractName(text, templates, 'typed').name
      : '',
  );
  const name = remembered((text) => readName(text, withoutLabel(text)));
  // On an American phone, a Korean student number passes for a Washington line.
  const number = remembered((text) =>
    isKorean && STUDENT_ID.test(text) ? null : readPhoneNumber(text, region),
  );
  const hasSavedLabel = (text: string) =>
    withoutLabel(text) !== text && name(text).isPlain;
  return { name, number, heading: remembered(readHeading), hasSavedLabel };
}

export type Clues = ReturnType<typeof createClues>;
