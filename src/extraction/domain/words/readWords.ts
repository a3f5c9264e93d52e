import { alphabeticScript } from './alphabeticScript';
import { hanScript } from './hanScript';
import { koreanScript } from './koreanScript';
import { SCORE, type Script, type Token, type Word } from './word';

/** No rule reads a longer text, which bounds the work of them all. */
export const MAX_READ_LENGTH = 200;

/** Every bracket, for a character class. */
export const OPENING = '\\p{Ps}<';
export const CLOSING = '\\p{Pe}>';

// Kana, and ideographs with the rare ones and the variant selectors that family names use.
const HAN =
  '\\u3005\\u3006\\u3041-\\u309f\\u30a1-\\u30fa\\u30fc-\\u30ff\\u3400-\\u9fff\\uf900-\\ufaff\\u{20000}-\\u{323af}\\u{e0100}-\\u{e01ef}';
// Loose Hangul letters (ㅋㅋ) and the emoji ℹ are ornaments, though Unicode calls them letters.
const LETTER = `(?![가-힣ㄱ-ㆎ${HAN}\\u2139])\\p{L}`;
// Joiners, and the marks that Hebrew puts between letters, stay inside their word.
const LETTERS = `${LETTER}(?:[a-z]|${LETTER}|(?![\\u20e3\\ufe0e\\ufe0f])\\p{M}|[\\u200c\\u200d\\u05f3\\u05f4]|"(?=[\\u05d0-\\u05ea]))*`;
const EMAIL = '[\\w.+-]{1,40}@[\\w-]+\\.[\\w.]+';
const PRONOUNS =
  '(?:[Ss]he|[Hh]e|[Tt]hey)(?: ?/ ?(?:[Hh](?:ers?|i[ms])|[Tt]he(?:m|y|irs)))+\\b';
// 조 and 반 are surnames too, so they count only before a whole name or a gap: 23조민혁.
const COUNTER =
  '학번|학년|학기|호점|호선|년생|년차|년도|회차|분반|[사여]단|[소중대연]대|지구|교구|구역|번|층|팀|기수?(?![가-힣])|기(?=[가-힣]{2})|[대반조회차호동년월일시살세부과급](?=[가-힣]{3}|(?![가-힣]))|[期年]生?|回生|[組级級届班号]|(?:st|nd|rd|th|[A-Za-z])\\b';
// The 팀 of 1팀장 is no counter, but starts a title.
const NUMBER = `(?:제|[A-Z]{1,3})?\\p{Nd}+(?:(?!팀장(?:님|(?![가-힣])))(?:${COUNTER}))?`;
const STRETCH = new RegExp(
  `(${EMAIL}|${PRONOUNS}|${NUMBER})|[가-힣][가-힣 ]*|[${HAN}][${HAN} ]*|${LETTERS}(?:[-\\u2010\\u2011'’‘\`. ]{1,2}(?!${PRONOUNS}|${EMAIL}|${NUMBER})${LETTERS})*\\.?`,
  'gu',
);
const STARTS_WITH_HAN = new RegExp(`^[${HAN}]`, 'u');

function scriptOf(word: string): Script {
  const first = word.charAt(0);
  if (first >= '가' && first <= '힣') return koreanScript;
  return STARTS_WITH_HAN.test(word) ? hanScript : alphabeticScript;
}

/** The words of cleaned text, each with its kind. Punctuation and emoji are the gaps between them. */
export function readWords(text: string): Word[] {
  const words: Word[] = [];
  if (text.length > MAX_READ_LENGTH) return words;

  // matchAll would copy the pattern on every call.
  STRETCH.lastIndex = 0;
  for (let match; (match = STRETCH.exec(text));) {
    const script = scriptOf(match[0]);
    const tokens: Token[] = match[1]
      ? [{ text: match[1], kind: 'label' }]
      : script.read(match[0]);
    let end = match.index;
    for (const token of tokens) {
      const start = text.indexOf(token.text, end);
      end = start + token.text.length;
      words.push({ text: token.text, kind: token.kind, start, end, script });
    }
  }
  return words;
}

/** Words in a row that could be one person's name. */
export type NameRun = Omit<Word, 'kind'>;

function isSurnameAndGivenName(surname: NameRun, given: NameRun): boolean {
  if (!surname.script.isSurname(surname.text)) return false;
  const { score, isFull } = given.script.rate(given.text);
  return score >= SCORE.givenName && !isFull && !/^[A-Z]+$/.test(surname.text);
}

function continues(
  run: NameRun,
  gap: string,
  word: Word,
  wordAfter?: Word,
): boolean {
  if (run.script === word.script)
    return run.script.continues(run.text, gap, word.text);
  // A name changes script only between its two parts: Kevin 김, but not Kevin 김 하린.
  const goesOn = wordAfter?.kind === 'name' && wordAfter.start === word.end + 1;
  return (
    gap.trim() === '' &&
    !goesOn &&
    (isSurnameAndGivenName(run, word) || isSurnameAndGivenName(word, run))
  );
}

export function findNames(text: string, words: readonly Word[]): NameRun[] {
  const runs: NameRun[] = [];
  words.forEach((word, index) => {
    if (word.kind !== 'name') return;
    const run = words[index - 1]?.kind === 'name' && runs.at(-1);
    if (
      run &&
      continues(run, text.slice(run.end, word.start), word, words[index + 1])
    ) {
      run.text = text.slice(run.start, word.end);
      run.end = word.end;
    } else runs.push({ ...word });
  });
  return runs;
}
