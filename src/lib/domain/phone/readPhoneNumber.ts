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
const MIN_DIGITS = 7;
const MAX_DIGITS = 17;
const DIGITS_WITH_AREA_CODE = 10;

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

  if (countryCallingCode !== '82') {
    // Japan dials abroad with 010, and Germany picks a carrier with it.
    const isMisread =
      !hasPlus && KOREAN.test(number) && digitsOf(national) !== digits;
    return isMisread ? null : { parsed, national };
  }
  // Only a mobile may lack its zero, or student numbers would be Seoul lines.
  const isWhole = nationalNumber.startsWith('10')
    ? nationalNumber.length === 10
    : /^\(?[+0]|^1[568]\d\d-\d{4}$/.test(number) && parsed.isValid();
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
  const [, number, extension] = NUMBER.exec(toKeypad(cleaned)) ?? [];
  if (!number || DATE_OR_POSTCODE.test(number)) return null;
  const digits = digitsOf(number);
  if (digits.length < MIN_DIGITS || digits.length > MAX_DIGITS) return null;

  const home = region && isSupportedCountry(region) ? region : undefined;
  const whole =
    parseWhole(number.replace(/^0082/, '+82'), home) ??
    (KOREAN.test(number) ? parseWhole(number, 'KR') : null) ??
    (AMERICAN.test(number) ? parseWhole(number, 'US') : null);
  if (whole) {
    const { parsed, national } = whole;
    const isLocal = home
      ? parsed.countryCallingCode === getCountryCallingCode(home)
      : !number.includes('+');
    const dialled = isLocal ? national : parsed.formatInternational();
    return {
      // A comma is the pause that a phone makes before an extension.
      text: extension ? `${dialled},${extension}` : dialled,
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
