import {
  readPhoneNumber,
  toKeypad,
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
  /(https?:\/\/\S+|[\w.+-]{1,64}@[\w-]+\.[\w.-]+)|\(?\+?\d+(?:[ ().-]{1,3}\d+|,? ?(?:ext\.? ?|x)\d+)*/gi;
const GROUP = /\(?\+?\d+/g;
const MAX_GROUPS = 7;
// A student number or a date.
const CODE = /^\(?(?:[\d-]{6,}|\d{2,4}\.\d\d?\.\d{1,4})$/;
const STUDENT_NUMBER = /^\(?(?:19|20)\d+$/;

const KIND =
  '(?:연락처|전화|휴대전화|휴대폰|핸드폰|전번|폰|번호)(?: ?번호)?[는은]?|(?:(?:cell|mobile|home|work) ?)?phone(?: number)?|cell|mobile|tel|h[./]?p|[chmptw](?=:)|(?:home|work)(?=:)';
const KIND_BEFORE = new RegExp(
  `(^|[^\\p{L}])(?:${KIND})[ .:)#-]{0,4}$|()[☎📞📱]\\ufe0f?[ :]{0,3}$`,
  'iu',
);
const KIND_AFTER = /^ ?\((?:cell|mobile|home|[chmw]|본인|집)\)/i;
const MAX_KIND_LENGTH = 24;

/** In Korean text 2023123456 is a student number, though it could be dialled in Washington. */
export const readListedNumber = (
  text: string,
  region: string | null,
  isKorean: boolean,
) =>
  isKorean && STUDENT_NUMBER.test(text) ? null : readPhoneNumber(text, region);

/** Digits such as `23 010 2345 6701` may hold several things, which only a space or bracket parts. */
function findInDigits(
  digits: string,
  read: (text: string) => PhoneNumber | null,
): Found[] {
  const groups = [...digits.matchAll(GROUP)];
  const ends = groups.map((group) => group.index + group[0].length);
  const isOpen = (index: number) =>
    /^$|[ ()]/.test(
      digits.slice(ends[index], (groups[index + 1]?.index ?? Infinity) + 1),
    );

  const found: Found[] = [];
  groups.forEach(({ index: start }, first) => {
    const last = found.at(-1);
    if (last?.phone?.isComplete && start < last.end) return;
    // A list number may touch the phone number: 1.010-2345-6701.
    if (first > 0 && !isOpen(first - 1) && !digits.startsWith('010', start))
      return;
    const readings = ends
      .slice(first, first + MAX_GROUPS)
      .filter((_, offset) => isOpen(first + offset))
      .map((end) => ({ start, end, phone: read(digits.slice(start, end)) }));
    const whole = readings.findLast(({ phone }) => phone?.isComplete);
    if (last && start < last.end) {
      if (whole) found[found.length - 1] = whole;
      return;
    }
    const reading =
      whole ??
      readings.findLast(({ phone }) => phone) ??
      readings.find(({ end }) => CODE.test(digits.slice(start, end)));
    if (reading) found.push(reading);
  });
  return found;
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
  if (!/[\p{Nd}@]|:\/\//u.test(text))
    return [{ text, phone: null, isDetail: false }];
  const keys = toKeypad(text);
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
