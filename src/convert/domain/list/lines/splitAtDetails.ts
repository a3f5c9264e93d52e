import {
  readPhoneNumber,
  withAsciiSigns,
  type PhoneNumber,
} from '@/lib/domain/phoneNumber';

/** A stretch of a line: a phone number, another detail such as an address, or words. */
export interface Stretch {
  text: string;
  phone: PhoneNumber | null;
  isDetail: boolean;
}

interface Found {
  start: number;
  end: number;
  phone: PhoneNumber | null;
}

const ADDRESS_OR_DIGITS =
  /(https?:\/\/\S+|[\w.+-]{1,64}@[\w-]+\.[\w.-]+)|\d{3}\/\d{3,4}[/-]\d{4}(?![\d-])|\(?\+?\d+(?:[ ().-]{1,3}\d+|,? ?(?:ext\.? ?|x)\d+)*/gi;
// Only a space or a bracket parts two things, though a list number may touch 010.
const WORD = /^\d{1,3}(?=\.010)|\(?\+?\d+(?:[./-]\d+)*/g;
const MAX_WORDS = 8;
// Enough for the most people on one line. Longer text is not searched.
const MAX_LENGTH = 10_000;
// A student number or a date.
const CODE = /^\(?(?:[\d-]{6,}|\d{2,4}\.\d\d?\.\d{1,4})$/;

const KIND = [
  '(?:제 ?)?(?:연락처|전화|휴대전화|휴대폰|핸드폰|전번|폰|번호)(?: ?번호)?[는은]?',
  '(?:my )?(?:(?:cell|mobile|home|work) ?)?(?:phone(?: number)?|number|cell|mobile)(?: is)?',
  'tel|h[./]?p|(?:[chmptw]|home|work)(?=:)',
].join('|');
const KIND_BEFORE = new RegExp(
  `(^|[^\\p{L}])(?:${KIND})[ .:)#-]{0,4}$|()[☎📞📱]\\ufe0f?[ :]{0,3}$`,
  'iu',
);
const KIND_AFTER = /^ ?\((?:cell|mobile|home|[chmw]|본인|집)\)/i;
const MAX_KIND_LENGTH = 24;

/**
 * Bare digits can be a student number in one country and a phone number in the
 * other: 2023123456 rings in Washington, and 1023456701 is a 010 that lost its zero.
 */
function readListedNumber(
  text: string,
  region: string | null,
  isKorean: boolean,
) {
  const isCode = isKorean
    ? /^\(?(?:19|20)\d+$/.test(text)
    : region !== 'KR' && /^\(?10\d+$/.test(text);
  return isCode ? null : readPhoneNumber(text, region);
}

/** The stretches of a run such as `23 010 2345 6701` that could be one thing, longest first. */
function spansOf(digits: string) {
  const words = [...digits.matchAll(WORD)];
  if (words.length > MAX_WORDS) return [];
  const ends = words
    .map((word) => word.index + word[0].length)
    .filter(
      (end) =>
        end === digits.length || /\d{3}/.test(digits.slice(end - 3, end)),
    )
    .reverse();
  return words
    .filter((word) => word.index === 0 || /^[(+0]|^\d{3}|^1-/.test(word[0]))
    .flatMap(({ index: start }) =>
      ends.filter((end) => end > start).map((end) => ({ start, end })),
    );
}

/** Whole numbers take their digits first, then incomplete ones, then codes. */
function findInDigits(
  digits: string,
  read: (text: string) => PhoneNumber | null,
): Found[] {
  const spans = spansOf(digits).map((span) => ({
    ...span,
    phone: read(digits.slice(span.start, span.end)),
  }));
  const found: Found[] = [];
  for (const span of [
    ...spans.filter(({ phone }) => phone?.isComplete),
    ...spans.filter(({ phone }) => phone),
    ...spans.filter(({ start, end }) => CODE.test(digits.slice(start, end))),
  ]) {
    if (found.every(({ start, end }) => span.end <= start || span.start >= end))
      found.push(span);
  }
  return found.sort((a, b) => a.start - b.start);
}

/** Widens a detail to the brackets around it and a word such as "Tel." beside it. */
function widen(keys: string, { start, end, phone }: Found, floor: number) {
  const before = keys.slice(Math.max(floor, start - MAX_KIND_LENGTH), start);
  const [kind = '', edge = ''] = (phone && KIND_BEFORE.exec(before)) ?? [];
  const first = start - kind.length + edge.length;
  const last =
    end +
    (KIND_AFTER.exec(keys.slice(end, end + MAX_KIND_LENGTH))?.[0].length ?? 0);
  const isClosed = /[)\]>]/.test(keys.charAt(last));
  if (isClosed && /[([<]/.test(keys.charAt(first - 1)))
    return [first - 1, last + 1] as const;
  return [first, isClosed && keys[first] === '(' ? last + 1 : last] as const;
}

/** Cuts text at its phone numbers, addresses and codes. The stretches add up to the text. */
export function splitAtDetails(
  text: string,
  region: string | null,
  isKorean: boolean,
): Stretch[] {
  if (text.length > MAX_LENGTH || !/[\p{Nd}@]|:\/\//u.test(text))
    return [{ text, phone: null, isDetail: false }];
  const keys = withAsciiSigns(text);
  const stretches: Stretch[] = [];
  let position = 0;
  const cut = (end: number, phone: PhoneNumber | null, isDetail: boolean) => {
    if (end > position)
      stretches.push({ text: text.slice(position, end), phone, isDetail });
    position = Math.max(position, end);
  };

  for (const match of keys.matchAll(ADDRESS_OR_DIGITS)) {
    const details = match[1]
      ? [{ start: 0, end: match[0].length, phone: null }]
      : findInDigits(match[0], (digits) =>
          readListedNumber(digits, region, isKorean),
        );
    for (const { start, end, phone } of details) {
      const [first, last] = widen(
        keys,
        { start: match.index + start, end: match.index + end, phone },
        position,
      );
      cut(first, null, false);
      cut(last, phone, true);
    }
  }
  cut(text.length, null, false);
  return stretches;
}
