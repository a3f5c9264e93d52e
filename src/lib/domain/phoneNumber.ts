import {
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js/min';
import { cleanText } from './cleanText';
import { groupInto } from './groupInto';

export interface PhoneNumber {
  /** What a contact stores. The region may be only a language's, so a written country code stays. */
  text: string;
  /** As people write it in the region, or in international form. */
  shown: string;
  /** Equal for two writings of one number. Ends with the national number's digits. */
  key: string;
  isComplete: boolean;
}

const NUMBER = /^(\(?\+?[\d ()./-]{6,28}\d)(?:,? ?(?:ext\.?|[x#,;]) ?(\d+))?$/i;
const DATE_OR_POSTCODE =
  /^(?:(?:19|20)\d\d(?:[ ./-]+\d\d?[ ./-]+\d\d?\b|(?:0\d|1[0-2])[0-3]\d$)|\d\d?[./-]\d\d?[./-](?:19|20)\d\d\b|\d{5}-\d{4}$)/;

// These shapes tell their country on a phone set to any region.
const KOREAN =
  /^(?:(?:82\W*)?\(?0?10\W*\d{4}|\(?0(?:2|1[16-9]|[3-7]\d)\W+\d{3,4}(?=-))\W*\d{4}$/;
const AMERICAN = /^(?:1\W+)?\(?[2-9]\d\d\W+\d{3}\W+\d{4}$/;

// Meant as a phone number, unlike a student number, an account or an amount.
const ATTEMPT =
  /^(?:\(?\+|\(?0\d{1,4}\W|01[016-9]\d{6,9}$|\(\d{3}\)|\d{3}-\d{4}$|\d{3}-\d{3}-\d{1,5}$|\d{3}\W\d{3}\W\d{4}$)/;
// A sheet drops the plus of +49. What begins with a year is more likely an ID.
const LOST_PLUS = /^(?!0|19|20)\d{11,13}$/;
const MIN_DIGITS = 7;
const MAX_DIGITS = 17;
const DIGITS_WITH_AREA_CODE = 10;

const FULL_WIDTH = /[\uff01-\uff5e]/g;
// The Hangul vowel ㅡ and the kana ー get typed for a dash.
const DASHES = /[\u2010-\u2015\u2212\u30fc\u3161]/g;

/** Full-width characters and dashes in their ASCII forms, each at the same index. */
export const withAsciiSigns = (text: string) =>
  text
    .replace(FULL_WIDTH, (character) => character.normalize('NFKC'))
    .replace(DASHES, '-');

/** The digits of a number, without its extension or pause. */
export const digitsOf = (text: string) =>
  /\d[^a-z,;#]*/i.exec(withAsciiSigns(text))?.[0].replace(/\D/g, '') ?? '';

/** The library accepts far too much, so the number must also be written as its country writes it. */
function parseWhole(number: string, country?: CountryCode) {
  const parsed = parsePhoneNumberFromString(number, country);
  if (!parsed?.isPossible()) return null;
  const { countryCallingCode, nationalNumber } = parsed;
  const digits = digitsOf(number);
  const hasPlus = number.includes('+');

  const national = parsed.formatNational();
  const isAsPrinted =
    digits.startsWith('0') && national === number && number !== digits;
  // Where the writing shows the country, a range that the library doesn't know is no fault.
  const isSure =
    hasPlus ||
    isAsPrinted ||
    (countryCallingCode === '1' && AMERICAN.test(number));
  if (!isSure && !parsed.isValid()) return null;

  // The 1 of 1-202-555-0141 is how Americans dial at home.
  const hasCode =
    hasPlus ||
    (countryCallingCode !== '1' &&
      digits.slice(0, -nationalNumber.length).includes(countryCallingCode));
  const whole = { parsed, national, hasCode };
  if (countryCallingCode !== '82') {
    // Japan dials abroad with 010, and Germany picks a carrier with it.
    const isMisread =
      !hasPlus && KOREAN.test(number) && digitsOf(national) !== digits;
    return isMisread ? null : whole;
  }
  // Only a mobile may lack its zero, or student numbers would be Seoul lines.
  const isWhole = nationalNumber.startsWith('10')
    ? nationalNumber.length === 10
    : /^\(?[+0]|^1[568]\d\d-\d{4}$/.test(number) && parsed.isValid();
  return isWhole ? whole : null;
}

function parseValid(international: string) {
  const whole = parseWhole(international);
  return whole?.parsed.isValid() ? whole : null;
}

function parseAnywhere(number: string, home?: CountryCode) {
  const local = parseWhole(number.replace(/^0082/, '+82'), home);
  // Germany takes almost any digits for a number of its own that lost its zero.
  const isSurelyLocal =
    local && (number.startsWith('1') || digitsOf(local.national) === number);
  return (
    (LOST_PLUS.test(number) && !isSurelyLocal && parseValid(`+${number}`)) ||
    local ||
    (KOREAN.test(number) && parseWhole(number, 'KR')) ||
    (AMERICAN.test(number) && parseWhole(number, 'US')) ||
    (number.startsWith('00') && parseValid(`+${number.slice(2)}`))
  );
}

export const incompleteNumber = (text: string): PhoneNumber => ({
  text,
  shown: text,
  key: digitsOf(text).replace(/^0+/, ''),
  isComplete: false,
});

/** The number that the whole text is, or null if it is something else. */
export function readPhoneNumber(
  text: string,
  region: string | null,
): PhoneNumber | null {
  const cleaned = cleanText(text);
  const [, number, extension] = NUMBER.exec(withAsciiSigns(cleaned)) ?? [];
  if (!number || DATE_OR_POSTCODE.test(number)) return null;
  const digits = digitsOf(number);
  if (digits.length < MIN_DIGITS || digits.length > MAX_DIGITS) return null;

  const home = region && isSupportedCountry(region) ? region : undefined;
  const whole = parseAnywhere(number, home);
  if (whole) {
    const { parsed, national, hasCode } = whole;
    const isLocal = home
      ? parsed.countryCallingCode === getCountryCallingCode(home)
      : !hasCode;
    // A comma is the pause that a phone makes before an extension.
    const write = (isNational: boolean) =>
      (isNational ? national : parsed.formatInternational()) +
      (extension ? `,${extension}` : '');
    return {
      text: write(isLocal && !hasCode),
      shown: write(isLocal),
      key: parsed.number,
      isComplete: true,
    };
  }

  if (!ATTEMPT.test(number)) return null;
  // With no region to judge it by, a long enough local number is taken as written.
  const isComplete =
    !home &&
    digits.length >= DIGITS_WITH_AREA_CODE &&
    !/^\(?(?:\+|010)/.test(number);
  return { ...incompleteNumber(cleaned), isComplete };
}

// Every writing of a number ends in the same digits, with or without its codes.
const endingOf = (text: string) => digitsOf(text).slice(-7);

/** Whether `short` is `whole` without its area code: 555-0141 and (202) 555-0141. */
const lacksAreaCode = (short: string, whole: PhoneNumber | null) =>
  whole?.isComplete &&
  digitsOf(short) === whole.text.split(/\D+/).slice(-2).join('');

/**
 * Finds the contacts that have a number, however either is written. A missing
 * area code is overlooked only when nobody has the number itself.
 */
export function createNumberIndex<T extends { phones: string[] }>(
  contacts: readonly T[],
  region: string | null,
): (number: PhoneNumber) => T[] {
  const byEnding = groupInto(
    contacts.flatMap((contact) =>
      contact.phones.map((text) => ({ contact, text })),
    ),
    ({ text }) => endingOf(text),
  );

  return (number) => {
    const candidates = (byEnding.get(endingOf(number.text)) ?? []).map(
      (entry) => ({ ...entry, read: readPhoneNumber(entry.text, region) }),
    );
    const exact = candidates.filter(
      ({ text, read }) =>
        read?.key === number.key || digitsOf(text) === digitsOf(number.text),
    );
    const matches =
      exact.length > 0
        ? exact
        : candidates.filter(
            ({ text, read }) =>
              lacksAreaCode(text, number) || lacksAreaCode(number.text, read),
          );
    return [...new Set(matches.map(({ contact }) => contact))];
  };
}
