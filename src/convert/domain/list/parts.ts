import { nameLikeness } from '@/extraction/domain/nameLikeness';
import { cleanText } from '@/lib/domain/cleanText';
import {
  incompleteNumber,
  withAsciiSigns,
  type PhoneNumber,
} from '@/lib/domain/phoneNumber';
import { hasHangul, hasLetter, NO_NAME, type Clues, type Name } from './clues';
import { rankNumber } from './headings';
import { best, most } from './records';
import { blank, findMentions, isSentence } from './sentences';

/** A stretch of a line between separators. */
export interface Part {
  text: string;
  /** What stands between it and the part before, such as a comma or "Tel:". */
  gap: string;
  /** A detail is a number, an e-mail address, a link or a date. */
  kind: 'words' | 'introduction' | 'sentence' | 'detail';
  /** The words themselves, or whom a sentence names. */
  name: Name;
  phone?: PhoneNumber;
}

interface Span {
  start: number;
  end: number;
  isWords?: boolean;
  phone?: PhoneNumber;
}

const LONG_DASH = /[–—](?=\D)|(?<=\D)[–—]/g;
const ADDRESS =
  /(?:https?:\/\/|www\.)[^\s,;|)>]+|\b[\w.+-]{1,64}@[\w-]+\.[\w.-]+|@[a-z][\w.-]+/g;
