import { nameLikeness } from '@/extraction/domain/nameLikeness';
import { cleanText, hasLetter } from '@/lib/domain/cleanText';
import { incompleteNumber, withAsciiSigns } from '@/lib/domain/phoneNumber';
import type { PhoneNumber } from '@/lib/domain/phoneNumber';
import { hasHangul, NO_NAME, type Clues, type Name } from './clues';
import { PARENT_LABEL, rankNumber } from './headings';
import { best, most } from './records';
import { findMentions, isSentence, maskAs } from './sentences';

/** A stretch of a line between separators. */
export interface Part {
  text: string;
  /** What stands between it and the part before, such as a comma or "Tel:". */
  gap: string;
  /** A detail is a number, an e-mail address, a link or a date. */
  kind: 'words' | 'introduction' | 'sentence' | 'detail';
  /** The words themselves, or whom a sentence names. */
  name: Name;
  phone?: PhoneNumber | null;
}

const anyOf = (flags: string, patterns: RegExp[]) =>
  new RegExp(patterns.map(({ source }) => source).join('|'), flags);

const MAX_LINE_LENGTH = 40_000;
const MAX_PARTS = 1000;
const LONG_DASH = /[–—](?=\D)|(?<=\D)[–—]/g;
const ADDRESS =
  /(?:https?:\/\/|www\.)[^\s,;|)>]+|\b[\w.+-]{1,64}@[\w-]+\.[\w.-]+|@[a-z][\w.-]+/g;
