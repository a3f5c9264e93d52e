import {
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js/min';
import { cleanText } from '../cleanText';
import { digitsOf, toKeypad } from './keypad';

export interface PhoneNumber {
  /** What a contact stores: as people write it in the region, or in international form. */
  text: string;
  /** Equal for two writings of one number. Ends with the national number's digits. */
  key: string;
  isComplete: boolean;
}

const NUMBER = /^(\(?\+?[\d ()./-]{6,28}\d)(?:,? ?(?:ext\.?|[x#,;]) ?\d+)?$/i;
const DATE =
  /^(?:(?:19|20)\d\d(?:[ ./-]+\d\d?[ ./-]+\d\d?\b|(?:0\d|1[0-2])[0-3]\d$)|\d\d?[./-]\d\d?[./-](?:19|20)\d\d\b)/;

// These shapes tell their country on a phone set to any region.
const KOREAN =
  /^(?:(?:(?:00)?82\W*)?\(?0?10\W*\d{4}|\(?0(?:2|1[16-9]|[3-7]\d)\W+\d{3,4}(?=-))\W*\d{4}$/;
const AMERICAN = /^(?:1\W+)?\(?[2-9]\d\d\W+\d{3}\W+\d{4}$/;

// Meant as a phone number, unlike a student number, a postcode or an amount.
const ATTEMPT =
  /^(?:\(?\+|\(?0\d{1,4}\W|01[016-9]\d{6,9}$|\(\d{3}\)|\d{3}-\d{4}$|\d{3}-\d{3}-\d+$|\d{3}\W\d{3}\W\d{4,5}$)/;
const MIN_DIGITS = 7;
const MAX_DIGITS = 17;
const DIGITS_WITH_AREA_CODE = 10;

function parseWhole(written: string, number: string, country?: CountryCode) {
  const parsed = parsePhoneNumberFromString(written, country);
  if (!parsed) return null;
  const national = parsed.formatNational();
  // A number of the right shape counts even in a range that the library doesn't know.
  const hasShape =
    /\D/.test(number) && /^\d*\W\d/.test(national) && parsed.isPossible();
  if (!hasShape && !parsed.isValid()) return null;

  // The library takes student numbers for Korean lines that lost their zero, and 010 at any length.
  const isWhole =
    parsed.countryCallingCode !== '82' ||
    (parsed.nationalNumber.startsWith('10')
      ? parsed.nationalNumber.length === 10
      : /^\(?[+0]|^1[568]\d\d-\d{4}$/.test(number));
  return isWhole ? { parsed, national } : null;
}

export function incompleteNumber(text: string): PhoneNumber {
  return { text, key: digitsOf(text).replace(/^0+/, ''), isComplete: false };
}

/** The number that the whole text is, or null if it is something else. */
export function readPhoneNumber(
  text: string,
  region: string | null,
): PhoneNumber | null {
  const cleaned = cleanText(text);
  const [written, number] = NUMBER.exec(toKeypad(cleaned)) ?? [];
  if (!written || !number || DATE.test(number)) return null;
  const digits = digitsOf(number);
  if (digits.length < MIN_DIGITS || digits.length > MAX_DIGITS) return null;

  const home = region && isSupportedCountry(region) ? region : undefined;
  const whole =
    parseWhole(written, number, home) ??
    (KOREAN.test(number) ? parseWhole(written, number, 'KR') : null) ??
    (AMERICAN.test(number) ? parseWhole(written, number, 'US') : null);
  if (whole) {
    const { parsed, national } = whole;
    const isLocal = home
      ? parsed.countryCallingCode === getCountryCallingCode(home)
      : !number.includes('+');
    return {
      text: isLocal ? national : parsed.formatInternational(),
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