const DIGITS =
  /(?:\(?\+ ?|\((?=\d{1,5}\)))?\d(?:[ ()./-]{0,3}\d){6,40}(?: ?(?:ext\.?|x) ?\d{1,5})?/gi;
// Tried in turn on digits that hold more than a number, such as a year beside it.
const NUMBER_INSIDE = [
  /(?:\+82[ -]?0?|\b0)1\d[ .-]{0,3}\d{3,4}[ .-]{0,3}\d{4}(?![\d-])/,
  /(?:\+?1[ .-])?(?:\(\d{3}\) ?|\b\d{3}[.-])\d{3}[.-]\d{4}(?![\d-])(?: ?[ex].*)?/,
  /.+/,
  /.+?(?= ?\/| - | \(|\) | [+0]\d\d)/,
  /(?<=[ /(])\(?[+0].+/,
  /(?<=[ /])[\d(].+/,
  /.+(?= \d)/,
];
const PHONE_LABEL =
  /(?:(?:\b(?:(?:tele|cell ?)?phone|tel|ph|mobile|mob|cell|home|work|office|direct|fax|whatsapp|n[uú]m(?:[bm]er|[eé]ro)|h\.?p)(?: (?:number|no|phone))?|(?<![가-힣])(?:연락처|(?:휴대|집 ?)?전화(?:번호)?|(?:휴대|핸드)?폰(?: ?번호)?|팩스|직통))[\s.:)\]#-]{0,4}|(?<!^[a-z]{1,20} )\b[mtcpowhf] ?[:)]\s{0,3}|(?<=^|[\d|/,] {1,3})[mtcpowhf]\.? {0,3})\(?$/i;
const AMOUNT = /^\d{1,3}(?:,?\d{3}){2,4}(?:\.00?)?$/;
const LABEL_REACH = 24;
const FAX = /fax|팩스|\bf\b/i;
const OTHER_DIGITS =
  /(?<![^\s(,/|;])(?:(?:오[전후] )?\d\d?:\d\d(?::\d\d)?(?: ?[ap]m)?|\d{4}\. ?\d\d?\. ?\d\d?|\d[\d./-]{2,30}\d|[$£€]?\d{1,3}(?:,\d{3}){1,4}원?)(?![^\s),/|;.:-])/gi;

// What belongs to a name although it looks like a separator: Marsh, Jr.; Bob (Rob) Pike; 정예린(모).
const INSIDE_NAME =
  /, (?:[JS]r|II|III|IV|Ph\.?D|M\.?D|Esq)\b\.?|(?<=^[A-Za-z]{1,20} )\([A-Z][a-z]+\)(?= [A-Z])|(?<=[가-힣] ?)\((?:[모부맘A-C]|엄마|아빠|어머[니님]|아버[지님])\)|(?<![가-힣])[가-힣](?: {2,6}[가-힣](?![가-힣])){1,2}|\b[sd]\/o\b/g;
const SEPARATOR =
  /[\t,;|:=!?~()[\]<>【】「」、。·•→\0]| {3,}| -+|-+ |\.{2,}|(?<=[a-z]{4}|[가-힣])\. | \/|\/ | (?:and|&|및|그리고) | \d{1,3}[.)](?!\d)| (?=@)/g;
const TRIMMED =
  /[\p{L}\p{N}](?:[^\0]*[\p{L}\p{N}])?\p{M}*(?:(?<=\b[A-Z]r?)\.)?/gu;

const shield = (text: string) => 'x'.repeat(text.length);

function findNumbers(digits: string, offset: number, clues: Clues): Span[] {
  if (digits.length < 7) return [];
  let found: Span | undefined;
  for (const pattern of NUMBER_INSIDE) {
    const match = pattern.exec(digits);
    // A number never begins inside another, or after a country code.
    if (!match || /\d[.-]?$|\+[\d (]*$/.test(digits.slice(0, match.index)))
      continue;
    const phone = clues.number(match[0]);
    // Outside a sheet's cell, only a home number may have lost its zero.
    if (/^\d{10}$/.test(match[0]) && phone?.shown.startsWith('+')) continue;
    const start = offset + match.index;
    const isOnePiece = match[0] === digits || !match[0].includes(' ');
    if (phone && (phone.isComplete || (isOnePiece && !found)))
      found = { start, end: start + match[0].length, phone };
    if (phone?.isComplete) break;
  }
  if (!found) return [];
  const after = digits.slice(found.end - offset).replace(/^[ )./-]+/, '');
  const before = digits.slice(0, found.start - offset).replace(/\D+$/, '');
  return [
    ...findNumbers(before, offset, clues),
    found,
    ...findNumbers(after, offset + digits.length - after.length, clues),
  ];
}

/** Words are their own name, unless they are a sentence. */
function readWords(text: string, gap: string, clues: Clues): Part {
  const whole = clues.name(text);
  if (whole.weight > 0 || !isSentence(text))
    return { text, gap, kind: 'words', name: whole };

  const isShort = text.split(' ').length < 3;
  const mentions = findMentions(text).flatMap((mention): Part[] => {
    const name = clues.name(mention.text);
    const kind = mention.isIntroduced ? 'introduction' : 'sentence';
    // Korean has no capitals to mark a name, so it must read more like one.
    const [isClear, isEnough] = hasHangul(name.text)
      ? [nameLikeness(name.text) === 1, isShort ? name.isLikely : name.isFull]
      : [name.isFull, name.isPossible];
    const isName = mention.isIntroduced ? isEnough : isClear;
    return isName ? [{ text, gap, kind, name }] : [];
  });
  const weigh = ({ name, kind }: Part) =>
    name.weight + Number(kind === 'introduction');
  return (
    best(mentions, weigh) ?? { text, gap, kind: 'sentence', name: NO_NAME }
  );
}

/** Korean names need nothing but spaces between them. */
function splitKoreanNames(text: string, clues: Clues): string[] {
  const words = text.split(' ');
  const sign = words.length > 2 ? 'isLikely' : 'isFull';
  const areNames =
    /^[가-힣]{2,5} [가-힣 ]+$/.test(text) &&
    words.every((word) => clues.name(word).isPossible) &&
    most(words, (word) => clues.name(word)[sign]);
  return areNames ? words : [text];
}

/** Each thing found is blanked in a copy of the line, and what is left at the end are its words. */
function findSpans(text: string, clues: Clues): Span[] {
  const spans: Span[] = [];
  const takeDetail = (found: string, start: number) => {
    spans.push({ start, end: start + found.length });
    return blank(found);
  };

  // Only between digits is a long dash a hyphen. The kana ー is a letter.
  const dashless = text.replace(LONG_DASH, '|').replace(/ー(?!\d)/g, 'x');
  const signs = withAsciiSigns(dashless).replace(ADDRESS, takeDetail);
  const numbers = [...signs.matchAll(DIGITS)].flatMap((match) =>
    findNumbers(match[0], match.index, clues),
  );
  let rest = '';
  for (const { start, end } of numbers) {
    const reach = Math.max(rest.length, start - LABEL_REACH);
    rest +=
      signs.slice(rest.length, reach) +
      signs.slice(reach, start).replace(PHONE_LABEL, blank) +
      blank(signs.slice(start, end));
  }
  rest = (rest + signs.slice(rest.length))
    .replace(/^[^\0\t]*[^\0\s,:(-]/, (head) =>
      clues.hasSavedLabel(text.slice(0, head.length)) ? shield(head) : head,
    )
    .replace(OTHER_DIGITS, takeDetail)
    .replace(INSIDE_NAME, shield);
  // One slash joins a label to a name, and several part fields.
  if (rest.indexOf('/') !== rest.lastIndexOf('/'))
    rest = rest.replace(/\//g, blank);
  const pieces = rest.replace(SEPARATOR, blank).matchAll(TRIMMED);
  for (const { 0: piece, index: start } of pieces)
    spans.push({ start, end: start + piece.length, isWords: hasLetter(piece) });
  return [...spans, ...numbers].sort((a, b) => a.start - b.start);
}

export const splitParts = (line: string, clues: Clues): Part[] =>
  findSpans(line, clues).flatMap((span, at, spans) => {
    const text = cleanText(line.slice(span.start, span.end));
    const gap = withAsciiSigns(line.slice(spans[at - 1]?.end, span.start));
    if (!span.isWords)
      return { text, gap, kind: 'detail', name: NO_NAME, phone: span.phone };
    return splitKoreanNames(text, clues).map((words, index) =>
      readWords(words, index > 0 ? '\t' : gap, clues),
    );
  });

export const isWords = ({ kind }: Part) => kind !== 'detail';

export const findNumber = (parts: Part[]) =>
  best(
    parts.filter(({ phone, gap }) => phone && !FAX.test(gap)),
    ({ phone, gap }) => rankNumber(gap, phone),
  );

/** The number in a cell, which a sheet may have written as an amount. Digits that are none, such as 1.02E+09, stay to be mended. */
export function readNumberCell(text: string, clues: Clues): PhoneNumber | null {
  return (
    clues.number(AMOUNT.test(text) ? text.replace(/,|\..*/g, '') : text) ??
    findNumber(splitParts(text, clues))?.phone ??
    (/^[\d .,+E-]{7,20}$/.test(text) ? incompleteNumber(text) : null)
  );
}