const DIGITS =
  /(?:\(?\+ ?|\((?=\d{1,5}\)))?\d(?:[ ()./-]{0,3}\d){6,40}(?: ?(?:ext\.?|x) ?\d{1,5})?/gi;
// Tried in turn on digits that hold more than a number, such as a year beside it.
// The first two are a Korean mobile and an American number.
const NUMBER_INSIDE = [
  /(?:\+82[ -]?0?|\b0)1\d[ .-]{0,3}\d{3,4}[ .-]{0,3}\d{4}(?![\d-])/,
  /(?:\+?1[ .-])?(?:\(\d{3}\) ?|\b\d{3}[.-])\d{3}[.-]\d{4}(?![\d-])(?: ?[ex].*)?/,
  /.+/,
  /.+?(?= ?\/| - | \(|\) | [+0]\d\d)/, // Up to a second number.
  /(?<=[ /])[\d(].+/, // Without the first group.
  /.+(?= \d)/, // Without the last.
];
const PHONE_LABEL = anyOf('gi', [
  /\b(?:(?:tele|cell ?)?phone|t[eé]l(?:[eé](?:f|ph)o+n[eo]?)?|ph|m[oó][bv]ile?|mob|cell|home|work|office|direct|fax|whatsapp|n[uú]m(?:[bm]er|[eé]ro)|h\.?p)(?: (?:number|no|phone))?(?=[\s.:)\]#-]{0,4}\(?\x01)/,
  /(?<![가-힣])(?:연락처|(?:휴대|집 ?)?전화(?:번호)?|(?:휴대|핸드)?폰(?: ?번호)?|팩스|직통)(?=[\s.:)\]#-]{0,4}\(?\x01)/,
  // One letter, unless it is the initial in "Brooke T:".
  /\b[mtcpowhf](?:(?<!^[a-z]{1,20} .) ?[:)]|(?<=(?:^|[\d\x01|/,] {1,3}).)\.?)(?=\s{0,3}\(?\x01)/,
]);
const AMOUNT = /^\d{1,3}(?:,?\d{3}){2,4}(?:\.00?)?$/;
const FIRST_FIELD = /^[^\0-\x02\t]*[^\0-\x02\s,:(-]/;
const KOREAN_WORDS = /^(?:\w+[가-힣]{1,2} )?[가-힣]{2,5} [가-힣 ]+$/;
const FAX = /fax|팩스|\bf\b/i;
const TIME = /(?:오[전후] )?\d\d?:\d\d(?::\d\d)?(?: ?[ap]m)?/.source;
const DATE_OR_CODE = /\d{4}\. ?\d\d?\. ?\d\d?|\d[\d./-]{2,30}\d/.source;
const PRICE = /[$£€]?\d{1,3}(?:,\d{3}){1,4}원?/.source;
const GENDER = /(?<=[가-힣]{2} )[남여]/.source;
const DETAIL = new RegExp(
  String.raw`(?<![^\s(,/|;])(?:${TIME}|${DATE_OR_CODE}|${PRICE}|${GENDER})(?![^\s),/|;.:-])`,
  'gi',
);

// What belongs to a name although it looks like a separator.
const INSIDE_NAME = anyOf('g', [
  /, (?:[JS]r|II|III|IV)\b\.?|\b[sd]\/o\b/,
  /(?<=^[A-Za-z]{1,20} )\([A-Z][a-z]+\)(?= [A-Z])/, // Bob (Rob) Pike
  /(?<=[가-힣] ?)\((?:[모부맘A-C]|엄마|아빠|어머[니님]|아버[지님])\)/,
  /(?<![가-힣])[가-힣](?: {2,6}[가-힣](?![가-힣])){1,2}/, // 채   훈
]);
const SEPARATOR = anyOf('g', [
  /[\t,;|:=!?~()[\]<>【】「」、。·•→]| {3,}| -+|-+ |\.{2,}| \/|\/ | (?=@)/,
  /(?<=[a-z]{4}|[가-힣])\. | \d{1,3}[.)](?!\d)/, // A sentence ends, or the next item begins.
  / (?:and|und|et|[&+]|vs?\.?|VS|및|그리고) |^[아네넵앗참] (?=[가-힣]{2})/,
  / [a-z](?= \x01)(?<=[A-Z]\S+ [A-Z]\S+ .)| in (?=[a-z]{3,5}s\b|[a-z]{7})/, // Anh Trinh m 0491…, Dave in accounts
  PARENT_LABEL,
]);
const PART =
  /\x01+|\x02+|[\p{L}\p{N}](?:[^\0-\x02]*[\p{L}\p{N}])?\p{M}*(?:(?<=\b[A-Z]r?)\.)?/gu;

// Each thing found is masked in a copy of the line, where the patterns above see these signs.
const [asGap, asNumber] = [maskAs('\0'), maskAs('\x01')];
const [asDetail, asWord] = [maskAs('\x02'), maskAs('x')];

function maskNumbers(text: string, clues: Clues): string {
  function numberIn({ 0: digits, index, input }: RegExpExecArray) {
    // A number never begins inside another, or after a country code.
    if (/\d[.-]?$|\+[\d (]*$/.test(input.slice(0, index))) return null;
    const phone = clues.number(digits);
    // Outside a sheet's cell, only a home number may have lost its zero.
    return /^\d{10}$/.test(digits) && phone?.shown[0] === '+' ? null : phone;
  }
  return text.replace(DIGITS, (digits) => {
    const matches = NUMBER_INSIDE.map((pattern) => pattern.exec(digits));
    const tries = matches.filter((match) => !!match);
    const found =
      tries.find((one) => numberIn(one)?.isComplete) ?? tries.find(numberIn);
    if (!found) return digits;
    return maskNumbers(digits.replace(found[0], asNumber), clues);
  });
}

/** Words are their own name, unless they are a sentence. */
function readWords(text: string, gap: string, clues: Clues): Part {
  const words: Part = { text, gap, kind: 'words', name: clues.name(text) };
  if (words.name.weight > 0 || !isSentence(text)) return words;

  const sentence: Part = { text, gap, kind: 'sentence', name: NO_NAME };
  const mentions = findMentions(text).flatMap((mention): Part[] => {
    const name = clues.name(mention.text);
    // Korean has no capitals to mark a name, so it must read more like one.
    const [isClear, isEnough] = hasHangul(name.text)
      ? [nameLikeness(name.text) === 1, name.isFull]
      : [name.isFull, name.isPossible];
    if (!mention.isIntroduced) return isClear ? [{ ...sentence, name }] : [];
    return isEnough ? [{ ...sentence, kind: 'introduction', name }] : [];
  });
  const introduced = mentions.find(({ kind }) => kind === 'introduction');
  return introduced ?? best(mentions, ({ name }) => name.weight) ?? sentence;
}

/** Korean names need nothing but spaces between them. A room's or a team's number stays with the first. */
function splitKoreanNames(text: string, clues: Clues): string[] {
  if (!KOREAN_WORDS.test(text)) return [text];
  const words = text.split(/ (?<!^\w\S* )/);
  const names = words.map(clues.name);
  const sign = words.length > 2 ? 'isLikely' : 'isFull';
  const mayBeNames = names.every(({ isPossible }) => isPossible);
  return mayBeNames && most(names, (name) => name[sign]) ? words : [text];
}

function maskLine(text: string, clues: Clues): string {
  // Only between digits is a long dash a hyphen. The kana ー is a letter.
  const dashless = text.replace(LONG_DASH, '|').replace(/ー(?!\d)/g, 'x');
  const signs = withAsciiSigns(dashless).replace(ADDRESS, asDetail);
  const mask = maskNumbers(signs, clues)
    .replace(PHONE_LABEL, asGap)
    .replace(FIRST_FIELD, (head) =>
      clues.hasSavedLabel(text.slice(0, head.length)) ? asWord(head) : head,
    )
    .replace(DETAIL, asDetail)
    .replace(INSIDE_NAME, asWord);
  // One slash joins a label to a name, and several part fields.
  const fields = /\/[^/]*\//.test(mask) ? mask.replace(/\//g, asGap) : mask;
  return fields.replace(SEPARATOR, asGap);
}

export function splitParts(line: string, clues: Clues): Part[] {
  const mask = maskLine(line.slice(0, MAX_LINE_LENGTH), clues);
  let end = 0;
  return [...mask.matchAll(PART)].slice(0, MAX_PARTS).flatMap((match) => {
    const gap = withAsciiSigns(line.slice(end, match.index));
    end = match.index + match[0].length;
    const text = cleanText(line.slice(match.index, end));
    const phone = match[0] === asNumber(match[0]) ? clues.number(text) : null;
    if (!hasLetter(match[0]))
      return { text, gap, kind: 'detail', name: NO_NAME, phone };
    return splitKoreanNames(text, clues).map((words, index) =>
      readWords(words, index > 0 ? '\t' : gap, clues),
    );
  });
}

export const isWords = ({ kind }: Part) => kind !== 'detail';

export function findNumber(parts: Part[]) {
  const numbers = parts.filter(({ phone, gap }) => phone && !FAX.test(gap));
  return best(numbers, ({ phone, gap }) => rankNumber(gap, phone));
}

/** The number in a cell, which a sheet may have written as an amount. Digits that are none, such as 1.02E+09, stay to be mended. */
export function readNumberCell(text: string, clues: Clues): PhoneNumber | null {
  return (
    clues.number(AMOUNT.test(text) ? text.replace(/,|\..*/g, '') : text) ??
    findNumber(splitParts(text, clues))?.phone ??
    (/^[\d .,+E-]{7,20}$/.test(text) ? incompleteNumber(text) : null)
  );
}
